import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { dashboardQuery } from "~/api/dashboard";
import { Notice } from "~/components/notice";
import { NotificationBell } from "~/components/notification-bell";
import { PaymentSetupBanner } from "~/components/payment-setup-banner";
import { QueryScrollView } from "~/components/screen/query-scroll-view";
import { Screen } from "~/components/screen/screen";
import { ClockIcon } from "~/primitives/icons";
import { brandPalette, getSongPalette } from "~/theme/palettes";
import { formatMoney } from "~/utils/format-number";
import { RecentActivity } from "./recent-activity";
import { Tiles } from "./tiles";

export function DashboardPage() {
	const { t } = useTranslation();
	const query = useQuery(dashboardQuery);
	const dashboard = query.data;
	const firstSong = dashboard?.recentActivity[0]?.song;
	return (
		<Screen
			isRoot
			title={t("dashboard.title")}
			palette={firstSong ? getSongPalette(firstSong) : brandPalette}
			headerActions={<NotificationBell />}
		>
			<QueryScrollView query={query}>
				<PaymentSetupBanner />
				<Tiles dashboard={dashboard} />
				{dashboard && dashboard.upcomingCents > 0 && (
					<Notice
						icon={ClockIcon}
						title={t("dashboard.upcoming.title", {
							amount: formatMoney(dashboard.upcomingCents, dashboard.currency),
						})}
						message={t("dashboard.upcoming.message")}
						onPress={() => router.navigate("/requests?filter=upcoming")}
					/>
				)}
				<RecentActivity requests={dashboard?.recentActivity} />
			</QueryScrollView>
		</Screen>
	);
}
