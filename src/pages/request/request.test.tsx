import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import { passDeadline, spendBudget } from "~test/factories/request-situation";
import { createInfluencer, createOwner } from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderRequest } from "~test/flows/request";
import { renderApp } from "~test/render-app";

describe("loading", () => {
	it("paints from the list's row before the detail arrives", async () => {
		const { influencer } = await createDeal({ status: "accepted" });
		const { network } = await renderApp({ user: influencer });
		network.hangRoute("GET /requests/:id");

		await pressButtons(/^Low Tide/);

		expect(await findButton("Submit Proof")).toBeEnabled();
	});

	it("loads on Retry after an error", async () => {
		const { owner, request } = await createDeal();
		let restoreRoute = () => {};
		await renderApp({
			user: owner,
			location: `/requests/${request.id}`,
			beforeRender: ({ network }) => {
				restoreRoute = network.failRoute("GET /requests/:id");
			},
		});
		await screen.findByText("Couldn't load this");

		restoreRoute();
		await pressButtons("Retry");

		expect(await findButton("Reject")).toBeVisible();
	});

	it("says that an unknown request is gone", async () => {
		await renderRequest(await createInfluencer(), { id: randomUUID() });

		expect(await screen.findByText("This is no longer here")).toBeVisible();
	});
});

describe("timeline", () => {
	it("shows past, current and later steps with their deadlines", async () => {
		const { influencer, request } = await createDeal({ status: "accepted" });

		await renderRequest(influencer, request);

		for (const expectedLabel of [
			/^Done\. Mara Voss accepted/,
			/^Now\. Post and send your links.*7 days left/,
			/^Later\. Mara Voss reviews your proof\. Within 3 days/,
			/^Later\. You get \$80\.00/,
		]) {
			expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
		}
	});

	it("names an expiry instead of a rejection", async () => {
		const { influencer, request } = await createDeal();
		await passDeadline(influencer, request, "offer_expired");

		await renderRequest(influencer, request);

		expect(await screen.findByText("Expired without an answer")).toBeVisible();
		expect(screen.getByText("Expired")).toBeVisible();
	});
});

describe("as the influencer", () => {
	it("warns that the owner's payment is not set up", async () => {
		const owner = await createOwner({ paymentOutcome: "none" });
		const { influencer, request } = await createDeal({ owner });

		await renderRequest(influencer, request);

		expect(await screen.findByText("Payment isn't set up yet")).toBeVisible();
	});

	it("shows a withdrawal in the list after going back", async () => {
		const { influencer } = await createDeal({ status: "accepted" });
		await renderApp({
			user: influencer,
			location: "/requests",
		});

		await pressButtons(/^Low Tide/, "Withdraw", "Withdraw request");
		await screen.findByText("You withdrew");
		await pressButtons("Back");

		expect(await findButton(/^Low Tide, \$80\.00, Withdrawn/)).toBeVisible();
	});

	it("offers a report and a dispute when a resubmission no longer fits", async () => {
		const { owner, influencer, song, request } = await createDeal({
			status: "declined",
			budgetCents: 10_000,
		});
		await spendBudget(owner, song, 9000);

		await renderRequest(influencer, request);

		expect(await screen.findByText(/no longer covers/)).toBeVisible();
		expect(await findButton("Report an Issue")).toBeEnabled();
		expect(await findButton("Dispute the decline")).toBeEnabled();
	});

	it("leads from a rejected request to a new offer", async () => {
		const { influencer, request } = await createDeal({ status: "rejected" });
		await renderRequest(influencer, request);

		await pressButtons("Go to the song");

		expect(await findButton("Make Offer")).toBeEnabled();
	});

	it("opens the chat with the owner", async () => {
		const { influencer, request } = await createDeal();
		await renderRequest(influencer, request);

		await pressButtons("Message");

		expect(
			await screen.findByRole("heading", { name: "Mara Voss" }),
		).toBeVisible();
	});

	it("starts a report about the request", async () => {
		const { influencer, request } = await createDeal();
		await renderRequest(influencer, request);

		await pressButtons("More options", "Report an Issue");

		expect(await screen.findByText("Low Tide · Mara Voss")).toBeVisible();
	});
});

describe("as the owner of a late deal", () => {
	async function renderLateDeal() {
		const { owner, request } = await createDeal({ status: "accepted" });
		await passDeadline(owner, request, "delivery_overdue");
		return renderRequest(owner, request);
	}

	it("extends the delivery date", async () => {
		await renderLateDeal();

		await pressButtons("Give more time", "14 days");

		expect(
			await screen.findByLabelText(/^Now\..*1[34] days left/),
		).toBeVisible();
	});

	it("cancels the deal", async () => {
		await renderLateDeal();

		await pressButtons("Cancel deal", "Cancel the deal");

		expect(await screen.findByText("You canceled the late deal")).toBeVisible();
	});
});
