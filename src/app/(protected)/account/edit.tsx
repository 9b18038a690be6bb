export { EditProfilePage as default } from "~/pages/edit-profile";
