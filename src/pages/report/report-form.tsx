import { yupResolver } from "@hookform/resolvers/yup";
import { useLocalSearchParams } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { enumValues } from "~/api/generated/limits";
import { createReport } from "~/api/safety";
import { FormScreen } from "~/components/form/form-screen";
import { FormTextField } from "~/components/form/form-text-field";
import { useFormSubmission } from "~/components/form/use-form-submission";
import type { ReportSubject } from "~/components/safety/open-report";
import { cleanText } from "~/utils/input/text";
import { CategoryField } from "./category-field";
import { RelatedRecordField } from "./related-record-field";
import { descriptionLimits, type ReportValues, reportSchema } from "./schema";

export function ReportForm({ onSent }: { onSent: () => void }) {
	const { t } = useTranslation();
	const { relatedId, label, category } =
		useLocalSearchParams<Partial<Record<keyof ReportSubject, string>>>();
	const form = useForm<ReportValues>({
		resolver: yupResolver(reportSchema),
		defaultValues: {
			category: enumValues.ReportCategory.find((value) => value === category),
			description: "",
			related: relatedId
				? { id: relatedId, label: label || t("safety.report.linkedRecord") }
				: null,
		},
	});
	const submission = useFormSubmission(form, {
		save: (values) =>
			createReport({
				category: values.category,
				description: cleanText(values.description),
				relatedId: values.related?.id,
			}),
		onSaved: onSent,
		fieldNames: { relatedId: "related" },
	});

	return (
		<FormScreen
			title={t("safety.report.title")}
			submitLabel={t("safety.report.submit")}
			submission={submission}
		>
			<CategoryField control={form.control} />
			<FormTextField
				control={form.control}
				name="description"
				label={t("safety.report.description")}
				placeholder={t("safety.report.descriptionPlaceholder")}
				hint={t("safety.report.descriptionHint", {
					minimum: descriptionLimits.minLength,
				})}
				characterLimit={descriptionLimits.maxLength}
				multiline
			/>
			<RelatedRecordField control={form.control} />
		</FormScreen>
	);
}
