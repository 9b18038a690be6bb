export { DeleteAccountPage as default } from "~/pages/delete-account";
