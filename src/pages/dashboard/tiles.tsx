import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Schemas } from "~/api/client";
import { Icon, type IconSource } from "~/primitives/icon";
import {
	ForwardIcon,
	PeopleIcon,
	SongsIcon,
	TimerIcon,
	WalletIcon,
} from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { TextOrSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { formatCount, formatMoney } from "~/utils/format-number";

/** The width of a figure's character, and of the margins around two tiles' figures. */
const CHARACTER_WIDTH = 14;
const MARGINS_WIDTH = 104;

type Props = {
	/** Undefined renders skeletons. */
	dashboard: Schemas["DashboardResponse"] | undefined;
};

export function Tiles({ dashboard }: Props) {
	const { t } = useTranslation();
	const { width, fontScale } = useWindowDimensions();
	const earnings =
		dashboard && formatMoney(dashboard.earningsCents, dashboard.currency);
	const earningsWidth = (earnings?.length ?? 0) * CHARACTER_WIDTH * fontScale;
	// An amount must not wrap, so a long one gets a whole row, as does the tile left over.
	const isWide = earningsWidth > (width - MARGINS_WIDTH) / 2;
	return (
		<View style={styles.grid}>
			<Tile
				icon={WalletIcon}
				label={t("dashboard.tiles.earnings")}
				value={earnings}
				filter="paid"
				isWide={isWide}
			/>
			<Tile
				icon={SongsIcon}
				label={t("dashboard.tiles.songsUsed")}
				value={dashboard && formatCount(dashboard.songsUsed)}
				filter="paid"
			/>
			<Tile
				icon={PeopleIcon}
				label={t("dashboard.tiles.owners")}
				value={dashboard && formatCount(dashboard.ownerCount)}
				filter="paid"
			/>
			<Tile
				icon={TimerIcon}
				label={t("dashboard.tiles.pending")}
				value={dashboard && formatCount(dashboard.pending)}
				filter="pending"
			/>
		</View>
	);
}

type TileProps = {
	icon: IconSource;
	label: string;
	value: string | undefined;
	/** The filter of My Requests that lists what the tile counts. */
	filter: "paid" | "pending";
	isWide?: boolean;
};

function Tile({ icon, label, value, filter, isWide = false }: TileProps) {
	const { t } = useTranslation();
	return (
		<Pressable
			aria-label={t("dashboard.tiles.label", {
				label,
				value: value ?? t("common.loading"),
			})}
			onPress={() => router.navigate(`/requests?filter=${filter}`)}
			style={styles.tile(isWide)}
		>
			<View style={styles.icons}>
				<Icon source={icon} color="secondary" />
				<Icon source={ForwardIcon} size={14} color="secondary" />
			</View>
			<TextOrSkeleton
				variant="heading"
				numberOfLines={1}
				adjustsFontSizeToFit
				style={styles.value}
			>
				{value}
			</TextOrSkeleton>
			<Text variant="secondary" color="secondary">
				{label}
			</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
	tile: (isWide: boolean) => ({
		flexGrow: 1,
		flexBasis: isWide ? "100%" : "40%",
		padding: theme.spacing.md,
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	}),
	icons: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		marginBottom: 12,
	},
	value: { fontSize: 24 },
}));
