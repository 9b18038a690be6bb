import { randomUUID } from "node:crypto";
import { createChat, readMessages, sendMessages } from "~test/factories/chat";
import { createInfluencer, createOwner } from "~test/factories/user";
import { queryDatabase } from "~test/server/environment";
import { failRoute, hangRoute } from "../harness/routes";
import {
	captureNarrowScreen,
	captureScreen,
	LONG_NAME,
} from "../harness/screenshots";
import { expect, test } from "../harness/test";

const CHATS = [
	{
		fullName: "Northlight Records",
		age: "9 days",
		texts: ["Payment is on its way. Thank you!"],
	},
	{
		fullName: "Lúa Ferreiro",
		age: "1 day",
		texts: ["The chorus starts at 0:48", "Can't wait to see it"],
	},
	{
		fullName: "Tunde Okoro",
		age: "2 hours",
		texts: ["Could you tag the official sound?"],
	},
	{
		fullName: "Mara Voss",
		age: "4 minutes",
		texts: [
			"Loved your last transition video!",
			"Could you start on the second chorus? It lands harder.",
		],
	},
];

async function backdateChat({ id }: { id: string }, age: string) {
	await queryDatabase(
		"update messages set sent_at = sent_at - $2::interval where conversation_id = $1",
		[id, age],
	);
	await queryDatabase(
		"update conversation_members set last_message_at = last_message_at - $2::interval where conversation_id = $1",
		[id, age],
	);
}

test("Messages", async ({ openApp }) => {
	const influencer = await createInfluencer();
	for (const [index, { fullName, age, texts }] of CHATS.entries()) {
		const owner = await createOwner({ fullName });
		const { conversation } = await createChat({
			owner,
			influencer,
			ownerTexts: texts,
		});
		if (index < 2) {
			await readMessages(influencer, conversation, texts.length);
			await sendMessages(influencer, conversation, [
				index ? "Posting on Friday" : "A pleasure",
			]);
		}
		await backdateChat(conversation, age);
	}
	const page = await openApp({ user: influencer, location: "/messages" });
	await expect(page.getByText("Mara Voss")).toBeVisible();
	await captureScreen(page, "messages");

	await page.getByRole("searchbox").fill("chorus");
	await expect(page.getByText("The chorus starts at 0:48")).toBeVisible();
	await captureScreen(page, "messages--search");
	await page.getByRole("searchbox").fill("zebra");
	await expect(page.getByText("No results")).toBeVisible();
	await captureScreen(page, "messages--no-results");

	await page.getByRole("button", { name: "Clear search" }).click();
	await createChat({
		influencer,
		owner: await createOwner({ fullName: LONG_NAME }),
		ownerTexts: [LONG_NAME.repeat(3)],
	});
	await expect(page.getByText(LONG_NAME, { exact: true })).toBeVisible();
	await captureNarrowScreen(page, "messages");
	await page.context().setOffline(true);
	await captureScreen(page, "messages--offline");
});

test("Messages without data", async ({ openApp }) => {
	const page = await openApp({
		user: await createInfluencer(),
		location: "/profile",
	});
	await hangRoute(page, "/conversations");
	await page.goto("/messages");
	await expect(page.getByRole("progressbar")).toBeVisible();
	await captureScreen(page, "messages--loading");

	await failRoute(page, "/conversations");
	await page.reload();
	await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
	await captureScreen(page, "messages--error");

	await page.unrouteAll({ behavior: "ignoreErrors" });
	await page.getByRole("button", { name: "Retry" }).click();
	await expect(page.getByText("No messages yet")).toBeVisible();
	await captureScreen(page, "messages--empty");
});

test("Chat", async ({ openApp }) => {
	const { owner, influencer, conversation, location } = await createChat({
		ownerTexts: [
			"Thanks for the offer! Here is the official sound: https://www.tiktok.com/music/low-tide-7301",
		],
	});
	await sendMessages(influencer, conversation, ["Got it, thank you"]);
	await backdateChat(conversation, "1 day 40 minutes");
	await sendMessages(owner, conversation, [
		"Loved your last transition video!",
		"Could you start on the second chorus? It lands harder.",
	]);
	await backdateChat(conversation, "8 minutes");
	await sendMessages(influencer, conversation, [
		"Yes, 1:12 works really well with the outfit change.",
		"Filming this afternoon.",
	]);
	await readMessages(owner, conversation, 6);
	await backdateChat(conversation, "1 minute");
	await sendMessages(owner, conversation, ["Perfect, thank you"]);
	const page = await openApp({ user: influencer, location });
	await expect(page.getByText("Perfect, thank you")).toBeInViewport();
	await captureScreen(page, "chat");

	const input = page.getByRole("textbox", { name: "Message" });
	await input.fill("La ".repeat(670));
	await captureScreen(page, "chat--too-long");

	await page.context().setOffline(true);
	await input.fill("I'll send the link tonight.");
	await page.getByRole("button", { name: "Send" }).click();
	await expect(page.getByText("Queued", { exact: true })).toBeInViewport();
	await captureScreen(page, "chat--offline");

	await owner.api.put("/users/{id}/block", { path: { id: influencer.id } });
	await page.context().setOffline(false);
	await expect(page.getByText("Not sent.")).toBeInViewport();
	await captureScreen(page, "chat--refused");
});

test("Chat without messages", async ({ openApp }) => {
	const { owner, influencer, conversation, location } = await createChat({
		owner: await createOwner({ fullName: LONG_NAME }),
	});
	const page = await openApp({
		user: influencer,
		location: `/chat/${randomUUID()}`,
	});
	await expect(page.getByText("This is no longer here")).toBeVisible();
	await captureScreen(page, "chat--gone");

	const pathname = `/conversations/${conversation.id}/messages`;
	await hangRoute(page, pathname);
	await page.goto(location);
	await expect(page.getByRole("textbox")).toBeVisible();
	await captureScreen(page, "chat--loading");

	await failRoute(page, pathname);
	await page.reload();
	await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
	await captureScreen(page, "chat--error");

	await page.unrouteAll({ behavior: "ignoreErrors" });
	await page.getByRole("button", { name: "Retry" }).click();
	await expect(page.getByText("Say hello")).toBeVisible();
	await captureScreen(page, "chat--empty");

	await sendMessages(owner, conversation, [
		`https://example.com/${"a".repeat(90)}`,
		"مرحبا 你好 🎵",
	]);
	await expect(page.getByText("你好")).toBeVisible();
	await captureNarrowScreen(page, "chat");
});
