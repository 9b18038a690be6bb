import { ApiProperty } from "@nestjs/swagger";
import {
	REPORT_CATEGORIES,
	REPORT_STATUSES,
	type ReportCategory,
	type ReportStatus,
} from "../report.table";

export class ReportResponse {
	id: string;
	userId: string;

	@ApiProperty({ enum: REPORT_CATEGORIES, enumName: "ReportCategory" })
	category: ReportCategory;

	description: string;
	relatedId: string | null;

	@ApiProperty({ enum: REPORT_STATUSES, enumName: "ReportStatus" })
	status: ReportStatus;

	createdAt: Date;
}
