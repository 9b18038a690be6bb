import { type SQLWrapper, sql } from "drizzle-orm";

/** A user's ID: a value, a column or a placeholder. */
type UserId = SQLWrapper | string;

export function hasBlocked(blockerId: UserId, blockedId: UserId) {
	const isPair = sql`block.blocker_id = ${blockerId} and block.blocked_id = ${blockedId}`;
	return sql<boolean>`exists (select from blocks block where ${isPair})`;
}

/** A block works both ways, whoever made it. */
export function isBlockedBetween(firstId: UserId, secondId: UserId) {
	return sql<boolean>`(${hasBlocked(firstId, secondId)} or ${hasBlocked(secondId, firstId)})`;
}
