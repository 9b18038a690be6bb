export { ReviseOfferPage as default } from "~/pages/revise-offer";
