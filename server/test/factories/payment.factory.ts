import { submitHostedPage } from "../../dev/payment-stand-in/server";
import type { CardOutcome } from "../../dev/payment-stand-in/state";
import type { TestApp } from "../setup-app";
import type { TestUser } from "./user.factory";

/** Goes through the hosted page, and returns the refreshed account. */
export async function completeOnboarding(
	app: TestApp,
	user: TestUser,
	outcome: CardOutcome = "active",
) {
	const { body } = await app
		.request(user)
		.post("/payment-account/onboarding")
		.send({ country: "US" })
		.expect(200);
	await submitHostedPage(body.url, outcome);
	const response = await app.request(user).post("/payment-account/refresh");
	return response.body;
}
