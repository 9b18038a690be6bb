import { randomUUID } from "node:crypto";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { openBrowserAsync } from "expo-web-browser";
import { createChat, sendMessages } from "~test/factories/chat";
import { createInfluencer } from "~test/factories/user";
import { findButton } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

const MESSAGES_ROUTE = "GET /conversations/:id/messages";

const createTexts = (count: number) =>
	Array.from({ length: count }, (_, index) => `Line ${index + 1}`);

async function openChat(ownerTexts: string[]) {
	const chat = await createChat({ ownerTexts });
	const app = await renderApp({
		user: chat.influencer,
		location: chat.location,
	});
	await screen.findByText(ownerTexts.at(-1) ?? "Say hello");
	return { ...chat, ...app };
}

it("shows the participant's name while the messages load", async () => {
	const { influencer, location } = await createChat();

	await renderApp({
		user: influencer,
		location,
		beforeRender: ({ network }) => network.hangRoute(MESSAGES_ROUTE),
	});

	expect(
		await screen.findByRole("heading", { name: "Mara Voss" }),
	).toBeOnTheScreen();
	expect(
		screen.getByRole("progressbar", { name: "Loading" }),
	).toBeOnTheScreen();
});

it("loads the messages on Retry after a failure", async () => {
	const { influencer, location } = await createChat({ ownerTexts: ["Hello"] });
	const { actor, network } = await renderApp({
		user: influencer,
		location,
		beforeRender: ({ network }) => network.failRoute(MESSAGES_ROUTE),
	});
	const retryButton = await findButton("Retry");
	network.restoreRoute(MESSAGES_ROUTE);

	await actor.press(retryButton);

	expect(await screen.findByText("Hello")).toBeOnTheScreen();
});

it("says that an unknown conversation is gone", async () => {
	await renderApp({
		user: await createInfluencer(),
		location: `/chat/${randomUUID()}`,
	});

	expect(await screen.findByText("This is no longer here")).toBeOnTheScreen();
});

it("shows a message as it arrives", async () => {
	const { owner, conversation } = await openChat(["Hello"]);

	await sendMessages(owner, conversation, ["Still there?"]);

	expect(await screen.findByText("Still there?")).toBeOnTheScreen();
});

it("reports the visible messages as read", async () => {
	const { owner, conversation } = await openChat(["one", "two"]);

	await waitFor(async () =>
		expect(
			await owner.api.get("/conversations/{id}", {
				path: { id: conversation.id },
			}),
		).toMatchObject({ readSequence: 2 }),
	);
});

it("catches up on the messages that it missed while offline", async () => {
	const { owner, conversation, network } = await openChat(["Line 0"]);
	network.goOffline();
	await sendMessages(owner, conversation, createTexts(2));

	network.goOnline();

	await screen.findByText("Line 2");
	expect(screen.getAllByText(/^Line \d$/)).toHaveLength(3);
});

it("shows the cached messages on an offline start", async () => {
	const { network, restartApp, location } = await openChat(["Hello"]);
	network.goOffline();

	restartApp(location);

	expect(await screen.findByText("Hello")).toBeOnTheScreen();
	expect(
		screen.getByText(/Messages send when you reconnect/),
	).toBeOnTheScreen();
});

it("offers to load the earlier messages again after a failure", async () => {
	const { actor, network } = await openChat(createTexts(52));
	await network.waitForSocket();
	network.failRoute(MESSAGES_ROUTE);
	fireEvent(screen.getByText("Line 52"), "startReached");
	const button = await findButton("Load earlier messages");
	network.restoreRoute(MESSAGES_ROUTE);

	await actor.press(button);

	await waitFor(() => expect(button).not.toBeOnTheScreen());
});

it("opens an https link in the browser", async () => {
	const { actor } = await openChat(["Watch https://youtu.be/abc."]);

	await actor.press(screen.getByRole("link", { name: "https://youtu.be/abc" }));

	expect(openBrowserAsync).toHaveBeenCalledWith("https://youtu.be/abc");
});

it("copies a message on long press", async () => {
	const { actor } = await openChat(["Start at 1:12"]);

	await actor.longPress(screen.getByText("Start at 1:12"));

	expect(await getStringAsync()).toBe("Start at 1:12");
});
