import { createChat } from "~test/factories/chat";
import { createDeal } from "~test/factories/request";
import {
	createInfluencer,
	createOwner,
	TEST_PASSWORD,
} from "~test/factories/user";
import { queryDatabase } from "~test/server/environment";
import { getButton } from "../harness/locators";
import { failRoute, hangRoute } from "../harness/routes";
import {
	captureNarrowScreen,
	captureScreen,
	LONG_NAME,
} from "../harness/screenshots";
import { expect, test } from "../harness/test";

async function createInfluencerWithProfile({
	fullName = "Tess Adeyemi",
	handle = "tessmoves",
	followers = 184_000,
} = {}) {
	const user = await createInfluencer({ fullName });
	await user.api.patch("/users/me", {
		body: {
			bio: "Dance and first-listen reactions. New posts every weekday.",
			socialAccounts: [
				{
					platform: "tiktok",
					handle,
					followers,
					profileUrl: `https://www.tiktok.com/@${handle}`,
				},
				{
					platform: "instagram",
					handle: "tess.moves",
					followers: 41_200,
					profileUrl: "https://www.instagram.com/tess.moves",
				},
				{
					platform: "x",
					handle: "tess",
					followers: 980,
					profileUrl: "https://x.com/tess",
				},
			],
		},
	});
	return user;
}

const LONG_PROFILE = {
	fullName: LONG_NAME,
	handle: "maximiliana.de.la.s.trinidad",
	followers: 1_999_999_999,
};

test("My Profile and Edit Profile", async ({ openApp }) => {
	const user = await createInfluencerWithProfile();
	await createDeal({ influencer: user, status: "paid" });
	await createDeal({ influencer: user, status: "paid" });
	const page = await openApp({ user, location: "/profile" });
	await expect(page.getByText("@tessmoves")).toBeVisible();
	await captureScreen(page, "my-profile");

	await getButton(page, "Delete Account").scrollIntoViewIfNeeded();
	await page.mouse.wheel(0, 2000);
	await captureScreen(page, "my-profile--settings");

	await getButton(page, "Theme").click();
	await captureScreen(page, "my-profile--theme");

	await page.getByRole("radio", { name: "Match my phone" }).click();
	await getButton(page, "Edit Profile").click();
	await captureScreen(page, "edit-profile");

	await getButton(page, "Add social account").click();
	await page.getByLabel("Handle").last().fill("two words");
	await page.getByLabel("Followers").last().fill("many");
	await getButton(page, "Save").click();
	await getButton(page, "Add social account").scrollIntoViewIfNeeded();
	await captureScreen(page, "edit-profile--invalid");
});

test("My Profile of a new account", async ({ openApp }) => {
	const user = await createInfluencer({ paymentOutcome: "none" });
	const page = await openApp({ user, location: "/profile" });
	await expect(page.getByText("Add your social accounts")).toBeVisible();
	await captureScreen(page, "my-profile--new");

	await page.context().setOffline(true);
	await captureScreen(page, "my-profile--offline");
});

test("Sign Out with an unsent message", async ({ openApp }) => {
	const { influencer, location } = await createChat();
	const page = await openApp({ user: influencer, location });
	await page.getByRole("textbox", { name: "Message" }).fill("Filming tonight.");
	await page.context().setOffline(true);
	await expect(page.getByText(/^Offline/).last()).toBeVisible();
	await getButton(page, "Send").click();
	await getButton(page, "Back").click();
	await page.getByRole("tab", { name: "Profile" }).click();
	await getButton(page, "Sign Out").click();
	await expect(getButton(page, "Discard and sign out")).toBeVisible();
	await captureScreen(page, "my-profile--sign-out");
});

test("Profiles with a long name", async ({ openApp }) => {
	const user = await createInfluencerWithProfile(LONG_PROFILE);
	await createDeal({ influencer: user, status: "paid" });
	const page = await openApp({ user, location: "/profile" });
	await expect(page.getByText(LONG_NAME)).toBeVisible();
	await captureNarrowScreen(page, "my-profile");

	await getButton(page, "Edit Profile").click();
	await captureNarrowScreen(page, "edit-profile");

	const ownerPage = await openApp({
		user: await createOwner(),
		location: `/users/${user.id}`,
	});
	await expect(ownerPage.getByText(LONG_NAME)).toBeVisible();
	await captureNarrowScreen(ownerPage, "user-profile");
});

test("Another user's profile", async ({ openApp }) => {
	const influencer = await createInfluencerWithProfile();
	const { owner } = await createDeal({ influencer, status: "paid" });
	await createDeal({ owner, influencer, status: "paid" });
	const page = await openApp({
		user: owner,
		location: `/users/${influencer.id}`,
	});
	await expect(page.getByText("@tessmoves")).toBeVisible();
	await captureScreen(page, "user-profile");

	await getButton(page, "More options").click();
	await captureScreen(page, "user-profile--menu");

	await getButton(page, "Block").click();
	await expect(page.getByText("Block Tess Adeyemi?")).toBeVisible();
	await captureScreen(page, "user-profile--block");

	await getButton(page, "Block").last().click();
	await expect(page.getByText("You blocked this person")).toBeVisible();
	await captureScreen(page, "user-profile--blocked");

	const influencerPage = await openApp({
		user: influencer,
		location: `/users/${owner.id}`,
	});
	await expect(influencerPage.getByText("Mara Voss").last()).toBeVisible();
	await captureScreen(influencerPage, "user-profile--owner");
});

test("Another user's profile without data", async ({ openApp }) => {
	const { id } = await createInfluencer();
	const page = await openApp({ user: await createOwner() });
	await hangRoute(page, `/users/${id}`);
	await page.goto(`/users/${id}`);
	await expect(
		page.getByRole("heading", { name: "Profile", exact: true }),
	).toBeVisible();
	await captureScreen(page, "user-profile--loading");

	await failRoute(page, `/users/${id}`);
	await page.reload();
	await expect(getButton(page, "Retry")).toBeVisible();
	await captureScreen(page, "user-profile--error");

	await page.unrouteAll();
	await getButton(page, "Retry").click();
	await expect(page.getByText("New on Cuebird")).toBeVisible();
	await captureScreen(page, "user-profile--new");
});

test("Change Password", async ({ openApp }) => {
	const page = await openApp({
		user: await createOwner(),
		location: "/account/password",
	});
	await page.getByLabel("Current password").fill("not my password");
	await page.getByLabel("New password", { exact: true }).fill(TEST_PASSWORD);
	await page.getByLabel("Confirm new password").fill(TEST_PASSWORD);
	await captureScreen(page, "change-password");
	await captureNarrowScreen(page, "change-password");

	await getButton(page, "Save new password").click();
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen(page, "change-password--invalid");
});

test("Statements", async ({ openApp }) => {
	const user = await createOwner();
	await queryDatabase(
		"update users set created_at = now() - interval '2 years' where id = $1",
		[user.id],
	);
	const page = await openApp({ user, location: "/account/statements" });
	await expect(page.getByText("So far")).toBeVisible();
	await captureScreen(page, "statements");
	await captureNarrowScreen(page, "statements");
});
