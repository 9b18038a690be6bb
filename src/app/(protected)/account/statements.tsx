export { StatementsPage as default } from "~/pages/statements";
