export { MyRequestsPage as default } from "~/pages/my-requests";
