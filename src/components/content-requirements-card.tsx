import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ContentRequirements } from "~/api/song";
import { Card } from "~/primitives/card";
import { Icon, type IconSource } from "~/primitives/icon";
import {
	ClockIcon,
	ExternalIcon,
	InfluencerIcon,
	MusicIcon,
} from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { openLink } from "./open-link";

type Props = {
	requirements: ContentRequirements;
	/** Omit it when the reader is the owner. */
	ownerName?: string;
};

export function ContentRequirementsCard({ requirements, ownerName }: Props) {
	const { t } = useTranslation();
	const { brief, platforms, deliveryDays, soundUrl } = requirements;
	const platformNames = platforms
		.map((platform) => t(`profile.platforms.${platform}`))
		.join(", ");

	return (
		<Card>
			<Text role="heading" variant="label">
				{ownerName
					? t("songs.requirements.title", { name: ownerName })
					: t("songs.requirements.ownTitle")}
			</Text>
			{brief && <Text>{brief}</Text>}
			<Requirement
				icon={InfluencerIcon}
				text={platformNames || t("songs.requirements.anyPlatform")}
			/>
			<Requirement
				icon={ClockIcon}
				text={t("songs.requirements.delivery", { count: deliveryDays })}
			/>
			{soundUrl && (
				<Pressable
					role="link"
					onPress={() => void openLink(soundUrl)}
					style={[styles.row, styles.link]}
				>
					<Icon source={MusicIcon} size={18} />
					<Text variant="secondary" weight="medium" style={styles.text}>
						{t("songs.requirements.openSound")}
					</Text>
					<Icon source={ExternalIcon} size={16} color="secondary" />
				</Pressable>
			)}
		</Card>
	);
}

function Requirement({ icon, text }: { icon: IconSource; text: string }) {
	return (
		<View style={styles.row}>
			<Icon source={icon} size={18} color="secondary" />
			<Text variant="secondary" color="secondary" style={styles.text}>
				{text}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.sm },
	link: { minHeight: theme.sizes.touchTarget, marginVertical: -12 },
	text: { flexShrink: 1 },
}));
