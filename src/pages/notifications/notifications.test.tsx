import { screen, waitFor } from "@testing-library/react-native";
import { acceptOffer, createDeal, createOffer } from "~test/factories/request";
import { createInfluencer, createOwner } from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

const location = "/notifications";

async function openWithOffer() {
	const deal = await createDeal({ amountCents: 8000 });
	const app = await renderApp({ user: deal.owner, location });
	const row = await findButton(/Jules Park made an offer/);
	return { ...deal, ...app, row };
}

it("shows skeletons while the list loads", async () => {
	await renderApp({
		user: await createOwner(),
		location,
		beforeRender: ({ network }) => network.hangRoute("GET /notifications"),
	});

	expect(
		await screen.findByRole("progressbar", { name: "Loading" }),
	).toBeOnTheScreen();
});

it("says what will appear while there is nothing", async () => {
	await renderApp({ user: await createOwner(), location });

	expect(await screen.findByText("Nothing new")).toBeOnTheScreen();
});

it("offers Retry when the list fails to load", async () => {
	await renderApp({
		user: await createOwner(),
		location,
		beforeRender: ({ network }) => network.failRoute("GET /notifications"),
	});

	expect(await findButton("Retry")).toBeEnabled();
});

it("names the person, the song and the amount of an unread event", async () => {
	const { row } = await openWithOffer();

	expect(row).toHaveAccessibleName(
		/^Unread, Jules Park made an offer, \$80\.00 · Low Tide/,
	);
});

it("words an event for the reader's role", async () => {
	const { owner } = await createDeal({ status: "payment_failed" });

	await renderApp({ user: owner, location });

	expect(
		await screen.findByText("Your payment to Jules Park failed"),
	).toBeOnTheScreen();
});

it("adds an event and raises the tab badge live", async () => {
	const { song } = await openWithOffer();

	await createOffer(await createInfluencer({ fullName: "Ana Reyes" }), song);

	expect(await screen.findByText("Ana Reyes made an offer")).toBeOnTheScreen();
	expect(
		await screen.findByRole("tab", { name: "Notifications, 2 unread" }),
	).toBeOnTheScreen();
});

it("opens the record of a tapped event and marks it read", async () => {
	const { actor, row, owner } = await openWithOffer();

	await actor.press(row);

	expect(await findButton(/^Accept ·/)).toBeOnTheScreen();
	await waitFor(async () =>
		expect(await owner.api.get("/badges")).toMatchObject({
			unreadNotificationCount: 0,
		}),
	);
});

it("marks every event read", async () => {
	await openWithOffer();

	await pressButtons("Mark all read");

	expect(
		await screen.findByRole("tab", { name: "Notifications" }),
	).toBeOnTheScreen();
	expect(await findButton(/^Jules Park made an offer/)).toBeOnTheScreen();
});

it("disables Mark all read while offline", async () => {
	const { network } = await openWithOffer();
	const button = await findButton("Mark all read");

	network.goOffline();

	await waitFor(() => expect(button).toBeDisabled());
});

it("hides the alerts notice once permission is granted", async () => {
	await renderApp({ user: await createOwner(), location });

	await pressButtons("Turn on alerts");

	await waitFor(() =>
		expect(screen.queryByText("Alerts are off")).not.toBeOnTheScreen(),
	);
});

it("lists events and offers Settings when permission is denied", async () => {
	const { owner, influencer, request } = await createDeal();
	await acceptOffer(owner, request);
	const { device } = await renderApp({
		user: influencer,
		location: "/inbox",
		beforeRender: ({ device }) => {
			device.notifications.permission = "denied";
		},
	});

	await pressButtons("Open Settings");

	expect(device.openSettings).toHaveBeenCalled();
	expect(
		await screen.findByText("Mara Voss accepted your offer"),
	).toBeOnTheScreen();
});

it("leads an influencer with no event to Browse", async () => {
	await renderApp({ user: await createInfluencer(), location: "/inbox" });

	await pressButtons("Browse Songs");

	expect(await screen.findByRole("tab", { name: "Browse" })).toBeSelected();
});
