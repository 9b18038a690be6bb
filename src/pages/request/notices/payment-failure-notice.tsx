import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { PromotionRequest } from "~/api/request";
import { Notice } from "~/components/notice";
import { getOtherParty } from "~/components/request/request-parties";
import { WriteButton } from "~/components/write-button";
import { useRole } from "~/hooks/role";
import { CardIcon } from "~/primitives/icons";

type FailureReason = NonNullable<PromotionRequest["paymentFailureReason"]>;

/** An influencer learns that the owner has to act, and nothing about their card. */
function getInfluencerReason(reason: FailureReason) {
	return reason === "payout_account_restricted" ||
		reason === "provider_unavailable"
		? reason
		: "owner";
}

export function PaymentFailureNotice({
	request,
}: {
	request: PromotionRequest;
}) {
	const { t } = useTranslation();
	const viewer = useRole();
	const reason = request.paymentFailureReason ?? "provider_unavailable";
	const name = getOtherParty(request, viewer).fullName;
	const key =
		viewer === "owner"
			? (`requests.paymentFailure.owner.${reason}` as const)
			: (`requests.paymentFailure.influencer.${getInfluencerReason(reason)}` as const);
	const canFix = request.waitingOn === viewer;
	const fixName =
		reason === "payment_account_inactive" ? "addCard" : "updateCard";
	return (
		<Notice
			tone={canFix ? "error" : "warning"}
			icon={CardIcon}
			title={t(`${key}.title`, { name })}
			message={t(`${key}.message`, { name })}
			action={
				canFix && (
					<WriteButton
						variant="outlined"
						size="small"
						label={t(
							`requests.paymentFailure.${viewer === "owner" ? fixName : "fixPayout"}`,
						)}
						onPress={() => router.push("/payment-setup")}
					/>
				)
			}
		/>
	);
}
