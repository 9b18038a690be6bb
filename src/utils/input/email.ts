import { isHostname } from "./hostname";
import type { ParseResult } from "./parse-result";
import { cleanToken } from "./text";

type EmailError = "required" | "email_invalid";

const LOCAL_PART_ATOM = /^[\w!#$%&'*+/=?^`{|}~\u00a1-\uffff-]+$/;
// RFC 5321, section 4.5.3.1.
const MAXIMUM_LOCAL_PART_LENGTH = 64;
const MAXIMUM_ADDRESS_LENGTH = 254;

/** Parses an address, also as `mailto:…` or `Name <…>`, into lower case. */
export function parseEmail(text: string): ParseResult<string, EmailError> {
	const address = cleanToken(text)
		.replace(/^[^<>]*<(.+)>$/, "$1")
		.toLowerCase()
		.replace(/^mailto:/, "");
	if (address === "") {
		return { error: "required" };
	}
	const [, localPart = "", domain = ""] = /^(.+)@(.+)$/.exec(address) ?? [];
	const isValid =
		address.length <= MAXIMUM_ADDRESS_LENGTH &&
		localPart.length <= MAXIMUM_LOCAL_PART_LENGTH &&
		localPart.split(".").every((atom) => LOCAL_PART_ATOM.test(atom)) &&
		isHostname(domain);
	return isValid ? { value: address } : { error: "email_invalid" };
}
