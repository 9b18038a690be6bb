import { screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import { findButton } from "~test/flows/controls";
import { renderRequest } from "~test/flows/request";

it("shows an error and disables Accept for 150.00 with 100.00 remaining", async () => {
	const { owner, request } = await createDeal({
		budgetCents: 10_000,
		amountCents: 15_000,
	});

	await renderRequest(owner, request);

	expect(await screen.findByText("Exceeds remaining budget")).toBeVisible();
	expect(await findButton(/^Accept/)).toBeDisabled();
});
