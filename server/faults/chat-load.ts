import {
	type PlannedMessage,
	UnreliableChatClient,
} from "../test/unreliable-chat-client";
import type { ApiUser } from "./api-user";
import { publishSong } from "./deal-steps";

const MESSAGES_PER_ROUND = 10;

/** An influencer writes to an owner, and both reconnect after every fault. */
export class ChatLoad {
	readonly sentTexts: string[] = [];
	private readonly outbox: PlannedMessage[] = [];
	private readonly sender: UnreliableChatClient;
	private readonly recipient: UnreliableChatClient;

	private constructor(owner: ApiUser, influencer: ApiUser, id: string) {
		this.sender = connectClient(influencer, id, this.outbox);
		this.recipient = connectClient(owner, id, []);
	}

	static async start(owner: ApiUser, influencer: ApiUser): Promise<ChatLoad> {
		// An influencer can write only to an owner who has an active song.
		await publishSong(owner);
		const { id } = await influencer.post<{ id: string }>("/conversations", {
			body: { participantId: owner.id },
		});
		return new ChatLoad(owner, influencer, id);
	}

	queueMessages(): void {
		for (let index = 0; index < MESSAGES_PER_ROUND; index++) {
			const text = `Message ${this.sentTexts.length}`;
			this.sentTexts.push(text);
			this.outbox.push({ text, fault: "none" });
		}
	}

	getReceivedTexts(): string[] {
		return this.recipient.messages.map(({ text }) => text);
	}

	stop(): void {
		this.sender.stop();
		this.recipient.stop();
	}
}

function connectClient(
	user: ApiUser,
	conversationId: string,
	outbox: PlannedMessage[],
) {
	return new UnreliableChatClient(outbox, {
		// A full run can outlast a token, which the user's calls then replace.
		get accessToken() {
			return user.accessToken;
		},
		conversationId,
		lastReadSequence: 0,
		pickUrl: () => user.serverUrl,
		onAck: () => undefined,
	});
}
