import { screen } from "@testing-library/react-native";
import { createDeal, createOffer } from "~test/factories/request";
import { createSong } from "~test/factories/song";
import { createInfluencer, createOwner } from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

const location = "/requests";

it("groups by status, with the nearest deadline first", async () => {
	const owner = await createOwner();
	const influencer = await createInfluencer();
	for (const [title, status, deliveryDays] of [
		["Song offered", "offered", 7],
		["Song due soon", "accepted", 2],
		["Song due later", "accepted", 20],
	] as const) {
		const contentRequirements = { deliveryDays };
		const song = await createSong(owner, { title, contentRequirements });
		await createDeal({ owner, influencer, song, status });
	}

	await renderApp({ user: influencer, location });

	const titles = await screen.findAllByText(/^Song /);
	expect(titles.map(({ props }) => props.children)).toEqual([
		"Song due soon",
		"Song due later",
		"Song offered",
	]);
	expect(screen.getByRole("heading", { name: "Accepted" })).toBeVisible();
	expect(screen.getByRole("heading", { name: "Offered" })).toBeVisible();
});

it("loads the next page under the same heading", async () => {
	const { owner, influencer, song } = await createDeal({
		status: "rejected",
		amountCents: 100,
	});
	for (let count = 0; count < 20; count++) {
		const { id } = await createOffer(influencer, song);
		await owner.api.post("/requests/{id}/reject", { path: { id } });
	}

	await renderApp({ user: influencer, location });

	expect(await findButton(/^Low Tide, \$1\.00/)).toBeVisible();
	expect(screen.getAllByRole("heading", { name: "Rejected" })).toHaveLength(1);
});

it("clears a filter that matches nothing", async () => {
	const { influencer } = await createDeal();
	const { actor } = await renderApp({ user: influencer, location });

	await actor.press(await screen.findByRole("radio", { name: "Paid" }));
	await pressButtons("Show all requests");

	expect(await findButton(/^Low Tide/)).toBeVisible();
});

it("says what to do without any request", async () => {
	await renderApp({ user: await createInfluencer(), location });

	expect(await screen.findByText("No requests yet")).toBeVisible();
});

it("offers Retry after an error", async () => {
	await renderApp({
		user: await createInfluencer(),
		location,
		beforeRender: ({ network }) => network.failRoute("GET /requests"),
	});

	expect(await findButton("Retry")).toBeVisible();
});

it("opens Submit Proof from an accepted request", async () => {
	const { influencer } = await createDeal({ status: "accepted" });
	await renderApp({ user: influencer, location });

	await pressButtons("Submit Proof for Low Tide");

	expect(await screen.findByLabelText("Link 1")).toBeOnTheScreen();
});
