export { ChangePasswordPage as default } from "~/pages/change-password";
