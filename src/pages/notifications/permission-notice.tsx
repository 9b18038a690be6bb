import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Notice } from "~/components/notice";
import { useDevice } from "~/device/context";
import { Button } from "~/primitives/button";
import { BellIcon } from "~/primitives/icons";

/** Offers to turn on system notifications while they are off. */
export function PermissionNotice() {
	const { t } = useTranslation();
	const { notifications, openSettings } = useDevice();
	// As a query, it is read again when the user returns from Settings.
	const { data: permission, refetch } = useQuery({
		queryKey: ["notification-permission"],
		queryFn: () => notifications.getPermission(),
		networkMode: "always",
		meta: { persist: false },
	});
	if (!permission || permission === "granted") {
		return null;
	}
	const isDenied = permission === "denied";

	async function requestPermission() {
		await notifications.requestPermission(t("notifications.channelName"));
		await refetch();
	}

	return (
		<Notice
			icon={BellIcon}
			title={t("notifications.permission.title")}
			message={t("notifications.permission.message")}
			action={
				<Button
					variant="outlined"
					size="small"
					label={t(
						isDenied
							? "common.openSettings"
							: "notifications.permission.request",
					)}
					onPress={() => void (isDenied ? openSettings() : requestPermission())}
				/>
			}
		/>
	);
}
