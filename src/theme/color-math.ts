const CHANNEL_OFFSETS = [1, 3, 5];
const LUMINANCE_STEP = 0.02;

function parseChannel(color: string, offset: number): number {
	return Number.parseInt(color.slice(offset, offset + 2), 16);
}

function linearizeChannel(channel: number): number {
	const ratio = channel / 255;
	return ratio <= 0.04045 ? ratio / 12.92 : ((ratio + 0.055) / 1.055) ** 2.4;
}

/** Returns the opaque `#rrggbb` result of `color` at `opacity` over `background`. */
export function blendColors(
	color: string,
	background: string,
	opacity: number,
): string {
	const channels = CHANNEL_OFFSETS.map((offset) => {
		const channel =
			parseChannel(color, offset) * opacity +
			parseChannel(background, offset) * (1 - opacity);
		return Math.round(channel).toString(16).padStart(2, "0");
	});
	return `#${channels.join("")}`;
}

/** Returns the WCAG relative luminance of a `#rrggbb` colour. */
export function getLuminance(color: string): number {
	return (
		0.2126 * linearizeChannel(parseChannel(color, 1)) +
		0.7152 * linearizeChannel(parseChannel(color, 3)) +
		0.0722 * linearizeChannel(parseChannel(color, 5))
	);
}

/** Returns 0 for a gray, up to 255 for a pure hue. */
export function getChroma(color: string): number {
	const channels = CHANNEL_OFFSETS.map((offset) => parseChannel(color, offset));
	return Math.max(...channels) - Math.min(...channels);
}

/** Darkens or lightens `color` until its luminance is within the range. */
export function clampLuminance(
	color: string,
	range: { minimum: number; maximum: number },
): string {
	const target = getLuminance(color) > range.maximum ? "#000000" : "#ffffff";
	for (let opacity = 0; opacity < 1; opacity += LUMINANCE_STEP) {
		const candidate = blendColors(target, color, opacity);
		const luminance = getLuminance(candidate);
		if (luminance >= range.minimum && luminance <= range.maximum) {
			return candidate;
		}
	}
	return target;
}
