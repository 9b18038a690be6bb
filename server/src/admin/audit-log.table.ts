import { sql } from "drizzle-orm";
import { bigint, check, pgSchema, text, uuid } from "drizzle-orm/pg-core";
import { timeColumn } from "../database/columns";

/** Its views and functions are in the migrations. */
export const adminSchema = pgSchema("admin");

export const auditLog = adminSchema.table(
	"audit_log",
	{
		id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
		action: text({
			enum: [
				"suspend_user",
				"reinstate_user",
				"close_report",
				"remove_song",
				"pay_request",
				"cancel_request",
			],
		}).notNull(),
		recordId: uuid().notNull(),
		reason: text().notNull(),
		databaseUser: text().notNull().default(sql`session_user`),
		outcome: text({
			enum: [
				"queued",
				"done",
				"superseded",
				"already_charged",
				"already_closed",
			],
		}).notNull(),
		createdAt: timeColumn().notNull().defaultNow(),
	},
	() => [check("audit_log_reason_check", sql`reason ~ '\\S'`)],
);

export type AuditEntry = typeof auditLog.$inferSelect;
