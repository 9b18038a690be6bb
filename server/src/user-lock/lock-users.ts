import { and, inArray, isNull } from "drizzle-orm";
import type { Transaction } from "../database/database";
import { RecordNotFoundException } from "../exceptions/api-exception";
import { type User, users } from "../user/user.table";

/**
 * Orders a transaction against the deletion of these users, which would miss
 * a row that is added while it runs. Call it before locking any other row.
 *
 * @throws RecordNotFoundException when one of the users is deleted.
 */
export async function lockUsers(
	transaction: Transaction,
	userIds: string[],
): Promise<User[]> {
	const rows = await transaction
		.select()
		.from(users)
		.where(and(inArray(users.id, userIds), isNull(users.deletedAt)))
		.orderBy(users.id)
		// This mode lets a transition, which holds its song, reference the user.
		.for("no key update");
	if (rows.length < userIds.length) {
		throw new RecordNotFoundException("user", userIds.join(" or "));
	}
	return rows;
}
