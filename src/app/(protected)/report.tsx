export { ReportPage as default } from "~/pages/report";
