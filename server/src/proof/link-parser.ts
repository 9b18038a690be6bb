import { createHash } from "node:crypto";
import type { Platform } from "../user/user.table";
import { LINK_PATTERNS } from "./link-patterns";
import type { ProofLinkKind } from "./proof.constants";

export type ParsedLink = {
	url: string;
	host: string;
	platform: Platform;
	kind: ProofLinkKind | "not_a_post";
	handle: string | null;
	/** Equal for two links to the same post. It holds no handle or URL text. */
	postHash: string;
};

const ALIAS_SUBDOMAIN = /^(?:www|m|mobile)\./;
const SHARE_PARAMETER = /^(?:igsh|si|_r|_t|is_from_webapp|mibextid|s|utm_.*)$/;

function hashText(text: string): string {
	return createHash("sha256").update(text).digest("base64url");
}

/** Classifies a valid https URL by its text alone, without fetching it. */
export function parseLink(url: string): ParsedLink {
	const { host: fullHost, pathname, searchParams } = new URL(url);
	const host = fullHost.replace(ALIAS_SUBDOMAIN, "");
	const location = [host, ...pathname.split("/").filter(Boolean)].join("/");

	for (const [platform, patterns] of LINK_PATTERNS) {
		for (const { kind, pattern, idParameter } of patterns) {
			const match = pattern.exec(location);
			if (!match) continue;
			const id = idParameter ? searchParams.get(idParameter) : match.groups?.id;
			if (idParameter && !/^[\w-]+$/.test(id ?? "")) continue;
			const handle = match.groups?.handle || null;
			const postHash = hashText(`${platform}:${kind}:${id ?? location}`);
			return { url, host, platform, kind, handle, postHash };
		}
	}

	const query = new URLSearchParams(
		[...searchParams].filter(([name]) => !SHARE_PARAMETER.test(name)),
	);
	query.sort();
	const postHash = hashText(`other:${location}?${query}`);
	return {
		url,
		host,
		platform: "other",
		kind: "other",
		handle: null,
		postHash,
	};
}
