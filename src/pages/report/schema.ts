import { t } from "i18next";
import { type InferType, mixed, object, string } from "yup";
import { enumValues, limits } from "~/api/generated/limits";
import type { ReportCategory } from "~/api/safety";
import { createTextSchema } from "~/components/form/schemas";

export type RelatedRecord = { id: string; label: string };

export const descriptionLimits = limits.CreateReportDto.description;

export const reportSchema = object({
	category: string<ReportCategory>()
		.oneOf(enumValues.ReportCategory)
		.required(() => t("safety.report.categoryRequired")),
	description: createTextSchema(descriptionLimits),
	related: mixed<RelatedRecord>().nullable().defined(),
});

export type ReportValues = InferType<typeof reportSchema>;
