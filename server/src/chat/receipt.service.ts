import { Injectable } from "@nestjs/common";
import { and, eq, lt, sql } from "drizzle-orm";
import { Database } from "../database/database";
import { publishFrame } from "../realtime/bus-event";
import { conversationMembers, conversations, messages } from "./chat.table";
import { isUserMember } from "./conversation.queries";

type Position = { conversationId: string; sequence: number };

/** Each receipt covers every earlier message, and only ever moves forward. */
@Injectable()
export class ReceiptService {
	private readonly deliveredQuery;
	private readonly readQuery;

	constructor(private readonly database: Database) {
		const { conversationId, userId, participantId } = conversationMembers;
		const { deliveredSequence, readSequence, unreadCount } =
			conversationMembers;
		const sequence = sql`${sql.placeholder("sequence")}::integer`;
		this.deliveredQuery = database
			.update(conversationMembers)
			.set({ deliveredSequence: sequence })
			.where(and(isUserMember, lt(deliveredSequence, sequence)))
			.returning({ participantId })
			.prepare("receipt_delivered");

		// Subtracting, not recounting, keeps a message that commits meanwhile
		// unread: this statement sees that message's increment but not its row.
		const cappedSequence = sql`least(${sequence}, ${conversations.lastSequence})`;
		const newlyReadCount = sql`(
			select count(*) from ${messages}
			where ${messages.conversationId} = ${conversationId}
				and ${messages.recipientId} = ${userId}
				and ${messages.sequence} > ${readSequence}
				and ${messages.sequence} <= ${cappedSequence}
		)`;
		this.readQuery = database
			.update(conversationMembers)
			.set({
				readSequence: cappedSequence,
				deliveredSequence: sql`greatest(${deliveredSequence}, ${cappedSequence})`,
				unreadCount: sql`${unreadCount} - ${newlyReadCount}`,
			})
			.from(conversations)
			.where(
				and(
					isUserMember,
					eq(conversations.id, conversationId),
					lt(readSequence, cappedSequence),
				),
			)
			.returning({ conversationId, participantId, sequence: readSequence })
			.prepare("receipt_read");
	}

	async markDelivered(userId: string, { conversationId, sequence }: Position) {
		const receipt = { conversationId, sequence, userId };
		const [member] = await this.deliveredQuery.execute(receipt);
		if (member) {
			await publishFrame(this.database, [member.participantId], {
				event: "message.delivered",
				data: receipt,
			});
		}
	}

	/** Does nothing when `userId` is not in the conversation. */
	async markRead(userId: string, position: Position): Promise<void> {
		const [member] = await this.readQuery.execute({ ...position, userId });
		if (member) {
			const { conversationId, participantId, sequence } = member;
			await publishFrame(this.database, [userId, participantId], {
				event: "message.read",
				data: { conversationId, sequence, userId },
			});
		}
	}
}
