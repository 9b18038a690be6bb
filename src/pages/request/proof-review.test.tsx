import { randomInt } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { getAnnouncements } from "~test/announcements";
import { createDeal } from "~test/factories/request";
import { createProofInReview } from "~test/factories/request-situation";
import { createOwner } from "~test/factories/user";
import { findButton, pressButtons } from "~test/flows/controls";
import { renderRequest } from "~test/flows/request";

it("opens a labelled link in the browser", async () => {
	const url = "https://www.tiktok.com/@tessmoves/video/5101";
	const { owner, request } = await createProofInReview([url]);
	const { actor } = await renderRequest(owner, request);

	await actor.press(
		await screen.findByRole("link", { name: /^TikTok post by @tessmoves/ }),
	);

	expect(openBrowserAsync).toHaveBeenCalledWith(url);
});

// Both presets share one database, in which a repeated link gets a warning of its own.
const postId = randomInt(1e9, 1e10);

it.each([
	[`https://www.tiktok.com/@stranger/video/${postId}`, /handle isn't on/],
	[`https://vm.tiktok.com/ZM${postId}/`, /can't be compared with full links/],
	[`https://clips.example.com/${postId}`, /^clips\.example\.com\. Not a link/],
])("flags %s", async (url, expectedName) => {
	const { owner, request } = await createProofInReview([url]);

	await renderRequest(owner, request);

	expect(await screen.findByRole("link", { name: expectedName })).toBeVisible();
});

it("says that a recognized post is paid automatically without a review", async () => {
	const { owner, request } = await createDeal({ status: "proof_submitted" });

	await renderRequest(owner, request);

	expect(
		await screen.findByLabelText(
			/^Now\. Review the proof.*3 days left.*paid automatically/,
		),
	).toBeVisible();
});

it("disables Approve and says why without a payment account", async () => {
	const owner = await createOwner({ paymentOutcome: "none" });
	const { request } = await createDeal({ owner, status: "proof_submitted" });

	await renderRequest(owner, request);

	expect(await findButton(/^Approve/)).toBeDisabled();
	expect(await findButton(/payment setup|set up payment/i)).toBeVisible();
});

it("announces Paid once the payment has settled", async () => {
	const { owner, request } = await createDeal({ status: "proof_submitted" });
	await renderRequest(owner, request);

	await pressButtons(/^Approve/, /^Pay /);

	await waitFor(() => expect(getAnnouncements()).toContain("Paid"));
});
