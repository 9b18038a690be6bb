import type { Schemas } from "~/api/client";
import { enumValues } from "~/api/generated/limits";
import { buildProfileUrl, parseHandle } from "~/utils/input/handle";
import { parseLink } from "~/utils/input/link";
import type { SocialAccountValues } from "./schema";

type Platform = Schemas["Platform"];

/** Returns an empty account on the first platform that `accounts` does not use. */
export function createEmptyAccount(
	accounts: SocialAccountValues[],
): SocialAccountValues {
	const platform = enumValues.Platform.find((candidate) =>
		accounts.every((account) => account.platform !== candidate),
	);
	return {
		platform: platform ?? "other",
		handle: "",
		followers: "",
		profileUrl: "",
	};
}

/** Returns the platform of a pasted profile link, or `currentPlatform` for any other text. */
export function detectPlatform(
	handleText: string,
	currentPlatform: Platform,
): Platform {
	const result = parseHandle(handleText, currentPlatform);
	if (!("error" in result) || result.error !== "handle_wrong_platform") {
		return currentPlatform;
	}
	const platform = enumValues.Platform.find(
		(candidate) =>
			candidate !== "other" && "value" in parseHandle(handleText, candidate),
	);
	return platform ?? currentPlatform;
}

/** Returns the link that follows from the handle, or "" when none does. */
export function deriveProfileUrl(
	handleText: string,
	platform: Platform,
): string {
	const handle = parseHandle(handleText, platform);
	if ("error" in handle) return "";
	const profileUrl = buildProfileUrl(handle.value, platform);
	if (profileUrl !== null) return profileUrl;
	// A handle can hold dots, so only a slash marks a link.
	if (!handleText.includes("/")) return "";
	const link = parseLink(handleText);
	return "value" in link ? link.value : "";
}
