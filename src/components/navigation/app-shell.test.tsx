import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { getAnnouncements } from "~test/announcements";
import { createOwner } from "~test/factories/user";
import { renderApp } from "~test/render-app";

async function openThemeSheet() {
	const { actor } = await renderApp({
		user: await createOwner(),
		location: "/profile",
	});
	await actor.press(await screen.findByRole("button", { name: "Theme" }));
	await screen.findByRole("radio", { name: "Dark" });
}

it("hides the screen behind a sheet from screen readers", async () => {
	await openThemeSheet();

	expect(screen.queryByRole("button", { name: "Sign Out" })).toBeNull();
});

it("closes only the sheet on Android's Back", async () => {
	const subscription = jest.spyOn(BackHandler, "addEventListener");
	await openThemeSheet();

	await act(async () =>
		subscription.mock.lastCall?.[1]({
			type: "hardwareBackPress",
			timeStamp: 0,
		}),
	);

	expect(screen.queryByRole("radio", { name: "Dark" })).toBeNull();
	expect(screen.getByRole("button", { name: "Sign Out" })).toBeVisible();
});

it("announces going offline once, however many screens are mounted", async () => {
	const { network } = await renderApp({
		user: await createOwner(),
		location: "/account/blocked",
	});
	await screen.findByRole("button", { name: "Back" });

	await act(async () => network.goOffline());

	expect(getAnnouncements()).toEqual(["Offline."]);
});
