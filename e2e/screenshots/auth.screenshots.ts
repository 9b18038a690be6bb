import { createOwner, TEST_PASSWORD } from "~test/factories/user";
import { getServerUrl, queryDatabase } from "~test/server/environment";
import { failRoute, hangRoute } from "../harness/routes";
import {
	captureNarrowScreen,
	captureScreen,
	LONG_NAME,
} from "../harness/screenshots";
import { expect, test } from "../harness/test";

test("Welcome", async ({ openApp }) => {
	const page = await openApp();
	await expect(page.getByRole("button", { name: "Sign up" })).toBeVisible();
	await captureScreen(page, "welcome");
	await captureNarrowScreen(page, "welcome");
});

test("Welcome after a session ended", async ({ openApp }) => {
	const user = await createOwner();
	await queryDatabase("delete from sessions where user_id = $1", [user.id]);
	const page = await openApp({ user });
	await expect(page.getByText("You were signed out")).toBeVisible();
	await captureScreen(page, "welcome--session-ended");
});

test("Sign up", async ({ openApp }) => {
	const page = await openApp();
	await page.getByRole("button", { name: "Sign up" }).click();
	await page.getByRole("button", { name: "Submit" }).click();
	await captureScreen(page, "sign-up--invalid");

	await page.getByRole("radio", { name: /Influencer/ }).click();
	await page.getByLabel("Full name").fill(LONG_NAME);
	await captureNarrowScreen(page, "sign-up");

	await page.getByLabel("Full name").fill("Tess Adeyemi");
	await page.getByLabel("Mobile number").fill("+1 415 555 0123");
	await page.getByLabel("Email").fill("tess@example.com");
	await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
	await page.getByLabel("Confirm password").fill(TEST_PASSWORD);
	await page.getByRole("checkbox").click();
	await page.mouse.wheel(0, -1000);
	await captureScreen(page, "sign-up");

	await page.getByRole("button", { name: "Back" }).click();
	await expect(page.getByText("Discard your changes?")).toBeVisible();
	await captureScreen(page, "sign-up--discard");

	await page.getByRole("button", { name: "Keep editing" }).click();
	await hangRoute(page, "/auth/signup");
	await page.getByRole("button", { name: "Submit" }).click();
	await captureScreen(page, "sign-up--submitting");
});

test("Sign in", async ({ openApp }) => {
	const page = await openApp({ location: "/sign-in" });
	await page.getByLabel("Email").fill("tess@example.com");
	await page.getByLabel("Password", { exact: true }).fill("not my password");
	await captureScreen(page, "sign-in");
	await captureNarrowScreen(page, "sign-in");

	await page.getByRole("button", { name: "Sign in" }).click();
	await expect(page.getByText(/don't match/)).toBeVisible();
	await captureScreen(page, "sign-in--refused");

	await page.context().setOffline(true);
	await expect(page.getByText(/Reconnect to continue/)).toBeVisible();
	await captureScreen(page, "sign-in--offline");
});

test("Password reset", async ({ openApp }) => {
	const page = await openApp({ location: "/forgot-password" });
	await page.getByLabel("Email").fill("tess@example.com");
	await captureScreen(page, "forgot-password");
	await captureNarrowScreen(page, "forgot-password");

	await page.getByRole("button", { name: "Send code" }).click();
	await page.getByLabel("Code", { exact: true }).fill("000000");
	await captureScreen(page, "reset-password");
	await captureNarrowScreen(page, "reset-password");

	await page.getByLabel("New password", { exact: true }).fill(TEST_PASSWORD);
	await page.getByLabel("Confirm password").fill(TEST_PASSWORD);
	await page.getByRole("button", { name: "Set new password" }).click();
	await expect(page.getByText(/wrong or has expired/)).toBeVisible();
	await captureScreen(page, "reset-password--invalid");
});

test("Terms and Privacy Policy", async ({ openApp }) => {
	const page = await openApp({ location: "/sign-up" });
	await page.getByRole("link", { name: "Read the Terms" }).click();
	await expect(page.getByText(/^Updated/)).toBeVisible();
	await captureScreen(page, "terms");
	await captureNarrowScreen(page, "terms");

	await page.getByRole("button", { name: "Back" }).click();
	await hangRoute(page, "/legal/privacy");
	await page.getByRole("link", { name: "Read the Privacy Policy" }).click();
	await captureScreen(page, "terms--loading");

	await failRoute(page, "/legal/privacy");
	await page.reload();
	await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
	await captureScreen(page, "terms--error");
});

test("Suspended", async ({ openApp }) => {
	const user = await createOwner();
	await queryDatabase("update users set status = 'suspended' where id = $1", [
		user.id,
	]);
	const page = await openApp({ user });
	await expect(page.getByText(/to appeal/)).toBeVisible();
	await captureScreen(page, "suspended");
	await captureNarrowScreen(page, "suspended");
});

test("Unknown link", async ({ openApp }) => {
	const page = await openApp({ location: "/no-such-screen" });
	await expect(page.getByText("This is no longer here")).toBeVisible();
	await captureScreen(page, "not-found");
	await captureNarrowScreen(page, "not-found");
});

test("Crash", async ({ openApp }) => {
	const page = await openApp({
		location: "/sign-up",
		expectsConsoleError: true,
	});
	// A document without its fields makes the page throw while it renders.
	await page.route(`${getServerUrl()}/legal/terms`, (route) =>
		route.fulfill({
			headers: { "Access-Control-Allow-Origin": "*" },
			json: {},
		}),
	);
	await page.getByRole("link", { name: "Read the Terms" }).click();
	await expect(page.getByText(/hit a problem on this screen/)).toBeVisible();
	await captureScreen(page, "crash");
	await captureNarrowScreen(page, "crash");
});
