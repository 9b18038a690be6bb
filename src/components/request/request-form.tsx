import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
	commitRequestWrite,
	type PromotionRequest,
	type RequestAction,
	type RequestDetail,
} from "~/api/request";
import { FormScreen } from "~/components/form/form-screen";
import { useFormSubmission } from "~/components/form/use-form-submission";
import { useRole } from "~/hooks/role";
import { showSuccessToast } from "~/primitives/toast";
import { getSongPalette } from "~/theme/palettes";
import { formatMoney } from "~/utils/format-number";
import { goBack } from "~/utils/navigation";
import { getOtherParty } from "./request-parties";
import { SongSummary } from "./song-summary";

type Props<Values extends FieldValues> = {
	title: string;
	request: PromotionRequest;
	action: RequestAction;
	form: UseFormReturn<Values>;
	send: (values: Values) => Promise<RequestDetail>;
	fieldNames?: Record<string, FieldPath<Values>>;
	submitLabel: string;
	successMessage: string;
	isDestructive?: boolean;
	children: ReactNode;
};

/**
 * A form that takes one action on a request. If the request changes meanwhile,
 * the input stays and the footer says why it cannot be sent.
 */
export function RequestForm<Values extends FieldValues>({
	request,
	action,
	form,
	send,
	fieldNames,
	successMessage,
	children,
	...screenProps
}: Props<Values>) {
	const { t } = useTranslation();
	const queryClient = useQueryClient();
	const viewer = useRole();

	const submission = useFormSubmission(form, {
		fieldNames,
		save: (values) => commitRequestWrite(queryClient, send(values)),
		onSaved: () => {
			showSuccessToast(successMessage);
			goBack();
		},
	});

	const isUnavailable =
		!request.allowedActions.includes(action) &&
		!submission.isSubmitting &&
		!submission.isSaved;
	const reason =
		request.blockedActions.find((blocked) => blocked.action === action)
			?.reason ?? "invalid_status";
	return (
		<FormScreen
			{...screenProps}
			palette={getSongPalette(request.song)}
			submission={
				isUnavailable
					? { ...submission, errorMessage: t(`errors.${reason}`) }
					: submission
			}
			isSubmitDisabled={isUnavailable || submission.isSaved}
		>
			<SongSummary
				song={request.song}
				subtitle={getOtherParty(request, viewer).fullName}
				amount={formatMoney(request.amountCents, request.currency)}
			/>
			{children}
		</FormScreen>
	);
}
