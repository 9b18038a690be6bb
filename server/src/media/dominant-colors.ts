const COLOR_COUNT = 3;
const BUCKET_BITS = 3;
/** Euclidean distance in RGB below which two colors count as one. */
const MINIMUM_DISTANCE = 64;

type Color = number[];

/** The three most frequent distinct colors of opaque RGBA pixels, as hex. */
export function getDominantColors(pixels: Uint8Array): string[] {
	const colors = groupSimilarPixels(pixels)
		.sort((first, second) => second.length - first.length)
		.map(getAverageColor);
	const distinct: Color[] = [];
	for (const color of colors) {
		if (
			distinct.every((other) => getDistance(color, other) >= MINIMUM_DISTANCE)
		) {
			distinct.push(color);
		}
	}
	return Array.from({ length: COLOR_COUNT }, (_item, index) => {
		const color = distinct[index % distinct.length];
		return `#${Buffer.from(color).toString("hex")}`;
	});
}

function groupSimilarPixels(pixels: Uint8Array): Color[][] {
	const buckets = new Map<string, Color[]>();
	for (let offset = 0; offset < pixels.length; offset += 4) {
		const color = [...pixels.subarray(offset, offset + 3)];
		const key = color.map((channel) => channel >> (8 - BUCKET_BITS)).join();
		const bucket = buckets.get(key) ?? [];
		bucket.push(color);
		buckets.set(key, bucket);
	}
	return [...buckets.values()];
}

function getAverageColor(colors: Color[]): Color {
	return [0, 1, 2].map((channel) =>
		Math.round(
			colors.reduce((sum, color) => sum + color[channel], 0) / colors.length,
		),
	);
}

function getDistance(first: Color, second: Color): number {
	return Math.hypot(...first.map((value, channel) => value - second[channel]));
}
