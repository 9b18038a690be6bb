import { sql } from "drizzle-orm";
import {
	bigint,
	boolean,
	check,
	index,
	integer,
	jsonb,
	pgEnum,
	pgTable,
	smallint,
	text,
	uniqueIndex,
	uuid,
} from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../database/columns";
import type { ContentRequirementsResponse } from "../song/models/content-requirements.response";
import { songs } from "../song/song.table";
import { users } from "../user/user.table";
import {
	PAYMENT_FAILURE_REASONS,
	REMINDER_STATUSES,
	REQUEST_ACTORS,
	REQUEST_EVENT_TYPES,
	REQUEST_STATUSES,
} from "./request.constants";

export const requestStatus = pgEnum("request_status", REQUEST_STATUSES);
export const requestActor = pgEnum("request_actor", REQUEST_ACTORS);
export const requestEventType = pgEnum(
	"request_event_type",
	REQUEST_EVENT_TYPES,
);
export const paymentFailureReason = pgEnum(
	"payment_failure_reason",
	PAYMENT_FAILURE_REASONS,
);
export const reminderStatus = pgEnum("reminder_status", REMINDER_STATUSES);

/**
 * One ascending key for "nearest deadline first". Requests without a deadline
 * follow, open before closed, each group with the latest update first.
 */
const DEADLINE_ORDER = sql`coalesce(deadline_at, (
	case when is_open then timestamp '2500-01-01' else timestamp '2900-01-01' end
	- (updated_at at time zone 'UTC' - timestamp '2000-01-01')
) at time zone 'UTC')`;

/** The predicate of the deadline index, which a query must repeat to use it. */
export const IS_DEADLINE_RUNNING = sql`deadline_at is not null and overdue_at is null and paused_at is null`;

export const requests = pgTable(
	"requests",
	{
		id: idColumn(),
		songId: uuid()
			.notNull()
			.references(() => songs.id),
		ownerId: uuid()
			.notNull()
			.references(() => users.id),
		influencerId: uuid()
			.notNull()
			.references(() => users.id),
		status: requestStatus().notNull(),
		isOpen: boolean().notNull(),
		amountCents: integer().notNull(),
		counterAmountCents: integer(),
		/** Fixed at acceptance. */
		feeCents: integer(),
		note: text(),
		/** The song's at the time of the offer. */
		contentRequirements: jsonb().$type<ContentRequirementsResponse>().notNull(),
		proofCount: smallint().notNull().default(0),
		declineReason: text(),
		paymentFailureReason: paymentFailureReason(),
		/** Null until the first proof, or until the delivery date is missed. */
		isDeliveredOnTime: boolean(),
		/** The outcome of the latest review. */
		isProofApproved: boolean(),
		// The current wait: whose turn it is, and until when.
		waitingOn: requestActor(),
		deadlineAt: timeColumn(),
		reminderStatus: reminderStatus().notNull().default("pending"),
		/** Set when the deadline fired without ending the wait. */
		overdueAt: timeColumn(),
		/** Set while the request is frozen; that time is added to deadlineAt. */
		pausedAt: timeColumn(),
		deadlineOrder: timeColumn().notNull().generatedAlwaysAs(DEADLINE_ORDER),
		lastEventType: requestEventType().notNull(),
		acceptedAt: timeColumn(),
		proofSubmittedAt: timeColumn(),
		disputedAt: timeColumn(),
		approvedAt: timeColumn(),
		paidAt: timeColumn(),
		createdAt: timeColumn().notNull(),
		updatedAt: timeColumn().notNull(),
	},
	(table) => [
		check("requests_amount_check", sql`amount_cents > 0`),
		check(
			"requests_open_check",
			sql`status = 'declined' or is_open = (status not in ('rejected', 'withdrawn', 'paid'))`,
		),
		uniqueIndex("requests_open_index")
			.on(table.songId, table.influencerId)
			.where(sql`is_open`),
		index("requests_influencer_song_index").on(
			table.influencerId,
			table.songId,
		),
		index("requests_pair_index").on(
			table.ownerId,
			table.influencerId,
			table.status,
		),
		index("requests_song_recent_index").on(
			table.songId,
			table.status,
			table.updatedAt,
			table.id,
		),
		index("requests_owner_recent_index").on(
			table.ownerId,
			table.status,
			table.updatedAt,
			table.id,
		),
		index("requests_influencer_recent_index").on(
			table.influencerId,
			table.status,
			table.updatedAt,
			table.id,
		),
		index("requests_owner_queue_index")
			.on(table.ownerId, table.status, table.deadlineOrder, table.id)
			.where(sql`waiting_on = 'owner'`),
		index("requests_influencer_deadline_index").on(
			table.influencerId,
			table.status,
			table.deadlineOrder,
			table.id,
		),
		index("requests_running_deadline_index")
			.on(table.deadlineAt)
			.where(IS_DEADLINE_RUNNING),
		index("requests_unpaid_index")
			.on(table.id)
			.where(sql`status in ('approved', 'payment_failed')`),
		index("requests_paused_index")
			.on(table.pausedAt)
			.where(sql`paused_at is not null`),
	],
);

/** The timeline. Rows are only appended. */
export const requestEvents = pgTable(
	"request_events",
	{
		id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
		requestId: uuid()
			.notNull()
			.references(() => requests.id),
		type: requestEventType().notNull(),
		actor: requestActor().notNull(),
		status: requestStatus().notNull(),
		/** The counter's amount on offer_countered, otherwise the request's. */
		amountCents: integer().notNull(),
		deadlineAt: timeColumn(),
		declineReason: text(),
		paymentFailureReason: paymentFailureReason(),
		createdAt: timeColumn().notNull(),
	},
	(table) => [
		index("request_events_request_index").on(table.requestId, table.id),
	],
);

export type RequestRow = typeof requests.$inferSelect;
export type RequestChanges = Partial<typeof requests.$inferInsert>;
