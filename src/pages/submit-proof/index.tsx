import { yupResolver } from "@hookform/resolvers/yup";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { PromotionRequest } from "~/api/request";
import { submitProof } from "~/api/request-actions";
import { FormTextField } from "~/components/form/form-text-field";
import { BudgetShortfallNotice } from "~/components/request/budget-shortfall-notice";
import { DeclineReason } from "~/components/request/decline-reason";
import { RequestForm } from "~/components/request/request-form";
import { RequestFormLoader } from "~/components/request/request-form-loader";
import { Text } from "~/primitives/text";
import { cleanText } from "~/utils/input/text";
import { LinkFields } from "./link-fields";
import { getFilledLinks, proofLimits, proofSchema } from "./schema";

export function SubmitProofPage() {
	const { t } = useTranslation();
	return (
		<RequestFormLoader title={t("requests.proof.title")} form={ProofForm} />
	);
}

function ProofForm({ request }: { request: PromotionRequest }) {
	const { t } = useTranslation();
	const form = useForm({
		resolver: yupResolver(proofSchema),
		defaultValues: { links: [{ url: "" }], note: "" },
	});
	const links = getFilledLinks(
		useWatch({ control: form.control, name: "links" }),
	);
	const fieldNames = Object.fromEntries(
		links.map(
			({ index }, urlIndex) =>
				[`urls.${urlIndex}`, `links.${index}.url`] as const,
		),
	);
	const name = request.owner.fullName;
	const isResubmission = request.status === "declined";

	return (
		<RequestForm
			title={t("requests.proof.title")}
			request={request}
			action="submit_proof"
			form={form}
			fieldNames={fieldNames}
			send={(values) =>
				submitProof(request, {
					urls: getFilledLinks(values.links).map(({ url }) => url),
					note: cleanText(values.note) || undefined,
				})
			}
			submitLabel={t("requests.proof.submit")}
			successMessage={t("requests.proof.sent")}
		>
			{isResubmission && <DeclineReason request={request} />}
			{isResubmission && request.exceedsBudget && (
				<BudgetShortfallNotice request={request} />
			)}
			<Text color="secondary">
				{t(
					isResubmission
						? "requests.proof.lastAttempt"
						: "requests.proof.intro",
					{ name },
				)}
			</Text>
			<LinkFields form={form} />
			<FormTextField
				multiline
				control={form.control}
				name="note"
				label={t("common.optional", { label: t("requests.proof.note") })}
				placeholder={t("requests.proof.notePlaceholder")}
				characterLimit={proofLimits.note.maxLength}
			/>
		</RequestForm>
	);
}
