import { buildProfileUrl, parseHandle } from "./handle";

describe("parseHandle", () => {
	it.each([
		["tiktok", "@tess.moves", "tess.moves"],
		["tiktok", " tess.moves\u200b", "tess.moves"],
		["tiktok", "https://www.tiktok.com/@tess?_t=8a&_r=1", "tess"],
		["tiktok", "Follow me! tiktok.com/@tess/video/7", "tess"],
		["instagram", "http://instagram.com/tess.moves/?igsh=a", "tess.moves"],
		["instagram", "instagram.com/p.tess", "p.tess"],
		["youtube", "https://m.youtube.com/@L%C3%BAa/shorts", "Lúa"],
		["facebook", "https://www.facebook.com/tess.moves", "tess.moves"],
		["facebook", "facebook.com/profile.php?id=1000123&mibextid=a", "1000123"],
		["x", "https://mobile.twitter.com/Tess_A?s=21", "Tess_A"],
		["other", "https://www.twitch.tv/tess/", "tess"],
		["other", "@tess@social.example", "tess@social.example"],
	] as const)("parses the %s handle in %j", (platform, text, value) => {
		expect(parseHandle(text, platform)).toEqual({ value });
	});

	it.each([
		["tiktok", "@", "required"],
		["tiktok", "tess moves", "handle_invalid"],
		["youtube", "youtube.com/@tess%zz", "handle_invalid"],
		["tiktok", "https://instagram.com/tess", "handle_wrong_platform"],
		["tiktok", "https://nottiktok.com/@tess", "handle_wrong_platform"],
		["tiktok", "https://vm.tiktok.com/ZM1/", "handle_link_not_profile"],
		["instagram", "instagram.com/reel/C1/", "handle_link_not_profile"],
		["youtube", "https://youtu.be/aB1", "handle_link_not_profile"],
		["facebook", "facebook.com/share/1a/", "handle_link_not_profile"],
	] as const)("refuses for %s %j as %s", (platform, text, error) => {
		expect(parseHandle(text, platform)).toEqual({ error });
	});
});

describe("buildProfileUrl", () => {
	it.each([
		["tiktok", "tess", "https://www.tiktok.com/@tess"],
		["instagram", "tess", "https://www.instagram.com/tess"],
		["youtube", "Lúa", "https://www.youtube.com/@L%C3%BAa"],
		[
			"youtube",
			"UC0123456789abcdefghij-_",
			"https://www.youtube.com/channel/UC0123456789abcdefghij-_",
		],
		["facebook", "tess", "https://www.facebook.com/tess"],
		["x", "tess", "https://x.com/tess"],
		["other", "tess", null],
	] as const)("builds the %s address of %j", (platform, handle, expected) => {
		expect(buildProfileUrl(handle, platform)).toBe(expected);
	});
});
