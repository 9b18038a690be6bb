import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createDeal } from "./factories/request";
import { createOwner } from "./factories/user";
import { renderApp } from "./render-app";

/** Delivers `url` to the running app, as Android does on the return from a hosted page. */
async function receiveLink(url: string) {
	const { calls } = jest.mocked(Linking.addEventListener).mock;
	expect(calls).not.toHaveLength(0);
	await act(async () => {
		for (const [, listener] of calls) listener({ url });
	});
}

function countHeadings(name: string) {
	return screen.queryAllByRole("heading", { name, includeHiddenElements: true })
		.length;
}

it("opens the record of a link above the tabs", async () => {
	const { owner, request } = await createDeal({ status: "offered" });
	const { actor } = await renderApp({ user: owner });
	await screen.findByRole("heading", { name: "My Songs" });

	await receiveLink(`cuebird://requests/${request.id}`);
	await screen.findByRole("heading", { name: "Offer Review" });
	await actor.press(screen.getByRole("button", { name: "Back" }));

	expect(
		await screen.findByRole("heading", { name: "My Songs" }),
	).toBeVisible();
});

it("opens no second Payment Setup on the return from the hosted page", async () => {
	const owner = await createOwner({ paymentOutcome: "none" });
	const { actor } = await renderApp({ user: owner, location: "/profile" });
	await actor.press(
		await screen.findByRole("button", { name: "Payment Setup" }),
	);
	await screen.findByRole("button", { name: /Skip/ });

	await receiveLink("cuebird://payment-setup");

	expect(countHeadings("Payment Setup")).toBe(1);
	await actor.press(screen.getByRole("button", { name: "Back" }));
	expect(
		await screen.findByRole("heading", { name: "My Profile" }),
	).toBeVisible();
});

it("opens no second request on the return from the bank's page", async () => {
	const { owner, request } = await createDeal({ status: "offered" });
	const { actor } = await renderApp({ user: owner, location: "/queue" });
	await actor.press(
		await screen.findByRole("button", {
			name: new RegExp(request.influencer.fullName),
		}),
	);
	await screen.findByRole("heading", { name: "Offer Review" });

	await receiveLink(`cuebird://requests/${request.id}`);

	expect(countHeadings("Offer Review")).toBe(1);
});
