import { extractLinks, parseLink } from "./link";

describe("extractLinks", () => {
	it.each([
		["Watch this! https://youtu.be/aB_-.", ["https://youtu.be/aB_-"]],
		["(see https://t.co/a1), then", ["https://t.co/a1"]],
		["Link:https://t.co/a1🔥", ["https://t.co/a1"]],
		["看这个https://t.co/a1，复制", ["https://t.co/a1"]],
		["“https://t.co/a1”", ["https://t.co/a1"]],
		["[my post](https://t.co/a1)", ["https://t.co/a1"]],
		["https://example.com/a_(b).", ["https://example.com/a_(b)"]],
		["t.co/a1\nfb.watch/b2/", ["https://t.co/a1", "https://fb.watch/b2/"]],
		["https://t.co/a1,https://t.co/b2", ["https://t.co/a1", "https://t.co/b2"]],
		["https://t.co/a1 t.co/a1", ["https://t.co/a1"]],
		["https://t.co/?u=https://x.com/a", ["https://t.co/?u=https://x.com/a"]],
		["old: http://example.com/a", ["http://example.com/a"]],
		["By @tess.moves and/or tess@example.com, e.g. at 1.5/2", []],
	])("extracts the links of %j", (pastedText, expected) => {
		expect(extractLinks(pastedText)).toEqual(expected);
	});
});

describe("parseLink", () => {
	it.each([
		["https://youtu.be/aB?si=Xy#t=1", "https://youtu.be/aB?si=Xy#t=1"],
		["tiktok.com/@tess/video/7", "https://tiktok.com/@tess/video/7"],
		["example.com", "https://example.com"],
		["example.com:8443/a", "https://example.com:8443/a"],
		["HTTPS://X.com/Tess/status/1", "https://x.com/Tess/status/1"],
		["\u202a https://t.co/a1\u200b ", "https://t.co/a1"],
		["Look at my reel https://t.co/a1.", "https://t.co/a1"],
		["https://música.example/canción", "https://música.example/canción"],
	])("parses %j as %j", (text, value) => {
		expect(parseLink(text)).toEqual({ value });
	});

	it.each([
		["", "required"],
		["http://example.com/a", "link_insecure"],
		["Watch HTTP://example.com/a", "link_insecure"],
		["ftp://example.com/a", "link_scheme_unsupported"],
		["javascript:alert(1)", "link_scheme_unsupported"],
		["https://user:secret@example.com/a", "link_has_credentials"],
		["https://tiktok.com@example.com/a", "link_has_credentials"],
		["https://t.co/a1 https://t.co/b2", "link_multiple"],
		["my video", "link_invalid"],
		["@tess.moves", "link_invalid"],
		["https://", "link_invalid"],
		["https://example/a", "link_invalid"],
		["https://example..com/a", "link_invalid"],
	])("refuses %j as %s", (text, error) => {
		expect(parseLink(text)).toEqual({ error });
	});
});
