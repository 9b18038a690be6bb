import { screen } from "@testing-library/react-native";
import { createDeal, getRequest } from "~test/factories/request";
import { fillField, pressButtons } from "~test/flows/controls";
import { renderRequest } from "~test/flows/request";

it("blocks a decline with a reason of 5 characters", async () => {
	const { owner, request } = await createDeal({ status: "proof_submitted" });
	await renderRequest(owner, request);

	await pressButtons("Decline");
	await fillField("Reason", "Muted");
	await pressButtons("Decline proof");

	expect(await screen.findByRole("alert")).toHaveTextContent(
		"Use at least 10 characters.",
	);
	expect((await getRequest(owner, request)).status).toBe("proof_submitted");
});
