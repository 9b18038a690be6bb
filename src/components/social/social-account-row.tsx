import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type { Schemas } from "~/api/client";
import { IconTile } from "~/components/item/icon-tile";
import { ListRow } from "~/components/item/list-row";
import { openLink } from "~/components/open-link";
import { Text } from "~/primitives/text";
import { formatCompactCount } from "~/utils/format-number";
import { platformIcons } from "./platforms";

/** Below this width, in points at normal text size, the count would crowd out the handle. */
const SIDE_BY_SIDE_MINIMUM_WIDTH = 240;

type Props = { account: Schemas["SocialAccountResponse"] };

export function SocialAccountRow({ account }: Props) {
	const { t } = useTranslation();
	const { width, fontScale } = useWindowDimensions();
	const isStacked = width / fontScale < SIDE_BY_SIDE_MINIMUM_WIDTH;
	const platform = t(`profile.platforms.${account.platform}`);
	const value = formatCompactCount(account.followers);
	const unit = t("profile.social.followers", { count: account.followers });
	return (
		<ListRow
			leading={<IconTile icon={platformIcons[account.platform]} />}
			title={t("profile.social.handle", { handle: account.handle })}
			subtitle={
				isStacked
					? t("profile.social.stackedDetails", { platform, value, unit })
					: platform
			}
			trailing={
				!isStacked && (
					<>
						<Text variant="label">{value}</Text>
						<Text variant="caption" color="secondary">
							{unit}
						</Text>
					</>
				)
			}
			onPress={() => void openLink(account.profileUrl)}
		/>
	);
}
