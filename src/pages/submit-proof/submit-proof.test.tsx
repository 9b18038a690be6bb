import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { createDeal } from "~test/factories/request";
import { spendBudget } from "~test/factories/request-situation";
import { fillField, pressButtons } from "~test/flows/controls";
import { renderRequest } from "~test/flows/request";

const TIKTOK_URL = "https://www.tiktok.com/@jules/video/6101";
const YOUTUBE_URL = "https://youtu.be/dX3kPz9q610";

type Deal = Awaited<ReturnType<typeof createDeal>>;

function renderProofForm({ influencer, request }: Deal) {
	return renderRequest(influencer, request, "/proof");
}

function getLinkTexts() {
	return screen.getAllByLabelText(/^Link \d$/).map(({ props }) => props.value);
}

describe("an accepted request", () => {
	let deal: Deal;

	beforeAll(async () => {
		deal = await createDeal({ status: "accepted" });
	});

	it("asks for a link when there is none", async () => {
		await renderProofForm(deal);

		await pressButtons("Send proof");

		expect(await screen.findByText("Add a link to your post.")).toBeVisible();
	});

	it("pastes the links of share-sheet text, one per field", async () => {
		await setStringAsync(`Look! ${TIKTOK_URL}, and youtu.be/dX3kPz9q610.`);
		await renderProofForm(deal);

		await pressButtons("Paste");

		await screen.findByLabelText("Link 2");
		expect(getLinkTexts()).toEqual([TIKTOK_URL, YOUTUBE_URL]);
	});

	it("splits links that the keyboard pastes into a field", async () => {
		await renderProofForm(deal);

		await fillField("Link 1", `${TIKTOK_URL}\n${YOUTUBE_URL}`);

		expect(getLinkTexts()).toEqual([TIKTOK_URL, YOUTUBE_URL]);
	});

	it("keeps five of six pasted links, and says so", async () => {
		const urls = [1, 2, 3, 4, 5, 6].map((number) => `${TIKTOK_URL}${number}`);
		await setStringAsync(urls.join(" "));
		await renderProofForm(deal);

		await pressButtons("Paste");

		expect(await screen.findByText(/holds up to 5 links/)).toBeOnTheScreen();
		expect(getLinkTexts()).toEqual(urls.slice(0, 5));
	});

	it("says when the clipboard holds no link", async () => {
		await setStringAsync("Hello");
		await renderProofForm(deal);

		await pressButtons("Paste");

		expect(
			await screen.findByText(/no link on your clipboard/),
		).toBeOnTheScreen();
	});

	it("removes the chosen link", async () => {
		await renderProofForm(deal);
		await fillField("Link 1", `${TIKTOK_URL} ${YOUTUBE_URL}`);

		await pressButtons("Remove link 1");

		expect(getLinkTexts()).toEqual([YOUTUBE_URL]);
	});

	it.each([
		[TIKTOK_URL, "You already added this one."],
		[`${TIKTOK_URL}?is_from_webapp=1`, "You already added this one."],
		["https://www.tiktok.com/@jules", /profile or a sound page/],
		["https://user:secret@example.com/1", /without a username or password/],
	])(
		"refuses %s under its own field, past a blank one",
		async (url, expectedError) => {
			await renderProofForm(deal);
			await fillField("Link 1", TIKTOK_URL);
			await pressButtons("Add link", "Add link");

			await fillField("Link 3", url);
			await pressButtons("Send proof");

			expect(await screen.findByHintText(expectedError)).toHaveAccessibleName(
				"Link 3",
			);
		},
	);
});

it("refuses a post that was already paid on this song", async () => {
	const paidDeal = await createDeal({ status: "paid" });
	const deal = await createDeal({ ...paidDeal, status: "accepted" });
	await renderProofForm(deal);

	await fillField("Link 1", paidDeal.request.proofLinks[0]?.url ?? "");
	await pressButtons("Send proof");

	expect(await screen.findByText(/already paid for this post/)).toBeVisible();
});

it("shows the reason of the decline above a resubmission", async () => {
	await renderProofForm(await createDeal({ status: "declined" }));

	expect(await screen.findByText(/cannot be heard in this post/)).toBeVisible();
});

it("keeps a resubmission that no longer fits, and says that the owner was asked", async () => {
	const deal = await createDeal({ status: "declined", budgetCents: 10_000 });
	await spendBudget(deal.owner, deal.song, 9000);
	await renderProofForm(deal);

	await fillField("Link 1", TIKTOK_URL);
	await pressButtons("Send proof");

	expect(await screen.findByText(/We asked Mara Voss to add/)).toBeVisible();
	expect(getLinkTexts()).toEqual([TIKTOK_URL]);
});
