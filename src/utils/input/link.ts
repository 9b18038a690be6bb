import { isHostname } from "./hostname";
import type { ParseResult } from "./parse-result";
import { cleanToken } from "./text";

type LinkError =
	| "required"
	| "link_invalid"
	| "link_insecure"
	| "link_scheme_unsupported"
	| "link_has_credentials"
	| "link_multiple";

// Quotes, dashes, symbols, emoji and CJK punctuation end a link in prose.
const WORD_SEPARATOR =
	/[\s<>"«»\u2013-\u2bff\u3000-\u303f\ud800-\udfff\uff01-\uff20]+|\]\(/;
// A scheme after "=" or "/" belongs to the enclosing link: ?next=https://…
const ADJACENT_LINK = /([^=/])(?=https?:\/\/)/gi;
const LINK_IN_WORD =
	/^[^a-z\d@]*([a-z][a-z\d+]*:\/\/.+|www\..+|[a-z\d.-]+\.[a-z]{2,}(?::\d+)?\/.*)$/i;
// A colon before digits starts a port, not a scheme.
const SCHEME = /^([a-z][a-z\d+-]*):(?!\d+(?:[/?#]|$))/i;
const HTTPS_LINK = /^https:\/\/([^/?#]*)(.*)$/i;

function trimPunctuation(link: string): string {
	const hasOwnParentheses = /\([^()]*\)/.test(link);
	return link.replace(
		hasOwnParentheses ? /[.,;:!?'*|\]}]+$/ : /[.,;:!?'*|\]})]+$/,
		"",
	);
}

function addDefaultScheme(link: string): string {
	return SCHEME.test(link) ? link : `https://${link.replace(/^\/\//, "")}`;
}

/**
 * Returns the distinct links in `pastedText`, in order. A link that `parseLink`
 * refuses, such as http://, is returned too, so that its field shows the cause.
 */
export function extractLinks(pastedText: string): string[] {
	const links = cleanToken(pastedText)
		.replace(ADJACENT_LINK, "$1 ")
		.split(WORD_SEPARATOR)
		.flatMap((word) => LINK_IN_WORD.exec(word)?.[1] ?? [])
		.map((link) => addDefaultScheme(trimPunctuation(link)));
	return Array.from(new Set(links));
}

/**
 * Parses one link, alone or inside share-sheet text, into an https URL. React
 * Native's URL class accepts any string, so it cannot validate.
 */
export function parseLink(text: string): ParseResult<string, LinkError> {
	const token = cleanToken(text);
	if (token === "") {
		return { error: "required" };
	}
	const [link = addDefaultScheme(trimPunctuation(token)), ...otherLinks] =
		extractLinks(token);
	if (otherLinks.length > 0) {
		return { error: "link_multiple" };
	}
	const scheme = SCHEME.exec(link)?.[1]?.toLowerCase();
	if (scheme !== "https") {
		return {
			error: scheme === "http" ? "link_insecure" : "link_scheme_unsupported",
		};
	}
	const [, authority = "", path = ""] = HTTPS_LINK.exec(link) ?? [];
	if (/.@/.test(authority)) {
		return { error: "link_has_credentials" };
	}
	if (!isHostname(authority.replace(/:\d{1,5}$/, "")) || /[ \\]/.test(path)) {
		return { error: "link_invalid" };
	}
	return { value: `https://${authority.toLowerCase()}${path}` };
}
