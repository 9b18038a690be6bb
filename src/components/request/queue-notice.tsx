import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { queueCountsQuery } from "~/api/dashboard";
import { Notice } from "~/components/notice";
import { QueueIcon } from "~/primitives/icons";

/** Counts what waits for an owner across songs, and opens the queue. */
export function QueueNotice() {
	const { t } = useTranslation();
	const { data: counts } = useQuery(queueCountsQuery);
	if (!counts?.totalCount) return null;

	const parts = [
		{ key: "offers", count: counts.offerCount },
		{ key: "proofs", count: counts.proofCount },
		{ key: "payments", count: counts.failedPaymentCount },
		{ key: "latePosts", count: counts.lateDeliveryCount },
	] as const;
	return (
		<Notice
			icon={QueueIcon}
			title={t("requests.queue.total", { count: counts.totalCount })}
			message={parts
				.filter(({ count }) => count > 0)
				.map(({ key, count }) => t(`requests.queue.${key}`, { count }))
				.join(t("requests.separator"))}
			onPress={() => router.push("/queue")}
		/>
	);
}
