import { screen, waitFor } from "@testing-library/react-native";
import { createChat, sendMessages } from "~test/factories/chat";
import { createDeal, createOffer } from "~test/factories/request";
import type { TestUser } from "~test/factories/user";
import { renderApp } from "~test/render-app";

async function openWithPermission(user: TestUser, location = "/messages") {
	const app = await renderApp({
		user,
		location,
		beforeRender: ({ device }) => {
			device.notifications.permission = "granted";
		},
	});
	await app.network.waitForSocket();
	return { ...app, notifications: app.device.notifications };
}

it("shows a new offer with the path of its request", async () => {
	const { owner, influencer, song } = await createChat();
	const { notifications } = await openWithPermission(owner);

	const offer = await createOffer(influencer, song, { amountCents: 8000 });

	await waitFor(() =>
		expect(notifications.shown).toMatchObject([
			{
				title: "Jules Park made an offer",
				body: "$80.00 · Low Tide",
				path: `/requests/${offer.id}`,
			},
		]),
	);
});

it("shows a message of a chat that is not on screen", async () => {
	const { owner, influencer, conversation, location } = await createChat();
	const { notifications } = await openWithPermission(influencer);

	await sendMessages(owner, conversation, ["Hello"]);

	await waitFor(() =>
		expect(notifications.shown).toMatchObject([
			{ title: "Mara Voss", body: "Hello", path: location },
		]),
	);
});

it("does not show a message of the chat that is on screen", async () => {
	const { owner, influencer, conversation, location } = await createChat();
	const { notifications } = await openWithPermission(influencer, location);
	const show = jest.spyOn(notifications, "show");

	await sendMessages(owner, conversation, ["Hello"]);

	await screen.findByText("Hello");
	expect(show).not.toHaveBeenCalled();
});

it("opens the chat of a tapped notification", async () => {
	const { influencer, conversation, location } = await createChat({
		ownerTexts: ["Hello"],
	});
	const { notifications } = await openWithPermission(influencer);

	notifications.tap({ id: conversation.id, path: location });

	expect(await screen.findByLabelText("Mara Voss: Hello")).toBeOnTheScreen();
});

it("opens the tapped record on a cold start, above the tabs", async () => {
	const { influencer, conversation, location } = await createChat({
		ownerTexts: ["Hello"],
	});
	const { actor } = await renderApp({
		user: influencer,
		beforeRender: ({ device }) =>
			device.notifications.tap({ id: conversation.id, path: location }),
	});
	await screen.findByLabelText("Mara Voss: Hello");

	await actor.press(screen.getByRole("button", { name: "Back" }));

	expect(await screen.findByRole("tab", { name: "Dashboard" })).toBeSelected();
});

it("marks the event of a tapped notification read", async () => {
	const { owner, request } = await createDeal();
	const { items } = await owner.api.get("/notifications");
	const { notifications } = await openWithPermission(owner);

	notifications.tap({
		id: items[0]?.id ?? "",
		path: `/requests/${request.id}`,
	});

	await waitFor(async () =>
		expect(await owner.api.get("/badges")).toMatchObject({
			unreadNotificationCount: 0,
		}),
	);
});

it("asks for permission after the first message is sent, and not before", async () => {
	const { influencer, location } = await createChat();
	const { actor, device } = await renderApp({ user: influencer, location });
	await actor.paste(await screen.findByLabelText("Message"), "Hello");
	expect(device.notifications.permission).toBe("undetermined");

	await actor.press(screen.getByRole("button", { name: "Send" }));

	await waitFor(() => expect(device.notifications.permission).toBe("granted"));
});
