export { MakeOfferPage as default } from "~/pages/make-offer";
