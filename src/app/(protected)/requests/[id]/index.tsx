export { RequestPage as default } from "~/pages/request";
