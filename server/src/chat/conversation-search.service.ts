import { Injectable } from "@nestjs/common";
import { Database } from "../database/database";
import { getSearchTerms } from "../search/search-condition";
import type { ConversationRow } from "./conversation.queries";
import {
	findIndexedHits,
	type Hit,
	SCANNED_CONVERSATION_COUNT,
	SCANNED_MESSAGE_COUNT,
	type SearchParameters,
	selectHitConversations,
	selectHitMessages,
	selectScannedConversations,
} from "./conversation-search.queries";
import { getExcerpt } from "./excerpt";
import type { MessageMatchResponse } from "./models/conversation.response";

@Injectable()
export class ConversationSearchService {
	private readonly scanQuery;
	private readonly conversationsQuery;
	private readonly messagesQuery;

	constructor(private readonly database: Database) {
		this.scanQuery =
			selectScannedConversations(database).prepare("conversation_scan");
		this.conversationsQuery =
			selectHitConversations(database).prepare("conversation_hits");
		this.messagesQuery = selectHitMessages(database).prepare("message_hits");
	}

	async searchConversations(
		search: string,
		range: Omit<SearchParameters, "searchTerms">,
	): Promise<(ConversationRow & { match?: MessageMatchResponse })[]> {
		const parameters = { ...range, searchTerms: getSearchTerms(search) };
		const hits = await this.findHits(parameters);
		return hits.length > 0 ? this.loadHits(hits, parameters) : [];
	}

	/**
	 * The index is slow for a term that most messages hold, and a scan is slow
	 * for a rare one. So the newest messages of the newest conversations are
	 * scanned, which fills the page for a common term. The index takes over at
	 * the first conversation that the scan cannot decide.
	 */
	private async findHits(parameters: SearchParameters): Promise<Hit[]> {
		const { rowLimit } = parameters;
		const scanned = await this.scanQuery.execute(parameters);
		const undecidedIndex = scanned.findIndex(
			(row) =>
				row.sequence === null && row.lastSequence > SCANNED_MESSAGE_COUNT,
		);
		const decided =
			undecidedIndex < 0 ? scanned : scanned.slice(0, undecidedIndex);
		const hits = decided.filter(
			(row) => row.isNameMatch || row.sequence !== null,
		);
		const isWholeListDecided =
			undecidedIndex < 0 && scanned.length < SCANNED_CONVERSATION_COUNT;
		if (isWholeListDecided || hits.length >= rowLimit) {
			return hits.slice(0, rowLimit);
		}
		const last = decided.at(-1);
		const indexedHits = await findIndexedHits(this.database, {
			...parameters,
			cursorTime: last?.lastMessageAt?.toISOString() ?? parameters.cursorTime,
			cursorId: last?.id ?? parameters.cursorId,
			rowLimit: rowLimit - hits.length,
		});
		return [...hits, ...indexedHits];
	}

	private async loadHits(
		hits: Hit[],
		{ userId, searchTerms }: SearchParameters,
	) {
		const conversationIds = hits.map(({ id }) => id);
		const sequences = hits.map(({ sequence }) => sequence);
		const [rows, matchedMessages] = await Promise.all([
			this.conversationsQuery.execute({ userId, conversationIds }),
			this.messagesQuery.execute({ searchTerms, conversationIds, sequences }),
		]);
		const matches = new Map(
			matchedMessages.map(
				({ conversationId, sequence, text, sentAt, matchIndex }) => [
					conversationId,
					{ sequence, sentAt, text: getExcerpt(text, matchIndex) },
				],
			),
		);
		return rows.map((row) => ({ ...row, match: matches.get(row.id) }));
	}
}
