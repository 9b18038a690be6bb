import { createChat, createMessages } from "../../test/factories/chat.factory";
import { TEST_PASSWORD } from "../../test/factories/user.factory";
import { setupApp } from "../../test/setup-app";

it("deletes both sides of a deleted account's conversations, and no other", async () => {
	const app = await setupApp();
	onTestFinished(() => app.close());
	const chat = await createChat(app);
	const otherChat = await createChat(app, { owner: chat.owner });
	await createMessages(app, chat, "influencer", ["My number is +14155550123"]);
	await createMessages(app, chat, "owner", ["Thanks, Ivan"]);
	await createMessages(app, otherChat, "owner", ["Kept"]);

	await app
		.request(chat.influencer)
		.post("/users/me/deletion")
		.send({ password: TEST_PASSWORD })
		.expect(204);

	expect(await app.query("select text from messages")).toEqual([
		{ text: "Kept" },
	]);
});
