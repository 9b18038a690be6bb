/** "other" is a valid https link that matches no known form of a post. */
export const PROOF_LINK_KINDS = ["post", "short_link", "other"] as const;
export type ProofLinkKind = (typeof PROOF_LINK_KINDS)[number];

export const PROOF_LINK_WARNINGS = [
	"used_in_other_request",
	"used_by_other_influencer",
	"handle_mismatch",
	"platform_not_requested",
] as const;
export type ProofLinkWarning = (typeof PROOF_LINK_WARNINGS)[number];
