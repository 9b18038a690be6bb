import { eq, inArray } from "drizzle-orm";
import type { Transaction } from "../database/database";
import { conversationMembers, conversations } from "./chat.table";

/** Deletes both sides' messages: either can hold the user's personal data. */
export async function deleteConversations(
	transaction: Transaction,
	userId: string,
): Promise<void> {
	const conversationIds = transaction
		.select({ id: conversationMembers.conversationId })
		.from(conversationMembers)
		.where(eq(conversationMembers.userId, userId));
	await transaction
		.delete(conversations)
		.where(inArray(conversations.id, conversationIds));
}
