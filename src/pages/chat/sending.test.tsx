import { screen, waitFor } from "@testing-library/react-native";
import {
	createChat,
	getMessageTexts,
	readMessages,
} from "~test/factories/chat";
import { renderApp } from "~test/render-app";
import * as links from "./links";

async function openChat(ownerTexts: string[] = []) {
	const chat = await createChat({ ownerTexts });
	const app = await renderApp({
		user: chat.influencer,
		location: chat.location,
	});
	await screen.findByText(ownerTexts.at(-1) ?? "Say hello");
	const typeText = (text: string) =>
		app.actor.paste(screen.getByLabelText("Message"), text);
	async function sendText(text: string) {
		await typeText(text);
		await app.actor.press(screen.getByRole("button", { name: "Send" }));
	}
	return { ...chat, ...app, typeText, sendText };
}

it("moves a message from Sent to Delivered to Read", async () => {
	const { owner, conversation, sendText } = await openChat();

	await sendText("Filming today");
	expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
	await getMessageTexts(owner, conversation);
	expect(await screen.findByText(/· Delivered$/)).toBeOnTheScreen();
	await readMessages(owner, conversation, 1);
	expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
});

it("disables Send for a blank message", async () => {
	const { typeText } = await openChat();

	await typeText(" \n ");

	expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("keeps a message of 2,001 characters and says that it is too long", async () => {
	const { typeText } = await openChat();

	await typeText("🎵".repeat(2001));

	expect(screen.getByText("1 character too long")).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
	expect(screen.getByLabelText("Message")).toHaveDisplayValue(
		"🎵".repeat(2001),
	);
});

it("renders no message row while the user types", async () => {
	const { actor } = await openChat(["Hello"]);
	// Every render of a bubble splits its text.
	const splitLinks = jest.spyOn(links, "splitLinks");

	await actor.type(screen.getByLabelText("Message"), "On it");
	expect(splitLinks).not.toHaveBeenCalled();

	await actor.press(screen.getByRole("button", { name: "Send" }));
	expect(splitLinks).toHaveBeenCalledWith("On it");
});

it("keeps a draft across a restart", async () => {
	const { typeText, restartApp, location } = await openChat();
	await typeText("Half a thought");

	restartApp(location);

	expect(await screen.findByDisplayValue("Half a thought")).toBeOnTheScreen();
});

it("sends the queued messages in order after an offline restart", async () => {
	const { owner, conversation, location, network, restartApp, sendText } =
		await openChat();
	network.goOffline();
	await sendText("one");
	await sendText("two");
	restartApp(location);
	await screen.findByText("Queued");

	network.goOnline();

	await waitFor(async () =>
		expect(await getMessageTexts(owner, conversation)).toEqual(["one", "two"]),
	);
});

it("queues a message while the server is unreachable", async () => {
	const { network, sendText } = await openChat(["Hi"]);
	network.stopReachingServer();

	await sendText("Hello");

	expect(await screen.findByText("Queued")).toBeOnTheScreen();
});

describe("after the other user blocks the sender", () => {
	async function sendRefusedText(text: string) {
		const chat = await openChat();
		chat.network.goOffline();
		await chat.sendText(text);
		await chat.owner.api.put("/users/{id}/block", {
			path: { id: chat.influencer.id },
		});
		chat.network.goOnline();
		await screen.findByText("Not sent. Messages between you are blocked.");
		return chat;
	}

	it("keeps the text of the refused message", async () => {
		await sendRefusedText("Are you there?");

		expect(screen.getByText("Are you there?")).toBeOnTheScreen();
	});

	it("deletes the refused message on request", async () => {
		const { actor } = await sendRefusedText("Are you there?");

		await actor.press(screen.getByRole("button", { name: "Delete" }));

		expect(screen.queryByText("Are you there?")).toBeNull();
	});

	it("replaces the composer with the reason", async () => {
		await sendRefusedText("Are you there?");

		expect(
			await screen.findByText(
				"Messages between you and Mara Voss are blocked.",
			),
		).toBeOnTheScreen();
		expect(screen.queryByLabelText("Message")).toBeNull();
	});
});
