import type { Platform } from "../user/user.table";

type LinkPattern = {
	kind: "post" | "short_link" | "not_a_post";
	/** Matches "host/path"; the named groups are `id` and `handle`. */
	pattern: RegExp;
	/** The query parameter that holds the ID, when the path does not. */
	idParameter?: string;
};

/** The forms of each platform's links. The first match applies. */
export const LINK_PATTERNS: [Platform, LinkPattern[]][] = [
	[
		"tiktok",
		[
			{
				kind: "post",
				pattern:
					/^tiktok\.com\/@(?<handle>[^/]*)\/(?:video|photo)\/(?<id>[\w-]+)$/,
			},
			{
				kind: "short_link",
				pattern: /^(?:v[mt]\.tiktok\.com|tiktok\.com\/t)\/(?<id>[\w-]+)$/,
			},
			{
				kind: "not_a_post",
				pattern: /^tiktok\.com(?:\/@[^/]+|\/(?:music|tag)\/.*)?$/,
			},
		],
	],
	[
		"instagram",
		[
			{
				kind: "not_a_post",
				pattern: /^instagram\.com\/(?:reels?\/audio|explore)(?:\/.*)?$/,
			},
			{
				kind: "short_link",
				pattern: /^instagram\.com\/share\/(?:[^/]+\/)?(?<id>[\w-]+)$/,
			},
			{
				kind: "post",
				pattern:
					/^instagram\.com\/(?:(?<handle>[^/]+)\/)?(?:p|reels?|tv)\/(?<id>[\w-]+)$/,
			},
			{
				kind: "not_a_post",
				pattern: /^instagram\.com(?:\/[^/]+(?:\/(?:reels|tagged))?)?$/,
			},
		],
	],
	[
		"youtube",
		[
			{ kind: "post", pattern: /^youtube\.com\/watch$/, idParameter: "v" },
			{
				kind: "post",
				pattern:
					/^(?:youtu\.be|youtube\.com\/(?:shorts|live|embed))\/(?<id>[\w-]+)$/,
			},
			{
				kind: "not_a_post",
				pattern:
					/^youtube\.com(?:\/@.+|\/(?:channel|c|user|source|hashtag)\/.+|\/watch)?$/,
			},
		],
	],
	[
		"facebook",
		[
			{
				kind: "short_link",
				pattern:
					/^(?:fb\.watch|facebook\.com\/share(?:\/[^/]+)?)\/(?<id>[\w-]+)$/,
			},
			{
				kind: "post",
				pattern: /^facebook\.com\/(?:watch|video\.php)$/,
				idParameter: "v",
			},
			{ kind: "post", pattern: /^facebook\.com\/reel\/(?<id>[\w-]+)$/ },
			// A numeric first segment is a page ID, not a handle.
			{
				kind: "post",
				pattern:
					/^facebook\.com\/(?:\d+|(?<handle>[^/]+))\/videos\/(?:[^/]+\/)?(?<id>[\w-]+)$/,
			},
			// These single-segment paths address a post by query parameters.
			{
				kind: "not_a_post",
				pattern:
					/^facebook\.com(?:\/(?!(?:photo|story|permalink)(?:\.php)?$)[^/]+)?$/,
			},
		],
	],
	[
		"x",
		[
			{
				kind: "post",
				pattern:
					/^(?:x|twitter)\.com\/(?:i|i\/web|(?<handle>[^/]+))\/status\/(?<id>[\w-]+)(?:\/(?:video|photo)\/\d)?$/,
			},
			{ kind: "short_link", pattern: /^t\.co\/(?<id>[\w-]+)$/ },
			{ kind: "not_a_post", pattern: /^(?:x|twitter)\.com(?:\/[^/]+)?$/ },
		],
	],
];
