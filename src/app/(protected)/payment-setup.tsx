export { PaymentSetupPage as default } from "~/pages/payment-setup";
