import { act, screen } from "@testing-library/react-native";
import { createDeal, createOffer } from "~test/factories/request";
import { createSong } from "~test/factories/song";
import {
	createInfluencer,
	createOwner,
	type TestUser,
} from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

/** Opens the song from its row in My Songs. */
async function openSong(owner: TestUser, { title }: { title: string }) {
	const app = await renderApp({ user: owner });
	await pressButtons(new RegExp(title));
	await screen.findByRole("heading", { name: title });
	return app;
}

async function openNewSong() {
	const owner = await createOwner();
	return openSong(owner, await createSong(owner));
}

it("paints from the list before the song's own request is answered", async () => {
	const owner = await createOwner();
	const song = await createSong(owner, {
		title: "Low Tide",
		budgetCents: 50_000,
	});
	const { network } = await renderApp({ user: owner });
	network.hangRoute(`GET /songs/${song.id}`);

	await pressButtons(/Low Tide/);

	expect(screen.getByText("$500.00 remaining")).toBeOnTheScreen();
});

it("requests the offers without waiting for the song", async () => {
	const { owner, song } = await createDeal({ status: "offered" });

	await renderApp({
		user: owner,
		location: `/songs/${song.id}`,
		beforeRender: ({ network }) => network.hangRoute("GET /songs/:id"),
	});

	expect(await findButton(/Jules Park/)).toBeOnTheScreen();
});

it("shows the total, paid and committed amounts", async () => {
	const { owner, song } = await createDeal({
		status: "paid",
		budgetCents: 50_000,
		amountCents: 16_000,
	});
	await createDeal({ status: "accepted", owner, song, amountCents: 8000 });

	await openSong(owner, song);

	expect(screen.getByText("$260.00 remaining")).toBeOnTheScreen();
	expect(screen.getByText("Total $500.00")).toBeOnTheScreen();
	expect(screen.getByText("Paid $160.00")).toBeOnTheScreen();
	expect(screen.getByText("Committed $80.00")).toBeOnTheScreen();
});

it("says that another owner's song is not here", async () => {
	const song = await createSong(await createOwner());

	await renderApp({ user: await createOwner(), location: `/songs/${song.id}` });

	expect(
		await screen.findByRole("heading", { name: "This is no longer here" }),
	).toBeOnTheScreen();
});

describe("the offers", () => {
	it("say when there are none", async () => {
		await openNewSong();

		expect(
			await screen.findByRole("heading", { name: "No new offers" }),
		).toBeOnTheScreen();
	});

	it("sort by amount", async () => {
		const { owner, song } = await createDeal({
			status: "offered",
			amountCents: 4500,
		});
		const influencer = await createInfluencer({ fullName: "Tess Adeyemi" });
		await createOffer(influencer, song, { amountCents: 12_000 });
		const app = await openSong(owner, song);

		await pressButtons(/^Sort/);
		await app.actor.press(
			await screen.findByRole("radio", { name: /amount/i }),
		);

		const rows = await screen.findAllByRole("button", { name: /Offered/ });
		expect(rows[0]).toHaveTextContent(/\$45\.00/);
		expect(rows[1]).toHaveTextContent(/\$120\.00/);
	});

	it("open on the deals in progress when no offer is new", async () => {
		const { owner, song } = await createDeal({ status: "proof_submitted" });

		await openSong(owner, song);

		expect(screen.getByRole("radio", { name: "Under way" })).toBeChecked();
		expect(await findButton(/Jules Park/)).toBeOnTheScreen();
	});

	it("list a rejected offer as closed", async () => {
		const { owner, song } = await createDeal({ status: "rejected" });
		const { actor } = await openSong(owner, song);

		await actor.press(screen.getByRole("radio", { name: "Ended" }));

		expect(await findButton(/Jules Park/)).toHaveTextContent(/Rejected/);
	});

	it("load every page", async () => {
		const owner = await createOwner();
		const song = await createSong(owner);
		const influencer = await createInfluencer();
		for (let index = 0; index < 21; index++) {
			const amountCents = 100 + index;
			await createDeal({
				status: "withdrawn",
				owner,
				influencer,
				song,
				amountCents,
			});
		}
		const { actor } = await openSong(owner, song);

		await actor.press(screen.getByRole("radio", { name: "Ended" }));

		expect(await screen.findByText("$1.00")).toBeOnTheScreen();
	});

	it("link to the posts that were paid for", async () => {
		const { owner, song } = await createDeal({ status: "paid" });
		await createOffer(await createInfluencer(), song);
		const { actor } = await openSong(owner, song);

		await actor.press(screen.getByRole("radio", { name: "Paid posts" }));

		expect(
			await screen.findByRole("link", { name: /Instagram/ }),
		).toBeOnTheScreen();
	});
});

describe("the menu", () => {
	it("deactivates the song", async () => {
		await openNewSong();

		await pressButtons("More options");
		await pressButtons("Deactivate");

		expect(await screen.findByText(/hidden from Browse/)).toBeOnTheScreen();
	});

	it("deletes the song after a confirmation", async () => {
		const { owner, song } = await createDeal({ status: "offered" });
		await openSong(owner, song);

		await pressButtons("More options");
		await pressButtons("Delete song");
		await screen.findByText(/Its waiting offer will be rejected/);
		await pressButtons("Delete song");

		expect(
			await screen.findByRole("heading", { name: "Upload your first song" }),
		).toBeOnTheScreen();
	});

	it("says why a song with an open deal cannot be edited or deleted", async () => {
		const { owner, song } = await createDeal({ status: "accepted" });
		await openSong(owner, song);

		await pressButtons("More options");

		expect(await findButton("Add budget")).toBeEnabled();
		for (const name of ["Edit song", "Delete song"]) {
			const item = await findButton(name);
			expect(item).toBeDisabled();
			expect(item).toHaveTextContent(/Not while a deal is under way/);
		}
	});

	it("is disabled offline", async () => {
		const app = await openNewSong();
		act(() => app.network.goOffline());

		await pressButtons("More options");

		expect(await findButton("Deactivate")).toBeDisabled();
	});

	it("reports a refused change", async () => {
		const app = await openNewSong();
		app.network.failRoute("PATCH /songs/:id");

		await pressButtons("More options");
		await pressButtons("Deactivate");

		expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
	});
});
