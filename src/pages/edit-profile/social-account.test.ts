import {
	createEmptyAccount,
	deriveProfileUrl,
	detectPlatform,
} from "./social-account";

it("starts a new account on the first unused platform", () => {
	const tiktokAccount = createEmptyAccount([]);

	expect(createEmptyAccount([tiktokAccount]).platform).toBe("instagram");
});

it.each([
	["https://www.instagram.com/tess.moves/", "tiktok", "instagram"],
	["@tessmoves", "youtube", "youtube"],
	["https://twitch.tv/tess", "tiktok", "tiktok"],
	["https://x.com/tess", "other", "other"],
] as const)("detects %s, typed under %s, as %s", (text, platform, expected) => {
	expect(detectPlatform(text, platform)).toBe(expected);
});

it.each([
	["@tess", "tiktok", "https://www.tiktok.com/@tess"],
	["twitter.com/tess?s=21", "x", "https://x.com/tess"],
	["twitch.tv/tess", "other", "https://twitch.tv/tess"],
	["tess.moves", "other", ""],
	["two words", "tiktok", ""],
] as const)("derives the link of %s on %s", (text, platform, expected) => {
	expect(deriveProfileUrl(text, platform)).toBe(expected);
});
