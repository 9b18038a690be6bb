import { screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import { createInfluencer, type TestUser } from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

describe("with a paid, an accepted and an offered request", () => {
	let user: TestUser;

	beforeAll(async () => {
		user = await createInfluencer();
		await Promise.all([
			createDeal({ influencer: user, status: "paid", amountCents: 6000 }),
			createDeal({ influencer: user, status: "accepted", amountCents: 7000 }),
			createDeal({ influencer: user, status: "offered", amountCents: 9000 }),
		]);
	});

	it("shows the totals and the money still to come", async () => {
		await renderApp({ user });

		for (const expectedName of [
			"Total Earnings, $60.00",
			"Total Songs Used, 1",
			"Song Owners, 1",
			"Pending Requests, 2",
			/\$70\.00 still to come/,
		]) {
			expect(await findButton(expectedName)).toBeVisible();
		}
	});

	it.each([
		["Total Earnings, $60.00", "Paid", 1],
		["Pending Requests, 2", "Pending", 2],
		[/still to come/, "Under way", 1],
	])("filters My Requests from %s", async (name, filter, expectedRowCount) => {
		await renderApp({ user });

		await pressButtons(name);

		expect(await screen.findByRole("radio", { name: filter })).toBeChecked();
		expect(
			await screen.findAllByRole("button", { name: /^Low Tide/ }),
		).toHaveLength(expectedRowCount);
	});

	it("opens the notifications from the bell", async () => {
		await renderApp({ user });

		await pressButtons(/^Notifications, \d+ unread/);

		expect(
			await screen.findByRole("heading", { name: "Notifications" }),
		).toBeVisible();
	});
});

it("leads a newcomer to Browse Songs", async () => {
	await renderApp({ user: await createInfluencer() });

	await pressButtons("Browse Songs");

	expect(
		await screen.findByRole("heading", { name: "Browse Songs" }),
	).toBeVisible();
});

it("shows the payout banner until setup is done", async () => {
	await renderApp({ user: await createInfluencer({ paymentOutcome: "none" }) });

	expect(await findButton(/payout/i)).toBeVisible();
});

it("shows skeletons while it loads", async () => {
	await renderApp({
		user: await createInfluencer(),
		beforeRender: ({ network }) => network.hangRoute("GET /dashboard"),
	});

	expect(await screen.findByRole("progressbar")).toBeVisible();
});

it("offers Retry after an error", async () => {
	await renderApp({
		user: await createInfluencer(),
		beforeRender: ({ network }) => network.failRoute("GET /dashboard"),
	});

	expect(await findButton("Retry")).toBeVisible();
});
