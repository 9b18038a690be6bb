import { parseLink } from "~/utils/input/link";

type TextSegment = { startIndex: number; text: string; url?: string };

/** Splits `text` so that each https link is a segment with a `url`. */
export function splitLinks(text: string): TextSegment[] {
	const segments: TextSegment[] = [];
	let startIndex = 0;
	for (const match of text.matchAll(/https:\/\/\S+/gi)) {
		const link = parseLink(match[0]);
		// What opens must be what is shown, so a link with hidden characters stays text.
		if (
			"value" in link &&
			match[0].toLowerCase().startsWith(link.value.toLowerCase())
		) {
			const endIndex = match.index + link.value.length;
			segments.push(
				{ startIndex, text: text.slice(startIndex, match.index) },
				{
					startIndex: match.index,
					text: text.slice(match.index, endIndex),
					url: link.value,
				},
			);
			startIndex = endIndex;
		}
	}
	segments.push({ startIndex, text: text.slice(startIndex) });
	return segments.filter((segment) => segment.text !== "");
}
