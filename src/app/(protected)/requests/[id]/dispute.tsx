export { DisputePage as default } from "~/pages/dispute";
