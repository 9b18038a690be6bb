import { index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../database/columns";
import { users } from "../user/user.table";

export const REPORT_CATEGORIES = [
	"payment",
	"user",
	"content",
	"bug",
	"other",
] as const;
export const REPORT_STATUSES = ["open", "closed"] as const;

export type ReportCategory = (typeof REPORT_CATEGORIES)[number];
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const reportCategory = pgEnum("report_category", REPORT_CATEGORIES);
export const reportStatus = pgEnum("report_status", REPORT_STATUSES);

export const issueReports = pgTable(
	"issue_reports",
	{
		id: idColumn(),
		userId: uuid()
			.notNull()
			.references(() => users.id),
		category: reportCategory().notNull(),
		description: text().notNull(),
		/** A song, request, user or conversation. */
		relatedId: uuid(),
		status: reportStatus().notNull().default("open"),
		createdAt: timeColumn().notNull(),
	},
	(table) => [index("issue_reports_user_index").on(table.userId)],
);
