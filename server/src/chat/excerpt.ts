const MAXIMUM_LEAD_LENGTH = 20;
const MAXIMUM_EXCERPT_LENGTH = 120;

/**
 * The line of `text` that holds the code point at `matchIndex`, cut so that a
 * one-line preview shows the match.
 */
export function getExcerpt(text: string, matchIndex: number): string {
	const characters = [...text];
	const lineStart = characters.slice(0, matchIndex).lastIndexOf("\n") + 1;
	const isCut = matchIndex - lineStart > MAXIMUM_LEAD_LENGTH;
	const start = isCut ? findWordStart(characters, matchIndex) : lineStart;
	const [line] = characters
		.slice(start, start + MAXIMUM_EXCERPT_LENGTH)
		.join("")
		.split("\n");
	return isCut ? `…${line}` : line;
}

function findWordStart(characters: string[], matchIndex: number): number {
	const leadStart = matchIndex - MAXIMUM_LEAD_LENGTH;
	return leadStart + characters.slice(leadStart, matchIndex).indexOf(" ") + 1;
}
