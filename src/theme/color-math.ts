const CHANNEL_OFFSETS = [1, 3, 5];
const LUMINANCE_STEP = 0.02;
const GRAY_MAXIMUM_CHROMA = 24;
const VIVID_CHANNEL_RANGE = { minimum: 32, span: 208 };

function parseChannel(color: string, offset: number): number {
	return Number.parseInt(color.slice(offset, offset + 2), 16);
}

function parseChannels(color: string): number[] {
	return CHANNEL_OFFSETS.map((offset) => parseChannel(color, offset));
}

function formatColor(channels: number[]): string {
	const digits = channels.map((channel) =>
		Math.round(channel).toString(16).padStart(2, "0"),
	);
	return `#${digits.join("")}`;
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
	return formatColor(
		CHANNEL_OFFSETS.map(
			(offset) =>
				parseChannel(color, offset) * opacity +
				parseChannel(background, offset) * (1 - opacity),
		),
	);
}

/** Returns the WCAG relative luminance of a `#rrggbb` color. */
export function getLuminance(color: string): number {
	return (
		0.2126 * linearizeChannel(parseChannel(color, 1)) +
		0.7152 * linearizeChannel(parseChannel(color, 3)) +
		0.0722 * linearizeChannel(parseChannel(color, 5))
	);
}

/** Returns 0 for a gray, up to 255 for a pure hue. */
export function getChroma(color: string): number {
	const channels = parseChannels(color);
	return Math.max(...channels) - Math.min(...channels);
}

/** Keeps the hue of a pale or dark `color` and makes it vivid. A gray stays gray. */
export function saturateColor(color: string): string {
	const chroma = getChroma(color);
	if (chroma <= GRAY_MAXIMUM_CHROMA) return color;
	const channels = parseChannels(color);
	const lowestChannel = Math.min(...channels);
	const { minimum, span } = VIVID_CHANNEL_RANGE;
	return formatColor(
		channels.map(
			(channel) => minimum + ((channel - lowestChannel) / chroma) * span,
		),
	);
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
