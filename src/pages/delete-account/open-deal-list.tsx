import { router } from "expo-router";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { OpenDeal } from "~/api/deletion";
import { IconTile } from "~/components/item/icon-tile";
import { ListRow } from "~/components/item/list-row";
import { Notice } from "~/components/notice";
import { Divider } from "~/primitives/divider";
import { Icon } from "~/primitives/icon";
import { ClockIcon, ForwardIcon, MusicIcon } from "~/primitives/icons";

export function OpenDealList({ deals }: { deals: OpenDeal[] }) {
	const { t } = useTranslation();
	return (
		<View>
			<Notice
				tone="warning"
				icon={ClockIcon}
				title={t("profile.deletion.openDealsTitle")}
				message={t("profile.deletion.openDealsMessage")}
			/>
			{deals.map((deal) => (
				<Fragment key={deal.id}>
					<ListRow
						leading={<IconTile icon={MusicIcon} />}
						title={deal.songTitle}
						subtitle={t("profile.deletion.dealDetails", {
							name: deal.otherUserName,
							status: t(`requests.status.${deal.status}`),
						})}
						trailing={<Icon source={ForwardIcon} size={18} />}
						onPress={() => router.push(`/requests/${deal.id}`)}
					/>
					<Divider />
				</Fragment>
			))}
		</View>
	);
}
