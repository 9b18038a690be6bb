import { screen } from "@testing-library/react-native";
import { acceptOffer, createDeal } from "~test/factories/request";
import { renderApp } from "~test/render-app";

async function openRequests() {
	const deal = await createDeal();
	const app = await renderApp({ user: deal.influencer, location: "/requests" });
	await screen.findByRole("button", { name: /^Low Tide, .*Offered/ });
	await app.network.waitForSocket();
	return { ...deal, ...app };
}

const findAcceptedRow = () =>
	screen.findByRole("button", { name: /^Low Tide, .*Accepted/ });

it("shows an acceptance on the influencer's phone with no pull", async () => {
	const { owner, request } = await openRequests();

	await acceptOffer(owner, request);

	expect(await findAcceptedRow()).toBeOnTheScreen();
});

it("shows an acceptance that happened while the socket was down", async () => {
	const { owner, request, network } = await openRequests();
	network.stopReachingServer();
	await acceptOffer(owner, request);

	network.goOnline();

	expect(await findAcceptedRow()).toBeOnTheScreen();
});

it("updates the track record on My Profile when a deal is paid", async () => {
	const { owner, influencer, request } = await createDeal({
		status: "proof_submitted",
	});
	const { network } = await renderApp({
		user: influencer,
		location: "/profile",
	});
	await screen.findByText("Jules Park");
	await network.waitForSocket();

	await owner.api.post("/requests/{id}/approve", { path: { id: request.id } });

	expect(await screen.findByText("Paid deal")).toBeOnTheScreen();
});
