import { getExcerpt } from "./excerpt";

it.each([
	["a short message whole", "Use the chorus", 8, "Use the chorus"],
	[
		"only the matching line",
		"Hi\nUse the chorus\nThanks",
		11,
		"Use the chorus",
	],
	[
		"a long line from a word near the match",
		"I listened twice and I would start on the chorus",
		42,
		"…would start on the chorus",
	],
	["whole emoji", `${"🎵".repeat(30)}chorus`, 30, `…${"🎵".repeat(20)}chorus`],
	["at most 120 characters", "a".repeat(500), 0, "a".repeat(120)],
])("returns %s", (_name, text, matchIndex, expected) => {
	expect(getExcerpt(text, matchIndex)).toBe(expected);
});
