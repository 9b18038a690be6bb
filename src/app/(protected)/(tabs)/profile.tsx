export { MyProfilePage as default } from "~/pages/my-profile";
