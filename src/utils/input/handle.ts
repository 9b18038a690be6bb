import { parseLink } from "./link";
import type { ParseResult } from "./parse-result";
import { cleanToken } from "./text";

type HandleError =
	| "required"
	| "handle_invalid"
	| "handle_wrong_platform"
	| "handle_link_not_profile";

// The first group of `profilePath` is the handle.
const PLATFORMS = {
	tiktok: {
		host: /(?:^|\.)tiktok\.com$/,
		profilePath: /^\/@([^/?#]+)/,
		profileUrlPrefix: "https://www.tiktok.com/@",
		handle: /^[\w.]{1,30}$/,
	},
	instagram: {
		host: /(?:^|\.)(?:instagram\.com|instagr\.am)$/,
		profilePath:
			/^\/(?!(?:p|reels?|tv|share|stories|explore)(?:[/?#]|$))([^/?#]+)/,
		profileUrlPrefix: "https://www.instagram.com/",
		handle: /^[\w.]{1,30}$/,
	},
	youtube: {
		host: /(?:^|\.)(?:youtube\.com|youtu\.be)$/,
		profilePath: /^\/(?:@|channel\/)([^/?#]+)/,
		profileUrlPrefix: "https://www.youtube.com/@",
		handle: /^[\w.\u00b7-\ud7ff-]{1,30}$/,
	},
	facebook: {
		host: /(?:^|\.)(?:facebook\.com|fb\.com|fb\.me)$/,
		profilePath:
			/^\/(?:profile\.php\?(?:.*&)?id=|people\/[^/]+\/|(?!(?:reel|watch|share|groups|\w+\.php)(?:[/?#]|$)))([^/?#&]+)/,
		profileUrlPrefix: "https://www.facebook.com/",
		handle: /^[\w.-]{1,50}$/,
	},
	x: {
		host: /(?:^|\.)(?:x|twitter)\.com$/,
		profilePath: /^\/(?!(?:i|home|search|hashtag)(?:[/?#]|$))@?([^/?#]+)/,
		profileUrlPrefix: "https://x.com/",
		handle: /^\w{1,15}$/,
	},
	other: {
		host: /./,
		profilePath: /^[^?#]*\/@?([^/?#]+)/,
		profileUrlPrefix: null,
		handle: /^[^/]+$/,
	},
};

type Platform = keyof typeof PLATFORMS;

const YOUTUBE_CHANNEL_ID = /^UC[\w-]{22}$/;

function decodePath(path: string): string {
	try {
		return decodeURIComponent(path);
	} catch {
		// The remaining percent sign fails the platform's handle pattern.
		return path;
	}
}

function extractHandle(
	text: string,
	platform: Platform,
): ParseResult<string, HandleError> {
	// The link is rebuilt from the handle, so an old http:// link is harmless.
	const link = parseLink(text.replace(/http:\/\//i, "https://"));
	if ("error" in link) {
		return { error: "handle_invalid" };
	}
	const [, host = "", path = ""] =
		/^https:\/\/([^/?#]+)(.*)$/.exec(link.value) ?? [];
	if (!PLATFORMS[platform].host.test(host)) {
		return { error: "handle_wrong_platform" };
	}
	const handle = PLATFORMS[platform].profilePath.exec(decodePath(path))?.[1];
	return handle ? { value: handle } : { error: "handle_link_not_profile" };
}

/** Parses `@name`, `name` or a profile link of `platform` into `name`. */
export function parseHandle(
	text: string,
	platform: Platform,
): ParseResult<string, HandleError> {
	const token = cleanToken(text).replace(/^[@＠] ?/, "");
	if (token === "") {
		return { error: "required" };
	}
	// A handle can hold dots, so only a slash marks a link.
	const result = token.includes("/")
		? extractHandle(token, platform)
		: { value: token };
	return "value" in result && !PLATFORMS[platform].handle.test(result.value)
		? { error: "handle_invalid" }
		: result;
}

/** Returns the profile's address, or null for a platform that has no known one. */
export function buildProfileUrl(
	handle: string,
	platform: Platform,
): string | null {
	if (platform === "youtube" && YOUTUBE_CHANNEL_ID.test(handle)) {
		return `https://www.youtube.com/channel/${handle}`;
	}
	const prefix = PLATFORMS[platform].profileUrlPrefix;
	return prefix === null ? null : prefix + encodeURIComponent(handle);
}
