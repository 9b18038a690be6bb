import { splitLinks } from "./links";

const getUrls = (text: string) =>
	splitLinks(text).flatMap(({ url }) => url ?? []);

it.each([
	["See https://youtu.be/abc.", ["https://youtu.be/abc"]],
	[
		"(https://x.com/a) and https://x.com/b",
		["https://x.com/a", "https://x.com/b"],
	],
	["HTTPS://Example.com/Path", ["https://example.com/Path"]],
	["http://example.com", []],
	["javascript:alert(1)", []],
	["https://bank.example@evil.example/", []],
	["https://exam\u202eple.com", []],
])("finds the links of %j", (text, expectedUrls) => {
	expect(getUrls(text)).toEqual(expectedUrls);
});

it("keeps every character of the text", () => {
	const text = "Here 🎵 https://x.com/a, then\nhttps://x.com/b!";

	const segments = splitLinks(text);

	expect(segments.map((segment) => segment.text).join("")).toBe(text);
});
