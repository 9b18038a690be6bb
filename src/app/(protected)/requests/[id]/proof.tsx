export { SubmitProofPage as default } from "~/pages/submit-proof";
