import { cleanText, countCharacters } from "./text";

describe("cleanText", () => {
	it.each([
		["spaces", " \u00a0Lúa\n\t", "Lúa"],
		["zero-width characters", "\ufeff\u200bLúa\u200d \u2060", "Lúa"],
		["direction marks", "\u202dLúa\u202c", "Lúa"],
		["NUL", "L\0úa", "Lúa"],
		["a lone surrogate", "Lúa\ud83c", "Lúa"],
		["a text with nothing visible", " \u200b\u200e ", ""],
	])("removes %s", (_name, text, expected) => {
		expect(cleanText(text)).toBe(expected);
	});

	it.each([
		"夜のフェリー",
		"مرحبا\u200f Cuebird",
		"می\u200cخواهم",
		"👩\u200d🎤 ❤️",
		"first\n\nsecond  line",
	])("keeps %j unchanged", (text) => {
		expect(cleanText(text)).toBe(text);
	});
});

describe("countCharacters", () => {
	it.each([
		["", 0],
		["Lúa", 3],
		["🎵", 1],
		["👩\u200d🎤", 3],
	])("counts the code points of %j", (text, expected) => {
		expect(countCharacters(text)).toBe(expected);
	});
});
