import { act, screen } from "@testing-library/react-native";
import { createDeal, createOffer } from "~test/factories/request";
import { createSong } from "~test/factories/song";
import { createInfluencer, createOwner } from "~test/factories/user";
import { findButton } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

const findRow = (title: string) => findButton(new RegExp(title));

it("shows skeletons while the songs load", async () => {
	await renderApp({
		user: await createOwner(),
		beforeRender: ({ network }) => network.hangRoute("GET /songs/mine"),
	});

	expect(
		await screen.findByRole("progressbar", { name: "Loading" }),
	).toBeOnTheScreen();
});

it("shows each song's remaining budget and open offers", async () => {
	const { owner, song } = await createDeal({
		status: "accepted",
		budgetCents: 50_000,
		amountCents: 8000,
	});
	await createOffer(await createInfluencer(), song);

	await renderApp({ user: owner });

	const row = await findRow(song.title);
	expect(row).toHaveTextContent(/\$420\.00 left of \$500\.00/);
	expect(row).toHaveTextContent(/1 offer/);
});

it("marks an inactive song", async () => {
	const owner = await createOwner();
	await createSong(owner, { title: "Blue Hour", active: false });

	await renderApp({ user: owner });

	expect(await findRow("Blue Hour")).toHaveTextContent(/Inactive/);
});

it("counts what waits for the owner", async () => {
	const { owner } = await createDeal({ status: "offered" });

	await renderApp({ user: owner });

	expect(await findButton(/1 waiting for you/)).toBeOnTheScreen();
});

it("shows the payment banner until setup is done", async () => {
	await renderApp({ user: await createOwner({ paymentOutcome: "none" }) });

	expect(await findButton(/Finish payment setup/)).toBeOnTheScreen();
});

it("loads the songs on Retry after a failure", async () => {
	const owner = await createOwner();
	await createSong(owner, { title: "Low Tide" });
	const { actor, network } = await renderApp({
		user: owner,
		beforeRender: ({ network }) => network.stopReachingServer(),
	});
	const retryButton = await findButton("Retry");

	network.goOnline();
	await actor.press(retryButton);

	expect(await findRow("Low Tide")).toBeOnTheScreen();
});

it("keeps the songs and disables Add while offline", async () => {
	const owner = await createOwner();
	await createSong(owner, { title: "Low Tide" });
	const { network } = await renderApp({ user: owner });
	await findRow("Low Tide");

	act(() => network.goOffline());

	expect(await screen.findByText("Offline.")).toBeOnTheScreen();
	expect(await findRow("Low Tide")).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Add" })).toBeDisabled();
});
