import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TextOrSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import type { Tone } from "~/theme/themes";
import type { TimelineEntry } from "./timeline-entries";

type Props = {
	/** Undefined renders a skeleton. */
	entry: TimelineEntry | undefined;
	isLast: boolean;
};

export function TimelineRow({ entry, isLast }: Props) {
	const { t } = useTranslation();
	const state = entry?.state ?? "upcoming";
	styles.useVariants({ state, isLast });
	const quote = entry?.quote && t("requests.quote", { text: entry.quote });
	const label =
		entry &&
		[
			t(`requests.timeline.states.${entry.state}`),
			entry.title,
			...entry.details,
			quote,
		]
			.filter(Boolean)
			.join(". ");
	return (
		<View
			accessible={entry !== undefined}
			aria-label={label}
			style={styles.row}
		>
			<View style={styles.rail}>
				<View style={styles.halo}>
					<View
						style={styles.dot(entry?.tone ?? "neutral", state !== "upcoming")}
					/>
				</View>
				{!isLast && <View style={styles.line} />}
			</View>
			<View style={styles.texts}>
				<TextOrSkeleton
					variant="label"
					color={state === "upcoming" ? "secondary" : "neutral"}
				>
					{entry?.title}
				</TextOrSkeleton>
				{!entry && <TextOrSkeleton variant="secondary" skeletonWidth="35%" />}
				{entry?.details.map((detail) => (
					<Text key={detail} variant="secondary" color="secondary">
						{detail}
					</Text>
				))}
				{quote && <Text style={styles.quote}>{quote}</Text>}
			</View>
		</View>
	);
}

const HALO_SIZE = 22;
const DOT_SIZE = 14;

const styles = StyleSheet.create((theme) => ({
	row: { flexDirection: "row", gap: 12 },
	rail: { alignItems: "center" },
	halo: {
		width: HALO_SIZE,
		height: HALO_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.round,
		variants: {
			state: {
				done: {},
				current: { backgroundColor: theme.colors.toneFill.info },
				upcoming: {},
			},
		},
	},
	dot: (tone: Tone, isFilled: boolean) => ({
		width: DOT_SIZE,
		height: DOT_SIZE,
		borderRadius: theme.radius.round,
		borderWidth: isFilled ? 0 : 2,
		borderColor: theme.colors.border,
		backgroundColor: isFilled ? theme.colors.tone[tone] : "transparent",
	}),
	line: {
		flex: 1,
		width: 2,
		variants: {
			state: {
				done: { backgroundColor: theme.colors.secondaryText },
				current: { backgroundColor: theme.colors.divider },
				upcoming: { backgroundColor: theme.colors.divider },
			},
		},
	},
	texts: {
		flex: 1,
		variants: {
			isLast: { true: {}, false: { paddingBottom: theme.spacing.md } },
		},
	},
	quote: { paddingTop: theme.spacing.xs },
}));
