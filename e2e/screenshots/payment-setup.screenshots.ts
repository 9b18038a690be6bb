import { createInfluencer, createOwner } from "~test/factories/user";
import { failRoute, hangRoute } from "../harness/routes";
import { captureNarrowScreen, captureScreen } from "../harness/screenshots";
import { expect, test } from "../harness/test";

const location = "/payment-setup";

const screens = [
	{ name: "payment-setup", createUser: createOwner },
	{ name: "payout-setup", createUser: createInfluencer },
];

for (const { name, createUser } of screens) {
	for (const paymentOutcome of [
		"none",
		"pending",
		"restricted",
		"active",
	] as const) {
		test(`${name}: ${paymentOutcome}`, async ({ openApp }) => {
			const user = await createUser({ paymentOutcome });
			// The first capture is light: a theme switch while the account loads can miss the icons.
			const page = await openApp({ user, location, colorScheme: "light" });
			await expect(page.getByRole("status", { name: /^Status/ })).toBeVisible();
			if (paymentOutcome === "active") {
				await captureScreen(page, name);
				await captureNarrowScreen(page, name);
			} else {
				await captureScreen(page, `${name}--${paymentOutcome}`);
			}
		});
	}
}

test("Payout Setup before onboarding", async ({ openApp }) => {
	const user = await createInfluencer({ paymentOutcome: "none" });
	const page = await openApp({ user, location });
	await page.getByRole("button", { name: "Country of your bank" }).click();
	await captureScreen(page, "payout-setup--country");

	await page.getByRole("radio", { name: "Canada" }).click();
	await failRoute(page, "/payment-account/onboarding");
	await page.getByRole("button", { name: "Set up payouts" }).click();
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen(page, "payout-setup--error");
	await captureNarrowScreen(page, "payout-setup--error");

	await hangRoute(page, "/payment-account/onboarding");
	await page.getByRole("button", { name: "Set up payouts" }).click();
	await captureScreen(page, "payout-setup--submitting");
});
