export { DeclineProofPage as default } from "~/pages/decline-proof";
