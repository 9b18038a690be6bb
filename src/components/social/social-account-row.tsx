import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import type { Schemas } from "~/api/client";
import { IconTile } from "~/components/item/icon-tile";
import { ListRow } from "~/components/item/list-row";
import { Text } from "~/primitives/text";
import { formatCompactCount } from "~/utils/format-number";
import { platformIcons } from "./platforms";

type Props = { account: Schemas["SocialAccountResponse"] };

export function SocialAccountRow({ account }: Props) {
	const { t } = useTranslation();
	return (
		<ListRow
			leading={<IconTile icon={platformIcons[account.platform]} />}
			title={t("profile.social.handle", { handle: account.handle })}
			subtitle={t(`profile.platforms.${account.platform}`)}
			trailing={
				<>
					<Text variant="label">{formatCompactCount(account.followers)}</Text>
					<Text variant="caption" color="secondary">
						{t("profile.social.followers", { count: account.followers })}
					</Text>
				</>
			}
			onPress={() => void openBrowserAsync(account.profileUrl)}
		/>
	);
}
