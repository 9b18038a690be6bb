import type { MediaUrlService } from "../media/media-url.service";
import type { ConversationRow } from "./conversation.queries";
import type {
	ConversationResponse,
	MessageMatchResponse,
} from "./models/conversation.response";

export function toConversationResponse(
	row: ConversationRow & { match?: MessageMatchResponse },
	mediaUrls: MediaUrlService,
): ConversationResponse {
	return {
		id: row.id,
		participantIds: [row.userId, row.participantId],
		participant: {
			id: row.participantId,
			fullName: row.fullName,
			photoUrl: mediaUrls.getImageUrl(row.photoId),
		},
		lastMessageText: row.lastMessageText,
		lastMessageAt: row.lastMessageAt,
		lastMessageSenderId: row.lastMessageSenderId,
		lastSequence: row.lastSequence,
		unread: {
			[row.userId]: row.unreadCount,
			[row.participantId]: row.participantUnreadCount,
		},
		unreadCount: row.unreadCount,
		deliveredSequence: row.deliveredSequence,
		readSequence: row.readSequence,
		sendRefusal: row.sendRefusal,
		match: row.match ?? null,
	};
}
