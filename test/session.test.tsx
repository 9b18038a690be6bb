import { screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { signIn, signOut } from "~/api/auth";
import { getSession } from "~/state/session";
import { getAccountStorage } from "~/utils/storage";
import { suspendUser } from "~test/factories/request-situation";
import { findButton } from "~test/flows/controls";
import { createChat, getMessageTexts } from "./factories/chat";
import { createOwner, TEST_PASSWORD, type TestUser } from "./factories/user";
import { renderApp } from "./render-app";
import { queryDatabase } from "./server/environment";

async function signInAs({ email }: TestUser) {
	await signIn({ email, password: TEST_PASSWORD });
	await screen.findByRole("tab", { name: /^Messages/ });
}

const waitForSignOut = () => findButton(/sign in/i);

async function queueMessage(text: string) {
	const chat = await createChat({ ownerTexts: ["Hello"] });
	const app = await renderApp({
		user: chat.influencer,
		location: chat.location,
	});
	await screen.findByText("Hello");
	app.network.goOffline();
	await app.actor.paste(screen.getByLabelText("Message"), text);
	await app.actor.press(screen.getByRole("button", { name: "Send" }));
	return { ...chat, ...app };
}

it("keeps the session across a restart", async () => {
	const { restartApp } = await renderApp();
	await signInAs(await createOwner());

	restartApp();

	expect(await screen.findByRole("tab", { name: "My Songs" })).toBeSelected();
});

it("refreshes an expired access token for both HTTP and the socket", async () => {
	const owner = await createOwner();

	const { network } = await renderApp({
		user: { ...owner, accessToken: "expired" },
		location: "/messages",
	});

	expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
	await network.waitForSocket();
	expect(network.countRequests("POST /auth/refresh")).toBe(1);
});

it("ends the session as soon as the user is suspended", async () => {
	const owner = await createOwner();
	const { network } = await renderApp({ user: owner, location: "/messages" });
	await network.waitForSocket();

	await suspendUser(owner);

	await waitFor(() => expect(getSession()).toBeNull());
});

it("stores nothing of the account after sign-out", async () => {
	const { influencer, device } = await queueMessage("Unsent");

	signOut();

	await waitForSignOut();
	expect(getAccountStorage(influencer.id).getAllKeys()).toEqual([]);
	expect(device.tokenStorage.read()).toBeNull();
});

it("shows the next account none of the previous one's data", async () => {
	const { influencer } = await createChat({ ownerTexts: ["Private"] });
	const { network } = await renderApp({
		user: influencer,
		location: "/messages",
	});
	await screen.findByText("Private");
	signOut();
	await waitForSignOut();
	network.hangRoute("GET /conversations");

	await signInAs(await createOwner());
	router.navigate("/messages");

	await screen.findByRole("searchbox");
	expect(screen.queryByText("Private")).toBeNull();
});

it("keeps the outbox through a forced sign-out, for its own account alone", async () => {
	const { owner, influencer, conversation, network } =
		await queueMessage("Unsent");
	await queryDatabase("delete from sessions where user_id = $1", [
		influencer.id,
	]);
	network.goOnline();
	await waitForSignOut();

	await signInAs(owner);
	await network.waitForSocket();
	signOut();
	await waitForSignOut();
	expect(await getMessageTexts(owner, conversation)).toEqual(["Hello"]);

	await signInAs(influencer);
	await waitFor(async () =>
		expect(await getMessageTexts(owner, conversation)).toEqual([
			"Hello",
			"Unsent",
		]),
	);
});
