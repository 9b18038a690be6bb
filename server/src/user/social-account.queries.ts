import { type SQLWrapper, sql } from "drizzle-orm";
import type { SocialAccountResponse } from "./models/user.response";

const ACCOUNT_JSON = sql`json_build_object(
	'id', account.id,
	'userId', account.user_id,
	'platform', account.platform,
	'handle', account.handle,
	'followers', account.followers,
	'profileUrl', account.profile_url
)`;

// Drizzle drops the table from a column at the top level of a single-table
// select, where `id` would then name the account's. A nested fragment keeps it.
const belongsTo = (userId: SQLWrapper) => sql`account.user_id = ${userId}`;

/** A select field: the user's accounts in the order of the profile. */
export function selectSocialAccounts(userId: SQLWrapper) {
	return sql<SocialAccountResponse[]>`(
		select coalesce(json_agg(${ACCOUNT_JSON} order by account.position), '[]')
		from social_accounts account where ${belongsTo(userId)}
	)`;
}

/** A select field: the user's account with the most followers. */
export function selectLargestSocialAccount(userId: SQLWrapper) {
	return sql<SocialAccountResponse | null>`(
		select ${ACCOUNT_JSON}
		from social_accounts account where ${belongsTo(userId)}
		order by account.followers desc, account.position limit 1
	)`;
}
