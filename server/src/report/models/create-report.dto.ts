import { IsOptional, IsUUID } from "class-validator";
import { IsOneOf, IsText } from "../../validation/validation.decorators";
import { REPORT_CATEGORIES, type ReportCategory } from "../report.table";

export const IsReportDescription = () =>
	IsText({ minLength: 20, maxLength: 1000 });

export class CreateReportDto {
	@IsOneOf(REPORT_CATEGORIES, "ReportCategory")
	category: ReportCategory;

	@IsReportDescription()
	description: string;

	/** A song, a user, or one of the reporter's requests or conversations. */
	@IsOptional()
	@IsUUID()
	relatedId?: string | null;
}
