export { BlockedUsersPage as default } from "~/pages/blocked-users";
