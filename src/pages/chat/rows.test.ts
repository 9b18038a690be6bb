import type { Message } from "~/api/message";
import type { OutboxEntry } from "~/realtime/outbox";
import { buildRows } from "./rows";

function createMessage(
	sequence: number,
	fields: Partial<Message> = {},
): Message {
	return {
		id: `message-${sequence}`,
		clientId: `client-${sequence}`,
		conversationId: "conversation",
		senderId: "me",
		sequence,
		text: "Hello",
		sentAt: "2027-01-07T12:00:00",
		state: "sent",
		...fields,
	};
}

function getRows(
	messages: Message[],
	{
		deliveredSequence = 0,
		readSequence = 0,
		entries = [] as OutboxEntry[],
	} = {},
) {
	const receipts = { deliveredSequence, readSequence };
	return buildRows({ userId: "me", messages, entries, receipts });
}

const getTypes = (...parameters: Parameters<typeof getRows>) =>
	getRows(...parameters).map((row) => row.type);

it("starts each day with a separator", () => {
	const nextDay = createMessage(3, { sentAt: "2027-01-08T00:01:00" });

	expect(getTypes([createMessage(1), createMessage(2), nextDay])).toEqual([
		"day",
		"message",
		"message",
		"day",
		"message",
	]);
});

it("puts no separator above a history that has older messages", () => {
	expect(getTypes([createMessage(51)])).toEqual(["message"]);
});

it("derives each state from the receipts", () => {
	const messages = [createMessage(1), createMessage(2), createMessage(3)];

	const [, ...rows] = getRows(messages, {
		readSequence: 1,
		deliveredSequence: 2,
	});

	expect(rows).toMatchObject([
		{ state: "read" },
		{ state: "delivered" },
		{ state: "sent" },
	]);
});

it("keeps a message read when the receipts are older", () => {
	const [, row] = getRows([createMessage(1, { state: "read" })], {
		deliveredSequence: 1,
	});

	expect(row).toMatchObject({ state: "read" });
});

it("ends a group at a change of sender or after five minutes", () => {
	const [, ...rows] = getRows([
		createMessage(1),
		createMessage(2),
		createMessage(3, { senderId: "other" }),
		createMessage(4, { senderId: "other", sentAt: "2027-01-07T12:05:00" }),
	]);

	expect(rows).toMatchObject([
		{ endsGroup: false },
		{ endsGroup: true },
		{ endsGroup: true },
		{ endsGroup: true },
	]);
});

it("shows a stored message once while its acknowledgement is missing", () => {
	const { clientId, conversationId, text, sentAt } = createMessage(1);
	const entries = [
		{ clientId, conversationId, text, createdAt: sentAt, errorCode: null },
	];

	expect(getTypes([createMessage(1)], { entries })).toEqual(["day", "message"]);
});
