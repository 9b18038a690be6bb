import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { limits } from "~/api/generated/limits";
import type { PromotionRequest } from "~/api/request";
import { declineProof } from "~/api/request-actions";
import { FormTextField } from "~/components/form/form-text-field";
import { createTextSchema } from "~/components/form/schemas";
import { RequestForm } from "~/components/request/request-form";
import { RequestFormLoader } from "~/components/request/request-form-loader";
import { useDeadlines } from "~/components/request/use-deadlines";
import { Text } from "~/primitives/text";
import { formatDayCount } from "~/utils/format-deadline";
import { formatMoney } from "~/utils/format-number";
import { cleanText } from "~/utils/input/text";

const reasonLimits = limits.DeclineProofDto.reason;
const schema = object({ reason: createTextSchema(reasonLimits) });

export function DeclineProofPage() {
	const { t } = useTranslation();
	return (
		<RequestFormLoader title={t("requests.decline.title")} form={DeclineForm} />
	);
}

function DeclineForm({ request }: { request: PromotionRequest }) {
	const { t } = useTranslation();
	const deadlines = useDeadlines();
	const form = useForm({
		resolver: yupResolver(schema),
		defaultValues: { reason: "" },
	});

	return (
		<RequestForm
			isDestructive
			title={t("requests.decline.title")}
			request={request}
			action="decline"
			form={form}
			send={({ reason }) => declineProof(request, cleanText(reason))}
			submitLabel={t("requests.decline.submit")}
			successMessage={t("requests.decline.done")}
		>
			<FormTextField
				autoFocus
				multiline
				control={form.control}
				name="reason"
				label={t("requests.decline.label")}
				placeholder={t("requests.decline.placeholder")}
				characterLimit={reasonLimits.maxLength}
			/>
			{deadlines && (
				<Text variant="secondary" color="secondary">
					{t("requests.decline.explanation", {
						name: request.influencer.fullName,
						duration: formatDayCount(deadlines.declineResponseDays),
						amount: formatMoney(request.amountCents, request.currency),
					})}
				</Text>
			)}
		</RequestForm>
	);
}
