import { Injectable } from "@nestjs/common";
import { and, desc, eq, gt, lt, sql } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { Database } from "../database/database";
import {
	FieldErrorsException,
	RecordNotFoundException,
} from "../exceptions/api-exception";
import { decodeCursor } from "../pagination/cursor";
import { toPage } from "../pagination/page";
import { RateLimitService } from "../rate-limit/rate-limit.service";
import { publishEvent } from "../realtime/bus-event";
import { users } from "../user/user.table";
import { SendRefusedException } from "./chat.exceptions";
import { conversationMembers, messages } from "./chat.table";
import { getSendRefusal, isUserMember } from "./conversation.queries";
import { insertMessage, selectMessages } from "./message.queries";
import type { MessageQuery } from "./models/chat-query.dto";
import type {
	MessagePageResponse,
	MessageResponse,
} from "./models/message.response";
import { MAXIMUM_SEQUENCE } from "./models/read-receipt.dto";
import type { SendMessageDto } from "./models/send-message.dto";
import { ReceiptService } from "./receipt.service";

@Injectable()
export class MessageService {
	private readonly memberQuery;
	private readonly pageQuery;
	private readonly clientIdQuery;
	private readonly insertQuery;

	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly receiptService: ReceiptService,
		private readonly rateLimitService: RateLimitService,
	) {
		this.memberQuery = database
			.select({
				participantId: conversationMembers.participantId,
				sendRefusal: getSendRefusal(conversationMembers.userId),
			})
			.from(conversationMembers)
			.innerJoin(users, eq(users.id, conversationMembers.participantId))
			.where(isUserMember)
			.prepare("conversation_member");
		const userId = sql.placeholder("userId");
		this.pageQuery = selectMessages(
			database,
			and(
				eq(messages.conversationId, sql.placeholder("conversationId")),
				gt(messages.sequence, sql.placeholder("afterSequence")),
				lt(messages.sequence, sql.placeholder("beforeSequence")),
			),
		)
			.orderBy(desc(messages.sequence))
			.limit(sql.placeholder("rowLimit"))
			.prepare("message_page");
		this.clientIdQuery = selectMessages(
			database,
			and(
				eq(messages.senderId, userId),
				eq(messages.clientId, sql.placeholder("clientId")),
			),
		).prepare("message_by_client_id");
		this.insertQuery = insertMessage(database).prepare("message_insert");
	}

	async listMessages(
		userId: string,
		conversationId: string,
		query: MessageQuery,
	): Promise<MessagePageResponse> {
		const { cursor, limit, afterSequence = 0 } = query;
		const [beforeSequence] = cursor
			? decodeCursor(cursor, "integer")
			: [query.beforeSequence ?? MAXIMUM_SEQUENCE];
		await this.getMember(userId, conversationId);
		const rows = await this.pageQuery.execute({
			conversationId,
			afterSequence,
			beforeSequence,
			rowLimit: limit + 1,
		});
		const undelivered = rows.find(
			(row) => row.senderId !== userId && row.state === "sent",
		);
		if (undelivered) {
			await this.receiptService.markDelivered(userId, undelivered);
		}
		return toPage(
			rows,
			limit,
			(row) => [row.sequence],
			(row) => row,
		);
	}

	/** Stores the message once, however often its `clientId` is sent. */
	async sendMessage(
		userId: string,
		dto: SendMessageDto,
		originId?: string,
	): Promise<MessageResponse> {
		const member = await this.getMember(userId, dto.conversationId);
		// A resend fails on its clientId, or on a refusal that has arisen since. It
		// is acknowledged either way, and a new message is spared the lookup.
		const message = await this.storeMessage(userId, dto, member).catch(
			async (error) =>
				(await this.findStoredMessage(userId, dto)) ?? Promise.reject(error),
		);
		// NOTIFY serializes commits, so it follows the insert's commit. If the
		// instance stops in between, the sender gets no ack and its resend publishes.
		if (message.state === "sent") {
			const { conversationId, sequence } = message;
			await publishEvent(this.database, {
				type: "message",
				userIds: [userId, member.participantId],
				payload: { conversationId, sequence, originId },
			});
		}
		return message;
	}

	private async getMember(userId: string, conversationId: string) {
		const [member] = await this.memberQuery.execute({ userId, conversationId });
		if (!member) {
			throw new RecordNotFoundException("conversation", conversationId);
		}
		return member;
	}

	private async findStoredMessage(
		userId: string,
		{ clientId, conversationId }: SendMessageDto,
	): Promise<MessageResponse | undefined> {
		const [message] = await this.clientIdQuery.execute({ userId, clientId });
		if (message && message.conversationId !== conversationId.toLowerCase()) {
			throw new FieldErrorsException({ clientId: "duplicate" });
		}
		return message;
	}

	private async storeMessage(
		userId: string,
		dto: SendMessageDto,
		member: Awaited<ReturnType<MessageService["getMember"]>>,
	): Promise<MessageResponse> {
		if (member.sendRefusal) {
			throw new SendRefusedException(member.sendRefusal, member.participantId);
		}
		await this.rateLimitService.consumeLimit("message", userId);
		const [message] = await this.insertQuery.execute({
			...dto,
			senderId: userId,
			recipientId: member.participantId,
			sentAt: this.clock.now().toISOString(),
		});
		return message;
	}
}
