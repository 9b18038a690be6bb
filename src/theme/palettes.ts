import { getChroma } from "./color-math";

export type Palette = readonly [string, string, string];

/** Tints a screen that has no cover to take its colors from. */
export const brandPalette: Palette = ["#f2763a", "#c2255c", "#4c2a9b"];

/** The first color of each palette keeps 4.5:1 under white initials. */
const generatedPalettes: Palette[] = [
	["#5b3491", "#c2255c", "#f2763a"],
	["#1f6f7e", "#14b8a6", "#163a5f"],
	["#8f4f2f", "#f2a33a", "#5e2a3a"],
	["#933553", "#f26b8a", "#3b2a7a"],
	["#2b5cad", "#6aa9ff", "#2a1f66"],
	["#2f6b43", "#9bd35a", "#14454a"],
	["#a3392b", "#f2763a", "#5b3491"],
	["#7a2f8f", "#d66bf2", "#2b5cad"],
	["#3f4a9c", "#7c8cff", "#933553"],
	["#7a5c12", "#f2c53a", "#2f6b43"],
	["#136b5c", "#3ad6b0", "#2b5cad"],
];

/** Returns the same palette for the same `seed`, such as a record's ID. */
export function generatePalette(seed: string): Palette {
	const codeSum = [...seed].reduce(
		(sum, character) => sum + character.charCodeAt(0),
		0,
	);
	return generatedPalettes[codeSum % generatedPalettes.length] ?? brandPalette;
}

export function getMostVividColor(palette: Palette): string {
	return palette.reduce((vivid, color) =>
		getChroma(color) > getChroma(vivid) ? color : vivid,
	);
}

/** A near-gray beside vivid colors would muddy the tint, so the most vivid one replaces it. */
export function getSongPalette(song: {
	id: string;
	coverColors: string[];
}): Palette {
	const [first, second, third] = song.coverColors;
	if (!first || !second || !third) return generatePalette(song.id);
	const vividColor = getMostVividColor([first, second, third]);
	const replaceGray = (color: string) =>
		getChroma(color) < getChroma(vividColor) / 3 ? vividColor : color;
	return [replaceGray(first), replaceGray(second), replaceGray(third)];
}
