import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isSameDay } from "date-fns/isSameDay";
import type { Conversation } from "~/api/conversation";
import type { Message } from "~/api/message";
import type { OutboxEntry } from "~/realtime/outbox";

const GROUP_INTERVAL_MINUTES = 5;

type Receipts = Pick<Conversation, "deliveredSequence" | "readSequence">;

type DayRow = { type: "day"; key: string; time: string };

export type MessageRow = {
	type: "message";
	key: string;
	text: string;
	time: string;
	/** Null for an incoming message. */
	state: Message["state"] | null;
	/** The last message of a run shows the run's time and state. */
	endsGroup: boolean;
};

export type UnsentRow = {
	type: "unsent";
	key: string;
	time: string;
	entry: OutboxEntry;
	endsGroup: boolean;
};

export type ChatRow = DayRow | MessageRow | UnsentRow;

/** Takes the further of the message's own state and the receipts, so that it never moves backwards. */
function getState(message: Message, receipts: Receipts): Message["state"] {
	if (message.state === "read" || message.sequence <= receipts.readSequence) {
		return "read";
	}
	return message.sequence <= receipts.deliveredSequence
		? "delivered"
		: message.state;
}

function continuesGroup(
	row: MessageRow | UnsentRow,
	next?: MessageRow | UnsentRow,
) {
	if (row.type === "unsent") {
		return (
			next?.type === "unsent" && !row.entry.errorCode && !next.entry.errorCode
		);
	}
	return (
		next?.type === "message" &&
		next.state === row.state &&
		isSameDay(next.time, row.time) &&
		differenceInMinutes(next.time, row.time) < GROUP_INTERVAL_MINUTES
	);
}

export const hasOlderMessages = (messages: Message[]) =>
	(messages[0]?.sequence ?? 1) > 1;

type ChatContent = {
	userId: string;
	messages: Message[];
	entries: OutboxEntry[];
	receipts: Receipts;
};

/** Returns the chat's rows, oldest first: stored messages, then unsent ones, with day separators. */
export function buildRows({
	userId,
	messages,
	entries,
	receipts,
}: ChatContent): ChatRow[] {
	// A message keeps its key when it moves from the outbox to the cache.
	const storedRows = messages.map(
		(message): MessageRow => ({
			type: "message",
			key: `${message.senderId}:${message.clientId}`,
			text: message.text,
			time: message.sentAt,
			state: message.senderId === userId ? getState(message, receipts) : null,
			endsGroup: true,
		}),
	);
	// After a lost acknowledgement, a message is in both.
	const storedKeys = new Set(storedRows.map((row) => row.key));
	const unsentRows = entries
		.map(
			(entry): UnsentRow => ({
				type: "unsent",
				key: `${userId}:${entry.clientId}`,
				time: entry.createdAt,
				entry,
				endsGroup: true,
			}),
		)
		.filter((row) => !storedKeys.has(row.key));

	return [...storedRows, ...unsentRows].flatMap(
		(row, index, rows): ChatRow[] => {
			const previous = rows[index - 1];
			const groupedRow = {
				...row,
				endsGroup: !continuesGroup(row, rows[index + 1]),
			};
			// A separator above a partial history would move when older messages load.
			const startsDay = previous
				? row.time > previous.time && !isSameDay(previous.time, row.time)
				: !hasOlderMessages(messages);
			return startsDay
				? [{ type: "day", key: `day:${row.key}`, time: row.time }, groupedRow]
				: [groupedRow];
		},
	);
}
