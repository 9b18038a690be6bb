import { sql } from "drizzle-orm";
import {
	check,
	integer,
	pgEnum,
	pgTable,
	text,
	uuid,
} from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../database/columns";
import { requests } from "../request/request.table";

export const paymentStatus = pgEnum("payment_status", [
	"pending",
	"succeeded",
	"failed",
]);

export const payments = pgTable(
	"payments",
	{
		id: idColumn(),
		requestId: uuid()
			.notNull()
			.unique()
			.references(() => requests.id),
		/** What the influencer receives. The owner pays this plus feeCents. */
		amountCents: integer().notNull(),
		feeCents: integer().notNull(),
		currency: text().notNull(),
		status: paymentStatus().notNull().default("pending"),
		/** Committed before the intent is confirmed; replaced only once cancelled. */
		providerIntentId: text().unique(),
		providerTransferId: text(),
		/** Of the latest confirmation. A reused key would replay its refusal. */
		idempotencyKey: uuid().notNull().defaultRandom(),
		chargedAt: timeColumn(),
		/** Set by the administrator's cancellation; stops further confirmations. */
		cancellationRequestedAt: timeColumn(),
		reconciledAt: timeColumn().notNull(),
		createdAt: timeColumn().notNull(),
	},
	(table) => [
		check(
			"payments_transfer_check",
			sql`(${table.status} = 'succeeded') = (${table.providerTransferId} is not null)`,
		),
	],
);

export type Payment = typeof payments.$inferSelect;
