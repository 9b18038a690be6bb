import { screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import { findButton } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

async function openOfferReview() {
	const { owner, influencer, request } = await createDeal();
	const app = await renderApp({
		user: owner,
		location: `/requests/${request.id}`,
	});
	const button = await findButton("Message");
	return { ...app, owner, influencer, button };
}

it("starts a chat with the other party of a request", async () => {
	const { actor, button } = await openOfferReview();

	await actor.press(button);

	expect(await screen.findByText("Say hello")).toBeOnTheScreen();
	expect(screen.getByRole("heading", { name: "Jules Park" })).toBeOnTheScreen();
});

it("says that a new chat needs a connection", async () => {
	const { actor, network, button } = await openOfferReview();
	network.goOffline();

	await actor.press(button);

	expect(
		await screen.findByText(/Reconnect to start this chat/),
	).toBeOnTheScreen();
});

it("says that the other user has blocked messages", async () => {
	const { actor, button, owner, influencer } = await openOfferReview();
	await influencer.api.put("/users/{id}/block", { path: { id: owner.id } });

	await actor.press(button);

	expect(await screen.findByText(/Messages .* are blocked/)).toBeOnTheScreen();
});

it("shows a new chat without waiting for its messages", async () => {
	const { actor, network, button } = await openOfferReview();
	network.hangRoute("GET /conversations/:id/messages");

	await actor.press(button);

	expect(await screen.findByText("Say hello")).toBeOnTheScreen();
});
