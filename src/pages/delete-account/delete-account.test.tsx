import { fireEvent, screen } from "@testing-library/react-native";
import { createDeal } from "~test/factories/request";
import {
	createOwner,
	TEST_PASSWORD,
	type TestUser,
} from "~test/factories/user";
import { findButton } from "~test/flows/controls";
import { renderApp } from "~test/render-app";

async function submitDeletion(user: TestUser, password = TEST_PASSWORD) {
	const app = await renderApp({ user, location: "/account/delete" });
	fireEvent.changeText(await screen.findByLabelText("Password"), password);
	await app.actor.press(
		screen.getByRole("button", { name: "Delete my account" }),
	);
	return app;
}

it("deletes the account and opens Welcome", async () => {
	const user = await createOwner();

	const { device } = await submitDeletion(user);

	expect(await findButton("Sign up")).toBeOnTheScreen();
	expect(device.tokenStorage.read()).toBeNull();
	await expect(user.api.get("/users/me")).rejects.toThrow("unauthorized");
});

it("refuses a wrong password", async () => {
	await submitDeletion(await createOwner(), "wrong secret 1");

	expect(await screen.findByRole("alert")).toHaveTextContent(
		"That isn't your password.",
	);
});

it("lists the open deals that prevent the deletion", async () => {
	const { influencer } = await createDeal({ status: "accepted" });

	await submitDeletion(influencer);

	await screen.findByText("You have deals under way");
	expect(screen.getByRole("button", { name: /Low Tide/ })).toHaveTextContent(
		/Accepted.*Mara Voss/,
	);
});
