export { MessagesPage as default } from "~/pages/messages";
