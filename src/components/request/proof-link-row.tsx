import { t } from "i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ProofLink } from "~/api/request";
import { IconTile } from "~/components/item/icon-tile";
import { openLink } from "~/components/open-link";
import { platformIcons } from "~/components/social/platforms";
import { Icon, type IconSource } from "~/primitives/icon";
import { ExternalIcon, InfoIcon, WarningIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { type ContentColor, Text } from "~/primitives/text";

type Props = {
	link: ProofLink;
	/** Shows the warnings and hints that matter while the proof is reviewed. */
	showsChecks?: boolean;
};

type Check = { text: string; icon: IconSource; color: ContentColor };

function getLinkLabel({ kind, host, handle, ...link }: ProofLink): string {
	if (kind === "other") return host;
	const platform = t(`profile.platforms.${link.platform}`);
	if (kind === "short_link") return t("requests.links.shortLink", { platform });
	return handle
		? t("requests.links.postBy", { platform, handle })
		: t("requests.links.post", { platform });
}

function getChecks({ kind, warnings }: ProofLink): Check[] {
	const checks = warnings.map<Check>((warning) => ({
		text: t(`requests.links.warnings.${warning}`),
		icon: WarningIcon,
		color: "warning",
	}));
	if (kind === "post") return checks;
	const text = t(`requests.links.hints.${kind}`);
	return [...checks, { text, icon: InfoIcon, color: "secondary" }];
}

export function ProofLinkRow({ link, showsChecks = false }: Props) {
	const label = getLinkLabel(link);
	const checks = showsChecks ? getChecks(link) : [];
	return (
		<Pressable
			role="link"
			aria-label={
				checks.length > 0
					? `${label}. ${checks.map(({ text }) => text).join(" ")}`
					: label
			}
			accessibilityHint={link.url}
			onPress={() => void openLink(link.url)}
			style={styles.link}
		>
			<View style={styles.row}>
				<IconTile icon={platformIcons[link.platform]} />
				<View style={styles.texts}>
					<Text variant="label" numberOfLines={2}>
						{label}
					</Text>
					<Text variant="secondary" color="secondary" numberOfLines={1}>
						{link.url.replace(/^https:\/\/(www\.)?/, "")}
					</Text>
				</View>
				<Icon source={ExternalIcon} size={18} color="secondary" />
			</View>
			{checks.map(({ text, icon, color }) => (
				<View key={text} style={styles.check}>
					<Icon source={icon} size={16} color={color} />
					<Text variant="secondary" color={color} style={styles.texts}>
						{text}
					</Text>
				</View>
			))}
		</Pressable>
	);
}

const TILE_GAP = 14;

const styles = StyleSheet.create((theme) => ({
	link: { gap: theme.spacing.xs, paddingVertical: theme.spacing.sm },
	row: { flexDirection: "row", alignItems: "center", gap: TILE_GAP },
	texts: { flex: 1 },
	check: {
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		paddingLeft: theme.sizes.touchTarget + TILE_GAP,
	},
}));
