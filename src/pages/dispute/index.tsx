import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { limits } from "~/api/generated/limits";
import type { PromotionRequest } from "~/api/request";
import { disputeDecline } from "~/api/request-actions";
import { FormTextField } from "~/components/form/form-text-field";
import { createTextSchema } from "~/components/form/schemas";
import { DeclineReason } from "~/components/request/decline-reason";
import { RequestForm } from "~/components/request/request-form";
import { RequestFormLoader } from "~/components/request/request-form-loader";
import { Text } from "~/primitives/text";
import { cleanText } from "~/utils/input/text";

const descriptionLimits = limits.DisputeRequestDto.description;
const schema = object({ description: createTextSchema(descriptionLimits) });

export function DisputePage() {
	const { t } = useTranslation();
	return (
		<RequestFormLoader title={t("requests.dispute.title")} form={DisputeForm} />
	);
}

function DisputeForm({ request }: { request: PromotionRequest }) {
	const { t } = useTranslation();
	const form = useForm({
		resolver: yupResolver(schema),
		defaultValues: { description: "" },
	});

	return (
		<RequestForm
			title={t("requests.dispute.title")}
			request={request}
			action="dispute"
			form={form}
			send={({ description }) =>
				disputeDecline(request, cleanText(description))
			}
			submitLabel={t("requests.dispute.submit")}
			successMessage={t("requests.dispute.done")}
		>
			<DeclineReason request={request} />
			<FormTextField
				multiline
				control={form.control}
				name="description"
				label={t("requests.dispute.label")}
				placeholder={t("requests.dispute.placeholder")}
				characterLimit={descriptionLimits.maxLength}
			/>
			<Text variant="secondary" color="secondary">
				{t("requests.dispute.explanation")}
			</Text>
		</RequestForm>
	);
}
