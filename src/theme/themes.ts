import { blendColors } from "./color-math";

export type Tone = "neutral" | "success" | "warning" | "error" | "info";

const INK = "#1e1b1a";
const PAPER = "#faf8f6";
const TONE_FILL_OPACITY = 0.14;

/** Tone fills are opaque, so that their text keeps its contrast over any cover. */
function createToneFills(
	tones: Record<Tone, string>,
	background: string,
): Record<Tone, string> {
	const createFill = (color: string) =>
		blendColors(color, background, TONE_FILL_OPACITY);
	return {
		neutral: createFill(tones.neutral),
		success: createFill(tones.success),
		warning: createFill(tones.warning),
		error: createFill(tones.error),
		info: createFill(tones.info),
	};
}

const fonts = {
	regular: "Rubik_400Regular",
	medium: "Rubik_500Medium",
	semiBold: "Rubik_600SemiBold",
};

export const typography = {
	display: { fontSize: 34, lineHeight: 40, fontFamily: fonts.semiBold },
	title: { fontSize: 28, lineHeight: 34, fontFamily: fonts.semiBold },
	heading: { fontSize: 22, lineHeight: 28, fontFamily: fonts.semiBold },
	section: { fontSize: 21, lineHeight: 26, fontFamily: fonts.regular },
	label: { fontSize: 16, lineHeight: 22, fontFamily: fonts.medium },
	body: { fontSize: 15, lineHeight: 21, fontFamily: fonts.regular },
	secondary: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
	caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
};

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const sizes = {
	touchTarget: 44,
	header: 56,
	control: 48,
	row: 72,
	thumbnail: 56,
};
export const durations = { fade: 200, gradient: 300 };

/** Colors that lie on artwork or on a saturated fill, and so suit both themes. */
export const fixedColors = {
	onArtwork: "#ffffff",
	artworkScrim: "rgba(20, 18, 17, 0.72)",
	unread: "#d92419",
	shadow: "rgba(0, 0, 0, 0.28)",
};

const baseTheme = {
	fonts,
	typography,
	spacing,
	sizes,
	radius: { control: 8, card: 12, sheet: 16, chip: 24, round: 999 },
};

const darkTones = {
	neutral: PAPER,
	success: "#7ee2a8",
	warning: "#ffcf70",
	error: "#ffa39a",
	info: "#a9c7ff",
};

// Unistyles applies a theme natively, and React then diffs against the old theme's values. If
// `inverseText` equalled the other theme's `text`, a label that switches between them would not update.
export const darkTheme = {
	...baseTheme,
	isDark: true,
	backdrop: { opacity: 0.34, luminance: { minimum: 0, maximum: 0.18 } },
	colors: {
		...fixedColors,
		background: INK,
		raised: "#2c2827",
		text: PAPER,
		secondaryText: "rgba(250, 248, 246, 0.72)",
		inverseText: "#171413",
		surface: "rgba(255, 255, 255, 0.08)",
		divider: "rgba(255, 255, 255, 0.13)",
		border: "rgba(250, 248, 246, 0.42)",
		barTint: "rgba(30, 27, 26, 0.72)",
		tone: darkTones,
		toneFill: createToneFills(darkTones, INK),
	},
};

export type Theme = typeof darkTheme;

const LIGHT_BACKGROUND = "#f3f1ee";

const lightTones = {
	neutral: INK,
	success: "#0f5c33",
	warning: "#714500",
	error: "#a81c13",
	info: "#1a47a3",
};

export const lightTheme: Theme = {
	...baseTheme,
	isDark: false,
	backdrop: { opacity: 0.24, luminance: { minimum: 0.3, maximum: 1 } },
	colors: {
		...fixedColors,
		background: LIGHT_BACKGROUND,
		raised: LIGHT_BACKGROUND,
		text: INK,
		secondaryText: "rgba(30, 27, 26, 0.72)",
		inverseText: "#fffdfb",
		surface: "rgba(255, 255, 255, 0.65)",
		divider: "rgba(0, 0, 0, 0.09)",
		border: "rgba(30, 27, 26, 0.5)",
		barTint: "rgba(243, 241, 238, 0.72)",
		tone: lightTones,
		toneFill: createToneFills(lightTones, LIGHT_BACKGROUND),
	},
};
