import { screen } from "@testing-library/react-native";
import { createAudioFile } from "~test/factories/file";
import { acceptOffer, createDeal } from "~test/factories/request";
import { createSong } from "~test/factories/song";
import { createOwner, type TestUser } from "~test/factories/user";
import { fillField, findButton } from "~test/flows/controls";
import { pickAudioFile } from "~test/flows/song-form";
import { renderApp } from "~test/render-app";

async function renderEditor(owner: TestUser, { id }: { id: string }) {
	const app = await renderApp({ user: owner, location: `/songs/${id}/edit` });
	await screen.findByLabelText("Total budget");
	const pressSave = () =>
		app.actor.press(screen.getByRole("button", { name: "Save changes" }));
	return {
		...app,
		pressSave,
		async saveSong() {
			await pressSave();
			await screen.findByText("Changes saved");
			return owner.api.get("/songs/{id}", { path: { id } });
		},
	};
}

it("shows a saved title in My Songs", async () => {
	const owner = await createOwner();
	const app = await renderEditor(owner, await createSong(owner));
	await app.actor.paste(screen.getByLabelText("Title"), "High Tide");

	await app.saveSong();

	expect(await findButton(/High Tide/)).toBeOnTheScreen();
});

it("keeps the cover, audio and requirements that were not touched", async () => {
	const owner = await createOwner();
	const song = await createSong(owner, {
		coverName: "deep-end",
		contentRequirements: { brief: "Use the drop", platforms: ["tiktok"] },
	});
	const app = await renderEditor(owner, song);

	expect(await app.saveSong()).toMatchObject({
		coverUrl: song.coverUrl,
		durationSec: song.durationSec,
		contentRequirements: song.contentRequirements,
	});
});

it("removes the cover", async () => {
	const owner = await createOwner();
	const song = await createSong(owner, { coverName: "deep-end" });
	const app = await renderEditor(owner, song);

	await app.actor.press(
		screen.getByRole("button", { name: "Remove cover image" }),
	);

	expect(await app.saveSong()).toMatchObject({ coverUrl: null });
});

it("replaces the audio", async () => {
	const owner = await createOwner();
	const song = await createSong(owner);
	const app = await renderEditor(owner, song);

	await pickAudioFile(app, createAudioFile(2_000_000));

	expect((await app.saveSong()).durationSec).toBeGreaterThan(song.durationSec);
});

it("refuses a budget under what was paid", async () => {
	const { owner, song } = await createDeal({
		status: "paid",
		amountCents: 8000,
	});
	const app = await renderEditor(owner, song);
	await app.actor.paste(screen.getByLabelText("Total budget"), "79.99");

	await app.pressSave();

	expect(
		await screen.findByRole("alert", { name: "The minimum is $80.00." }),
	).toBeOnTheScreen();
});

it("says that a deleted song is gone", async () => {
	const owner = await createOwner();
	const { id } = await createSong(owner);
	await owner.api.delete("/songs/{id}", { path: { id } });

	await renderApp({ user: owner, location: `/songs/${id}/edit` });

	expect(
		await screen.findByRole("heading", { name: "This is no longer here" }),
	).toBeOnTheScreen();
});

describe("with an open deal", () => {
	async function renderBudgetEditor() {
		const { owner, song } = await createDeal({
			status: "accepted",
			budgetCents: 50_000,
		});
		return renderEditor(owner, song);
	}

	it("explains why the other fields are absent", async () => {
		await renderBudgetEditor();

		expect(screen.getByText("Deals are under way")).toBeOnTheScreen();
		expect(screen.queryByLabelText("Title")).toBeNull();
	});

	it("adds budget and deactivates", async () => {
		const app = await renderBudgetEditor();
		await app.actor.paste(screen.getByLabelText("Total budget"), "750");
		await app.actor.press(screen.getByRole("switch", { name: "Active" }));

		expect(await app.saveSong()).toMatchObject({
			budgetCents: 75_000,
			active: false,
		});
	});

	it("refuses a lower budget", async () => {
		const app = await renderBudgetEditor();
		await app.actor.paste(screen.getByLabelText("Total budget"), "400");

		await app.pressSave();

		expect(
			await screen.findByRole("alert", { name: "The minimum is $500.00." }),
		).toBeOnTheScreen();
	});
});

it("keeps the input when a deal begins during the edit", async () => {
	const { owner, song, request } = await createDeal();
	const { network } = await renderEditor(owner, song);
	await network.waitForSocket();
	await fillField("Title", "High Tide");

	await acceptOffer(owner, request);

	await screen.findByText("Deals are under way");
	expect(screen.getByLabelText("Title")).toHaveDisplayValue("High Tide");
});

it("keeps a song inactive that another device deactivated meanwhile", async () => {
	const owner = await createOwner();
	const song = await createSong(owner, { active: true });
	const app = await renderEditor(owner, song);
	await owner.api.patch("/songs/{id}", {
		path: { id: song.id },
		body: { active: false },
	});

	await fillField("Title", "High Tide");

	expect(await app.saveSong()).toMatchObject({
		title: "High Tide",
		active: false,
	});
});
