import { screen } from "@testing-library/react-native";
import { createDeal, getRequest } from "../factories/request";
import { fillField, pressButtons, renderRequest } from "../flows/request";

it("blocks a decline with a reason of 5 characters", async () => {
	const { owner, request } = await createDeal({ status: "proof_submitted" });
	const { actor } = await renderRequest(owner, request);

	await pressButtons(actor, "Decline");
	await fillField(actor, "Reason", "Muted");
	await pressButtons(actor, "Decline proof");

	expect(await screen.findByRole("alert")).toHaveTextContent(
		"Use at least 10 characters.",
	);
	expect((await getRequest(owner, request)).status).toBe("proof_submitted");
});
