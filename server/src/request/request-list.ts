import { and, eq, type SQL, sql } from "drizzle-orm";
import type { Database } from "../database/database";
import { type CursorValue, decodeCursor } from "../pagination/cursor";
import type {
	ListRequestsQuery,
	RequestSort,
} from "./models/list-requests.dto";
import {
	CLOSED_STATUSES,
	REQUEST_STATUSES,
	type RequestParty,
	type RequestStatus,
} from "./request.constants";
import { requests } from "./request.table";
import { type RequestRecord, selectRequestRecords } from "./request-record";

const NIL_ID = "00000000-0000-0000-0000-000000000000";

type Sort = {
	key: SQL;
	isDescending: boolean;
	/** Sorts before every key. */
	start: SQL;
	cursorType: "time" | "integer";
	getKey: (record: RequestRecord) => CursorValue;
};

const DEADLINE_SORT: Sort = {
	key: sql`${requests.deadlineOrder}`,
	isDescending: false,
	start: sql`timestamptz '-infinity'`,
	cursorType: "time",
	getKey: ({ request }) => request.deadlineOrder,
};

/** The groups of sort=status: those that need the influencer come first. */
const STATUS_ORDER: RequestStatus[] = [
	"accepted",
	"declined",
	"offered",
	"proof_submitted",
	"payment_failed",
	"approved",
	"paid",
	"rejected",
	"withdrawn",
];

const SORTS: Record<RequestSort, Sort> = {
	recent: {
		key: sql`${requests.updatedAt}`,
		isDescending: true,
		start: sql`timestamptz 'infinity'`,
		cursorType: "time",
		getKey: ({ request }) => request.updatedAt,
	},
	deadline: DEADLINE_SORT,
	status: DEADLINE_SORT,
	amount: {
		key: sql`${requests.amountCents}`,
		isDescending: false,
		start: sql`0`,
		cursorType: "integer",
		getKey: ({ request }) => request.amountCents,
	},
	followers: {
		key: sql`(
			select coalesce(max(account.followers), 0) from social_accounts account
			where account.user_id = ${requests.influencerId}
		)`,
		isDescending: true,
		start: sql`2147483648`,
		cursorType: "integer",
		getKey: (record) => record.largestSocialAccount?.followers ?? 0,
	},
};

/** The options that change the SQL text, and so name a prepared statement. */
export type ListVariant = {
	party: RequestParty;
	sort: RequestSort;
	hasSong: boolean;
	hasOpenFilter: boolean;
	isWaiting: boolean;
};

export function getListQueryName(variant: ListVariant): string {
	return `requests_${Object.values(variant).join("_")}`;
}

/**
 * Orders by (rank, key, id). It reads one page per status from an index on
 * (user, status, key) and merges them, so that a rare status costs no scan of
 * the user's other requests.
 */
export function selectRequestPage(database: Database, variant: ListVariant) {
	const { key, isDescending, start } = SORTS[variant.sort];
	const direction = sql.raw(isDescending ? "desc" : "asc");
	const comparison = sql.raw(isDescending ? "<" : ">");
	const keyOrder = sql`sort_key ${direction}, request_id ${direction}`;
	const partyId =
		variant.party === "owner" ? requests.ownerId : requests.influencerId;
	const cursorRank = sql.placeholder("cursorRank");
	const rowLimit = sql.placeholder("rowLimit");

	const condition = and(
		eq(partyId, sql.placeholder("viewerId")),
		sql`${requests.status} = listed.status`,
		variant.hasOpenFilter
			? eq(requests.isOpen, sql.placeholder("isOpen"))
			: undefined,
		sql`(${key}, ${requests.id}) ${comparison} (
			case when listed.rank = ${cursorRank} then ${sql.placeholder("cursorKey")} else ${start} end,
			${sql.placeholder("cursorId")}
		)`,
		variant.hasSong
			? eq(requests.songId, sql.placeholder("songId"))
			: undefined,
		// A literal, because the planner matches no partial index to a parameter.
		variant.isWaiting
			? sql`${requests.waitingOn} = ${variant.party}`.inlineParams()
			: undefined,
	);
	const page = sql`(
		select listed.rank, candidate.*
		from unnest(
			${sql.placeholder("statuses")}::request_status[],
			${sql.placeholder("ranks")}::integer[]
		) listed (status, rank), lateral (
			select ${requests.id} as request_id, ${key} as sort_key from ${requests}
			where ${condition} order by ${keyOrder} limit ${rowLimit}
		) candidate
		where listed.rank >= ${cursorRank}
		order by listed.rank, ${keyOrder} limit ${rowLimit}
	) page`;
	return selectRequestRecords(database)
		.innerJoin(page, sql`page.request_id = ${requests.id}`)
		.orderBy(
			sql`page.rank, page.sort_key ${direction}, page.request_id ${direction}`,
		);
}

export function prepareListQuery(database: Database, variant: ListVariant) {
	return selectRequestPage(database, variant).prepare(
		getListQueryName(variant),
	);
}

function getRank(sort: RequestSort, status: RequestStatus): number {
	return sort === "status" ? STATUS_ORDER.indexOf(status) : 0;
}

export function getListParameters(sort: RequestSort, query: ListRequestsQuery) {
	// Only a declined request can be either open or closed.
	const statuses = REQUEST_STATUSES.filter(
		(status) =>
			(query.status?.includes(status) ?? true) &&
			(status === "declined" ||
				query.open !== CLOSED_STATUSES.includes(status)),
	);
	const [cursorRank, cursorKey, cursorId] = query.cursor
		? decodeCursor(query.cursor, "integer", SORTS[sort].cursorType, "id")
		: [-1, null, NIL_ID];
	return {
		statuses,
		ranks: statuses.map((status) => getRank(sort, status)),
		songId: query.songId,
		isOpen: query.open,
		cursorRank,
		cursorKey,
		cursorId,
		rowLimit: query.limit + 1,
	};
}

export function getSortKey(
	sort: RequestSort,
	record: RequestRecord,
): CursorValue[] {
	const { status, id } = record.request;
	return [getRank(sort, status), SORTS[sort].getKey(record), id];
}
