import { Injectable } from "@nestjs/common";
import { and, eq, sql } from "drizzle-orm";
import type { AuthenticatedUser } from "../auth/auth.decorators";
import { Clock } from "../clock/clock";
import { Database } from "../database/database";
import { RecordNotFoundException } from "../exceptions/api-exception";
import { MediaUrlService } from "../media/media-url.service";
import { getNewestFirstBound } from "../pagination/cursor";
import { toPage } from "../pagination/page";
import { users } from "../user/user.table";
import { lockUsers } from "../user-lock/lock-users";
import { SendRefusedException } from "./chat.exceptions";
import { conversationMembers, conversations } from "./chat.table";
import {
	type ConversationRow,
	canStartConversation,
	getSendRefusal,
	isListedAfterCursor,
	isUserMember,
	type Pair,
	selectConversations,
} from "./conversation.queries";
import { toConversationResponse } from "./conversation-mapping";
import { ConversationSearchService } from "./conversation-search.service";
import type { ConversationQuery } from "./models/chat-query.dto";
import type {
	ConversationPageResponse,
	ConversationResponse,
} from "./models/conversation.response";
import { ReceiptService } from "./receipt.service";

@Injectable()
export class ConversationService {
	private readonly pageQuery;
	private readonly detailQuery;

	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly mediaUrlService: MediaUrlService,
		private readonly receiptService: ReceiptService,
		private readonly searchService: ConversationSearchService,
	) {
		this.pageQuery = selectConversations(database, isListedAfterCursor)
			.limit(sql.placeholder("rowLimit"))
			.prepare("conversation_page");
		this.detailQuery = selectConversations(database, isUserMember).prepare(
			"conversation_detail",
		);
	}

	async listConversations(
		userId: string,
		{ cursor, limit, search }: ConversationQuery,
	): Promise<ConversationPageResponse> {
		const range = {
			userId,
			rowLimit: limit + 1,
			...getNewestFirstBound(cursor),
		};
		const rows = search
			? await this.searchService.searchConversations(search, range)
			: await this.pageQuery.execute(range);
		await this.markDelivered(rows.slice(0, limit));
		return toPage(
			rows,
			limit,
			(row) => [row.lastMessageAt ?? "", row.id],
			(row) => toConversationResponse(row, this.mediaUrlService),
		);
	}

	async getConversation(
		userId: string,
		conversationId: string,
	): Promise<ConversationResponse> {
		const [row] = await this.detailQuery.execute({ userId, conversationId });
		if (!row) {
			throw new RecordNotFoundException("conversation", conversationId);
		}
		return toConversationResponse(row, this.mediaUrlService);
	}

	async openConversation(
		user: Pick<AuthenticatedUser, "id" | "role">,
		participantId: string,
	): Promise<ConversationResponse> {
		const pair =
			user.role === "owner"
				? { ownerId: user.id, influencerId: participantId }
				: { ownerId: participantId, influencerId: user.id };
		const conversationId =
			(await this.findConversationId(pair)) ??
			(await this.startConversation(user.id, participantId, pair));
		return this.getConversation(user.id, conversationId);
	}

	private async findConversationId({ ownerId, influencerId }: Pair) {
		const rows = await this.database
			.select({ id: conversations.id })
			.from(conversations)
			.where(
				and(
					eq(conversations.ownerId, ownerId),
					eq(conversations.influencerId, influencerId),
				),
			);
		return rows.at(0)?.id;
	}

	private async startConversation(
		userId: string,
		participantId: string,
		pair: Pair,
	): Promise<string> {
		const [participant] = await this.database
			.select({ sendRefusal: getSendRefusal(userId) })
			.from(users)
			.where(
				and(
					eq(users.id, participantId),
					canStartConversation(this.database, userId, pair),
				),
			);
		if (!participant) {
			throw new RecordNotFoundException("user", participantId);
		}
		if (participant.sendRefusal) {
			throw new SendRefusedException(participant.sendRefusal, participantId);
		}
		return this.database.transaction(async (transaction) => {
			await lockUsers(transaction, [userId, participantId]);
			// The update changes nothing. It returns the row of a concurrent call.
			const [{ conversationId }] = await transaction
				.insert(conversations)
				.values({ ...pair, createdAt: this.clock.now() })
				.onConflictDoUpdate({
					target: [conversations.ownerId, conversations.influencerId],
					set: pair,
				})
				.returning({ conversationId: conversations.id });
			await transaction
				.insert(conversationMembers)
				.values([
					{ conversationId, userId, participantId },
					{ conversationId, userId: participantId, participantId: userId },
				])
				.onConflictDoNothing();
			return conversationId;
		});
	}

	/** A list shows each last message, which delivers it. */
	private async markDelivered(rows: ConversationRow[]): Promise<void> {
		for (const row of rows) {
			if (
				row.lastMessageSenderId === row.participantId &&
				row.ownDeliveredSequence < row.lastSequence
			) {
				await this.receiptService.markDelivered(row.userId, {
					conversationId: row.id,
					sequence: row.lastSequence,
				});
			}
		}
	}
}
