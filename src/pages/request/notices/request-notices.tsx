import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { PromotionRequest } from "~/api/request";
import { Notice } from "~/components/notice";
import { PaymentSetupBanner } from "~/components/payment-setup-banner";
import { AddBudgetButton } from "~/components/request/add-budget-button";
import { BudgetShortfallNotice } from "~/components/request/budget-shortfall-notice";
import { getOtherParty } from "~/components/request/request-parties";
import { useRole } from "~/hooks/role";
import {
	CardIcon,
	ClockIcon,
	CounterIcon,
	LockIcon,
	WarningIcon,
} from "~/primitives/icons";
import { formatMoney } from "~/utils/format-number";
import { PaymentFailureNotice } from "./payment-failure-notice";

/** Says what holds up an open request, and why an action is disabled. */
export function RequestNotices({ request }: { request: PromotionRequest }) {
	const { t } = useTranslation();
	const viewer = useRole();
	const isOwner = viewer === "owner";
	const { status, currency, counterAmountCents } = request;
	const name = getOtherParty(request, viewer).fullName;
	if (!request.isOpen) return null;
	if (request.isFrozen) {
		return (
			<Notice
				tone="warning"
				icon={LockIcon}
				title={t("requests.notices.frozen.title")}
				message={t("requests.notices.frozen.message", { name })}
			/>
		);
	}
	if (status === "payment_failed") {
		return <PaymentFailureNotice request={request} />;
	}

	const blockReasons = request.blockedActions.map(({ reason }) => reason);
	const counterValues = {
		name,
		amount: formatMoney(counterAmountCents ?? 0, currency),
		askedAmount: formatMoney(request.amountCents, currency),
	};
	const lateStep = status === "accepted" ? "lateDelivery" : "lateReview";
	return (
		<>
			{counterAmountCents !== null && (
				<Notice
					tone="info"
					icon={CounterIcon}
					title={t(`requests.notices.counter.${viewer}.title`, counterValues)}
					message={t(
						`requests.notices.counter.${viewer}.message`,
						counterValues,
					)}
				/>
			)}
			{blockReasons.includes("payment_overdue") && (
				<Notice
					tone="error"
					icon={CardIcon}
					title={t(`requests.notices.paymentOverdue.${viewer}.title`, { name })}
					message={t(`requests.notices.paymentOverdue.${viewer}.message`)}
					onPress={isOwner ? () => router.push("/queue") : undefined}
				/>
			)}
			{blockReasons.includes("budget_exceeded") && (
				<Notice
					tone="error"
					icon={WarningIcon}
					title={t("errors.budget_exceeded")}
					message={t(`requests.notices.overBudget.${viewer}`, {
						name,
						title: request.song.title,
						amount: formatMoney(request.remainingCents, currency),
					})}
					action={isOwner && <AddBudgetButton request={request} />}
				/>
			)}
			{status === "declined" && request.exceedsBudget && (
				<BudgetShortfallNotice request={request} />
			)}
			{request.isOverdue && (
				<Notice
					tone="warning"
					icon={ClockIcon}
					title={t(`requests.notices.${lateStep}.title`)}
					message={t(`requests.notices.${lateStep}.${viewer}`, { name })}
				/>
			)}
			{isOwner && status !== "offered" && <PaymentSetupBanner />}
			{!isOwner && !request.owner.paymentReady && (
				<Notice
					tone="warning"
					icon={CardIcon}
					title={t("requests.notices.paymentSetup.title")}
					message={t("requests.notices.paymentSetup.message", { name })}
				/>
			)}
		</>
	);
}
