import { cleanupAsync, screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import { fillField, findButton, pressButtons } from "~test/flows/controls";
import { renderRequest } from "~test/flows/request";
import { renderApp } from "~test/render-app";

it("blocks an http link, and notifies the owner of an https one", async () => {
	const { owner, influencer, request } = await createDeal({
		status: "accepted",
	});
	const { network } = await renderRequest(influencer, request);
	await pressButtons("Submit Proof");

	await fillField("Link 1", "http://www.tiktok.com/@jules/video/707");
	await pressButtons("Send proof");

	expect(await screen.findByRole("alert")).toHaveTextContent(
		"Links must start with https://",
	);
	expect(network.countRequests("POST /requests/:id/proofs")).toBe(0);

	await fillField("Link 1", "https://www.tiktok.com/@jules/video/707");
	await pressButtons("Send proof");

	expect(await screen.findByText("In review")).toBeVisible();
	await cleanupAsync();
	await renderApp({ user: owner, location: "/notifications" });
	expect(await findButton(/Jules Park submitted proof/)).toBeVisible();
});
