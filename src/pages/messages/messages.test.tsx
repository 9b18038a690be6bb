import { screen } from "@testing-library/react-native";
import { createChat, sendMessages } from "~test/factories/chat";
import { createInfluencer, createOwner } from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

const location = "/messages";

async function openMessages(ownerTexts: string[]) {
	const chat = await createChat({ ownerTexts });
	const app = await renderApp({ user: chat.influencer, location });
	await screen.findByText("Mara Voss");
	return { ...chat, ...app };
}

it("shows skeletons while the list loads", async () => {
	await renderApp({
		user: await createOwner(),
		location,
		beforeRender: ({ network }) => network.hangRoute("GET /conversations"),
	});

	expect(
		await screen.findByRole("progressbar", { name: "Loading" }),
	).toBeOnTheScreen();
});

it("leads an influencer with no conversation to Browse", async () => {
	await renderApp({
		user: await createInfluencer(),
		location,
	});

	await pressButtons("Browse Songs");

	expect(await screen.findByRole("tab", { name: "Browse" })).toBeSelected();
});

it("offers Retry and stays signed in while the server is unreachable", async () => {
	await renderApp({
		user: await createOwner(),
		location,
		beforeRender: ({ network }) => network.stopReachingServer(),
	});

	expect(await screen.findByText(/can't reach Cuebird/)).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
});

it("updates the last message, the unread count and the tab badge live", async () => {
	const { owner, conversation } = await openMessages(["Hello"]);

	await sendMessages(owner, conversation, ["Any news?"]);

	expect(
		await findButton(/^Mara Voss, 2 unread, Any news\?/),
	).toBeOnTheScreen();
	expect(
		await screen.findByRole("tab", { name: "Messages, 2 unread" }),
	).toBeOnTheScreen();
});

it("adds a new conversation live", async () => {
	const { influencer } = await openMessages(["Hello"]);
	const owner = await createOwner({ fullName: "Tunde Okoro" });

	await createChat({ owner, influencer, ownerTexts: ["Hi"] });

	expect(await screen.findByText("Tunde Okoro")).toBeOnTheScreen();
});

it("clears the unread count once the chat has been opened", async () => {
	const { actor } = await openMessages(["Hello"]);

	await actor.press(
		screen.getByRole("button", { name: /^Mara Voss, 1 unread/ }),
	);
	await screen.findByLabelText("Mara Voss: Hello");
	await actor.press(screen.getByRole("button", { name: "Back" }));

	expect(await findButton(/^Mara Voss, Hello/)).toBeOnTheScreen();
	expect(
		await screen.findByRole("tab", { name: "Messages" }),
	).toBeOnTheScreen();
});

it("shows the line that matches a search, ignoring case and accents", async () => {
	const { actor } = await openMessages(["Ask Lúa first", "Thanks"]);

	await actor.paste(screen.getByRole("searchbox"), "LUA");

	expect(await screen.findByText("Ask Lúa first")).toBeOnTheScreen();
});

it("offers to clear a search with no results", async () => {
	const { actor } = await openMessages(["Hello"]);
	await actor.paste(screen.getByRole("searchbox"), "zebra");

	await pressButtons("Clear search");

	expect(await screen.findByText("Mara Voss")).toBeOnTheScreen();
});

it("shows the cached list under the Offline banner on an offline start", async () => {
	const { network, restartApp } = await openMessages(["Hello"]);
	network.goOffline();

	restartApp(location);

	expect(await screen.findByText("Mara Voss")).toBeOnTheScreen();
	expect(screen.getByText("Offline.")).toBeOnTheScreen();
});

it("clears the unread count of a search result that has been opened", async () => {
	const { actor, network } = await openMessages(["Ask Lúa first", "Thanks"]);
	await network.waitForSocket();
	await actor.paste(screen.getByRole("searchbox"), "lua");

	await pressButtons(/^Mara Voss, 2 unread, Ask Lúa/);
	await screen.findByLabelText("Mara Voss: Thanks");
	await pressButtons("Back");

	expect(await findButton(/^Mara Voss, Ask Lúa/)).toBeOnTheScreen();
});
