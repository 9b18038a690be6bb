import fc from "fast-check";
import {
	blendColors,
	clampLuminance,
	getLuminance,
	saturateColor,
} from "./color-math";
import { generatePalette } from "./palettes";
import { darkTheme, fixedColors, lightTheme, type Tone } from "./themes";

const MINIMUM_CONTRAST = 4.5;
const TONES: Tone[] = ["neutral", "success", "warning", "error", "info"];

const coverColors = fc
	.integer({ min: 0, max: 0xffffff })
	.map((value) => `#${value.toString(16).padStart(6, "0")}`);

/** Flattens a theme color, `#rrggbb` or `rgba(…)`, onto `background`. */
function flattenColor(color: string, background: string): string {
	if (color.startsWith("#")) return color;
	const values = (color.match(/[\d.]+/g) ?? []).map(Number);
	const channels = values
		.slice(0, 3)
		.map((channel) => channel.toString(16).padStart(2, "0"));
	return blendColors(`#${channels.join("")}`, background, values[3] ?? 1);
}

function getContrast(color: string, background: string): number {
	const first = getLuminance(flattenColor(color, background)) + 0.05;
	const second = getLuminance(background) + 0.05;
	return Math.max(first, second) / Math.min(first, second);
}

describe.each([
	["dark", darkTheme],
	["light", lightTheme],
])("%s theme", (_name, { colors, backdrop }) => {
	it("keeps every text color at 4.5:1 on a backdrop or card over any cover", () => {
		const textColors = [colors.secondaryText, ...Object.values(colors.tone)];
		const property = fc.property(coverColors, (coverColor) => {
			const tint = clampLuminance(coverColor, backdrop.luminance);
			const screen = blendColors(tint, colors.background, backdrop.opacity);
			const card = flattenColor(colors.surface, screen);
			const contrasts = textColors.flatMap((textColor) => [
				getContrast(textColor, screen),
				getContrast(textColor, card),
			]);

			expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
		});

		fc.assert(property, { seed: 1, numRuns: 300 });
	});

	it.each(TONES)("keeps %s badge text at 4.5:1 on its fill", (tone) => {
		const contrast = getContrast(colors.tone[tone], colors.toneFill[tone]);

		expect(contrast).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
	});
});

it("gives inverseText a value that is not the other theme's text", () => {
	expect(darkTheme.colors.inverseText).not.toBe(lightTheme.colors.text);
	expect(lightTheme.colors.inverseText).not.toBe(darkTheme.colors.text);
});

it.each([..."abcdefghijk"])(
	"keeps initials at 4.5:1 on the palette of seed %s",
	(seed) => {
		const [fill] = generatePalette(seed);

		expect(getContrast(fixedColors.onArtwork, fill)).toBeGreaterThanOrEqual(
			MINIMUM_CONTRAST,
		);
	},
);

it.each([
	["#2a0a40", "#9b20f0"],
	["#f5c0c0", "#f02020"],
	["#80848a", "#80848a"],
])("saturates %s to %s", (color, expected) => {
	expect(saturateColor(color)).toBe(expected);
});
