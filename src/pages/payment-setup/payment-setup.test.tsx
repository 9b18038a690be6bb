import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { deviceLocale } from "~/utils/locale";
import {
	createInfluencer,
	createOwner,
	type PaymentOutcome,
	submitHostedPage,
	type TestUser,
} from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

const location = "/payment-setup";

function renderSetup(user: TestUser, outcome: PaymentOutcome = "active") {
	return renderApp({
		user,
		location,
		beforeRender: ({ device }) =>
			device.openHostedPage.mockImplementation((url) =>
				submitHostedPage(url, outcome),
			),
	});
}

const findStatus = (status: string) =>
	screen.findByRole("status", { name: `Status: ${status}` });

it.each([
	["active", "Active", "You're ready to pay"],
	["pending", "Pending", "Your card isn't saved yet"],
	["restricted", "Restricted", "Your card has expired"],
] as const)(
	"shows an owner's %s status after the hosted page",
	async (outcome, status, name) => {
		await renderSetup(await createOwner({ paymentOutcome: "none" }), outcome);

		await pressButtons("Set up payment");

		expect(await findStatus(status)).toBeOnTheScreen();
		expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
	},
);

it("shows an owner's saved card", async () => {
	await renderSetup(await createOwner());

	expect(await screen.findByText("Visa •••• 4242")).toBeOnTheScreen();
});

it("activates the account when an expired card is replaced", async () => {
	await renderSetup(await createOwner({ paymentOutcome: "restricted" }));

	await pressButtons("Replace card");

	expect(await findStatus("Active")).toBeOnTheScreen();
});

it("creates the payout account in the chosen country", async () => {
	const user = await createInfluencer({ paymentOutcome: "none" });
	const { actor } = await renderSetup(user);

	await pressButtons("Country of your bank");
	await actor.press(await screen.findByRole("radio", { name: "Germany" }));
	await pressButtons("Set up payouts");

	await findStatus("Active");
	expect(await user.api.post("/payment-account/refresh")).toMatchObject({
		country: "DE",
	});
});

it("requires a country when payouts do not reach the device's region", async () => {
	const regionCode = jest.replaceProperty(deviceLocale, "regionCode", "JP");
	await renderSetup(await createInfluencer({ paymentOutcome: "none" }));

	await pressButtons("Set up payouts");

	expect(await screen.findByRole("alert")).toHaveTextContent(
		"Choose the country of your bank.",
	);
	regionCode.restore();
});

it("reopens the hosted page to change bank details", async () => {
	const { device } = await renderSetup(await createInfluencer());

	await pressButtons("Change bank details");

	await waitFor(() => expect(device.openHostedPage).toHaveBeenCalledTimes(1));
});

it("says that the provider is down when the hosted page cannot open", async () => {
	const { network } = await renderSetup(
		await createOwner({ paymentOutcome: "none" }),
	);
	network.failRoute("POST /payment-account/onboarding", {
		status: 503,
		code: "provider_unavailable",
	});

	await pressButtons("Set up payment");

	expect(await screen.findByRole("alert")).toHaveTextContent(
		/payment provider/,
	);
});

it("keeps the stored status when it cannot be reread", async () => {
	await renderApp({
		user: await createOwner(),
		location,
		beforeRender: ({ network }) =>
			network.failRoute("POST /payment-account/refresh"),
	});

	expect(await screen.findByText("Couldn't refresh")).toBeOnTheScreen();
	expect(await findStatus("Active")).toBeOnTheScreen();
});

it("disables setup while offline", async () => {
	const { network } = await renderSetup(
		await createOwner({ paymentOutcome: "none" }),
	);
	const button = await findButton("Set up payment");

	act(() => network.goOffline());

	await waitFor(() => expect(button).toBeDisabled());
});

it("goes home, under the banner, when setup is skipped", async () => {
	await renderSetup(await createOwner({ paymentOutcome: "none" }));

	await pressButtons("Skip for now");

	expect(await screen.findByRole("tab", { name: "My Songs" })).toBeSelected();
	expect(await findButton(/Finish payment setup/)).toBeOnTheScreen();
});

it("rereads a pending account on return to the foreground", async () => {
	const user = await createInfluencer({ paymentOutcome: "pending" });
	await renderApp({ user, location: "/profile" });
	await findButton(/Finish payout setup/);
	const { url } = await user.api.post("/payment-account/onboarding", {
		body: {},
	});
	await submitHostedPage(url, "active");

	// AppState reports to the focus manager; see useDeviceStatusReporting.
	await waitFor(() => {
		focusManager.setFocused(false);
		focusManager.setFocused(true);
		expect(screen.queryByText("Finish payout setup")).not.toBeOnTheScreen();
	});
});
