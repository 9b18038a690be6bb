import { createChat, getStoredTexts } from "../factories/chat.factory";
import { setupApp, type TestApp } from "../setup-app";
import { TestSocket } from "../test-socket";
import { resolveSchema } from "./openapi-document";
import { createValidValue, listInvalidValues } from "./schema-values";

const { properties: EVENT_SCHEMAS = {} } = resolveSchema({
	$ref: "#/components/schemas/ClientEvents",
});

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

it.each(["message.send", "message.read"])(
	"survives each invalid %s, and stores nothing",
	async (event) => {
		const chat = await createChat(app);
		const socket = await TestSocket.connect(app, chat.owner);
		const schema = EVENT_SCHEMAS[event];
		const { conversationId } = chat;
		const valid = { ...Object(createValidValue(schema)), conversationId };
		const nestedArray = "[".repeat(10_000) + "]".repeat(10_000);
		const payloads = [
			...listInvalidValues(schema, valid).map((data) => JSON.stringify(data)),
			`{"conversationId":${nestedArray}}`,
			"{",
		];

		for (const payload of payloads) {
			socket.webSocket.send(`{"event":"${event}","data":${payload}}`);
			// A server error closes the socket, which then answers no ping.
			await socket.flush();
		}

		expect(await getStoredTexts(app, chat)).toEqual([]);
	},
);
