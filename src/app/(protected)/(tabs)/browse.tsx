export { BrowsePage as default } from "~/pages/browse";
