export { CounterOfferPage as default } from "~/pages/counter-offer";
