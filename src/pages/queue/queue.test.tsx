import { screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import { createOwner, type TestUser } from "~test/factories/user";
import { pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

const location = "/queue";

async function findAmounts() {
	const amounts = await screen.findAllByText(/^\$\d+\.00$/);
	return amounts.map(({ props }) => props.children);
}

describe("with two offers, a proof and an accepted deal", () => {
	let owner: TestUser;

	beforeAll(async () => {
		owner = await createOwner();
		await createDeal({ owner, amountCents: 9000 });
		await createDeal({ owner, amountCents: 4000 });
		await createDeal({ owner, amountCents: 7000, status: "proof_submitted" });
		await createDeal({ owner, amountCents: 1000, status: "accepted" });
	});

	it("opens from My Songs and lists what waits, by deadline", async () => {
		await renderApp({ user: owner });

		await pressButtons(/3 waiting for you/);

		await screen.findByText("In review");
		expect(await findAmounts()).toEqual(["$70.00", "$90.00", "$40.00"]);
	});

	it("sorts the offers by amount", async () => {
		const { actor } = await renderApp({ user: owner, location });

		await actor.press(await screen.findByRole("radio", { name: "Offers" }));
		await pressButtons(/^Sort by/);
		await actor.press(screen.getByRole("radio", { name: "Lowest amount" }));

		expect(await findAmounts()).toEqual(["$40.00", "$90.00"]);
	});
});

it("drops an offer once it is answered", async () => {
	const { owner } = await createDeal();
	await renderApp({ user: owner, location });

	await pressButtons(/^Jules Park/, "Reject", "Reject offer");
	await screen.findByText("You rejected the offer");
	await pressButtons("Back");

	expect(await screen.findByText("You're all caught up")).toBeVisible();
});
