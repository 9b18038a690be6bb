import { screen } from "@testing-library/react-native";
import { STALE_TIME_MS } from "~/api/query-client";
import { createDeal } from "~test/factories/request";
import { suspendUser } from "~test/factories/request-situation";
import { fillField, findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

it("shows a change that has no socket event on a return to the tab", async () => {
	const { owner, influencer } = await createDeal();
	const { actor, network } = await renderApp({
		user: influencer,
		location: "/requests",
	});
	await network.waitForSocket();
	await findButton(/^Low Tide, .*Offered/);
	await actor.press(screen.getByRole("tab", { name: "Profile" }));
	await screen.findByText("Jules Park");
	await suspendUser(owner);
	const now = jest
		.spyOn(Date, "now")
		.mockReturnValue(Date.now() + 2 * STALE_TIME_MS);

	await actor.press(screen.getByRole("tab", { name: "Requests" }));
	now.mockRestore();

	expect(await findButton(/^Low Tide, .*Frozen/)).toBeOnTheScreen();
});

it("shows an edited title in Notifications", async () => {
	const { owner } = await createDeal();
	const { actor } = await renderApp({
		user: owner,
		location: "/notifications",
	});
	await screen.findByText("$80.00 · Low Tide");

	await actor.press(screen.getByRole("tab", { name: "My Songs" }));
	await pressButtons(/^Low Tide/, "More options", "Edit song");
	await fillField("Title", "High Tide");
	await pressButtons("Save changes");
	await actor.press(await screen.findByRole("tab", { name: /^Notifications/ }));

	expect(await screen.findByText("$80.00 · High Tide")).toBeOnTheScreen();
});
