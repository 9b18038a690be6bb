import {
	index,
	jsonb,
	pgTable,
	primaryKey,
	smallint,
	text,
	uniqueIndex,
	uuid,
} from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../database/columns";
import { requests } from "../request/request.table";
import type { ProofLinkResponse } from "./models/proof.response";

export const proofs = pgTable(
	"proofs",
	{
		id: idColumn(),
		requestId: uuid()
			.notNull()
			.references(() => requests.id),
		/** 1, or 2 for the resubmission. The latest equals requests.proofCount. */
		number: smallint().notNull(),
		/** Each URL with the result of its checks at submission. */
		links: jsonb().$type<ProofLinkResponse[]>().notNull(),
		note: text(),
		submittedAt: timeColumn().notNull(),
	},
	(table) => [
		uniqueIndex("proofs_request_index").on(table.requestId, table.number),
	],
);

/** The posts in each request's latest proof, for detecting reuse. */
export const proofPosts = pgTable(
	"proof_posts",
	{
		requestId: uuid()
			.notNull()
			.references(() => requests.id),
		postHash: text().notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.requestId, table.postHash] }),
		index("proof_posts_post_index").on(table.postHash),
	],
);
