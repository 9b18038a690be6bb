import {
	type FieldErrors,
	FieldErrorsException,
} from "../exceptions/api-exception";
import type { RequestRow } from "../request/request.table";
import type { Platform } from "../user/user.table";
import { getHttpsUrlError } from "../validation/https-url";
import { trimText } from "../validation/text";
import { type ParsedLink, parseLink } from "./link-parser";
import {
	PROOF_LINK_WARNINGS,
	type ProofLinkKind,
	type ProofLinkWarning,
} from "./proof.constants";

export type ProofLink = ParsedLink & { kind: ProofLinkKind };

type WarningContext = {
	request: RequestRow;
	socialAccounts: { platform: Platform; handle: string }[];
	/** The other requests whose latest proof has one of the posts. */
	otherUses: { postHash: string; influencerId: string }[];
};

/** @throws FieldErrorsException with a code on each `urls.<index>` refused. */
export function parseProofLinks(urls: string[]): ProofLink[] {
	const links: ProofLink[] = [];
	const fieldErrors: FieldErrors = {};
	for (const [index, url] of urls.map(trimText).entries()) {
		const field = `urls.${index}`;
		const urlError = getHttpsUrlError(url);
		if (urlError) {
			fieldErrors[field] = urlError;
			continue;
		}
		const { kind, ...link } = parseLink(url);
		if (kind === "not_a_post") {
			fieldErrors[field] = "not_a_post";
		} else if (links.some(({ postHash }) => postHash === link.postHash)) {
			fieldErrors[field] = "duplicate";
		} else {
			links.push({ ...link, kind });
		}
	}
	if (links.length < urls.length) throw new FieldErrorsException(fieldErrors);
	return links;
}

export function getLinkWarnings(
	link: ProofLink,
	{ request, socialAccounts, otherUses }: WarningContext,
): ProofLinkWarning[] {
	const { platforms } = request.contentRequirements;
	const submitterIds = otherUses
		.filter((use) => use.postHash === link.postHash)
		.map((use) => use.influencerId);
	const isOwnHandle = socialAccounts.some(
		({ platform, handle }) =>
			platform === link.platform &&
			handle.toLowerCase() === link.handle?.toLowerCase(),
	);
	const hasWarning: Record<ProofLinkWarning, boolean> = {
		used_in_other_request: submitterIds.includes(request.influencerId),
		used_by_other_influencer: submitterIds.some(
			(id) => id !== request.influencerId,
		),
		handle_mismatch: link.handle !== null && !isOwnHandle,
		platform_not_requested:
			link.kind !== "other" &&
			platforms.length > 0 &&
			!platforms.includes(link.platform),
	};
	return PROOF_LINK_WARNINGS.filter((warning) => hasWarning[warning]);
}
