import {
	useInfiniteQuery,
	useMutation,
	useQuery,
	useQueryClient,
} from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { getErrorMessage } from "~/api/error-message";
import {
	badgesQuery,
	markNotificationsRead,
	type Notification,
	notificationsQuery,
} from "~/api/notification";
import { flattenPages } from "~/api/pagination";
import { FirstStepButton } from "~/components/first-step-button";
import { PagedList } from "~/components/screen/paged-list";
import { Screen } from "~/components/screen/screen";
import { EmptyState } from "~/components/states/empty-state";
import { WriteButton } from "~/components/write-button";
import { useRole } from "~/hooks/role";
import { BellIcon } from "~/primitives/icons";
import { showErrorToast } from "~/primitives/toast";
import { brandPalette } from "~/theme/palettes";
import { NotificationRow } from "./notification-row";
import { PermissionNotice } from "./permission-notice";

function MarkAllReadButton() {
	const { t } = useTranslation();
	const queryClient = useQueryClient();
	const unreadCount = useQuery(badgesQuery).data?.unreadNotificationCount ?? 0;
	const marking = useMutation({
		mutationFn: () => markNotificationsRead(queryClient),
		onError: (error) => showErrorToast(getErrorMessage(error)),
	});
	if (unreadCount === 0) {
		return null;
	}
	return (
		<WriteButton
			variant="plain"
			size="small"
			label={t("notifications.markAllRead")}
			isLoading={marking.isPending}
			onPress={() => marking.mutate()}
			style={styles.markAllButton}
		/>
	);
}

/** An owner's tab, and the screen behind an influencer's bell. */
export function NotificationsPage() {
	const { t } = useTranslation();
	const role = useRole();
	const queryClient = useQueryClient();
	const query = useInfiniteQuery(notificationsQuery);
	// A failure leaves the unread mark, and the record opens all the same.
	const marking = useMutation({
		mutationFn: (id: string) => markNotificationsRead(queryClient, [id]),
	});

	function openRecord({ id, read, recordId }: Notification) {
		if (!read) {
			marking.mutate(id);
		}
		router.push(`/requests/${recordId}`);
	}

	return (
		<Screen
			isRoot={role === "owner"}
			title={t("notifications.title")}
			palette={brandPalette}
			headerActions={<MarkAllReadButton />}
		>
			<PagedList
				query={query}
				items={query.data && flattenPages(query.data)}
				header={<PermissionNotice />}
				renderItem={(notification) => (
					<NotificationRow
						notification={notification}
						userRole={role}
						onPress={openRecord}
					/>
				)}
				emptyState={
					<EmptyState
						icon={BellIcon}
						title={t("notifications.empty.title")}
						message={t(`notifications.empty.${role}`)}
						action={<FirstStepButton />}
					/>
				}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	markAllButton: { maxWidth: "40%", marginRight: -12 },
});
