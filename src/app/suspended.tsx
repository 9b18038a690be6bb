export { SuspendedPage as default } from "~/pages/suspended";
