import { screen } from "@testing-library/react-native";
import { createOwner } from "~test/factories/user";
import { pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";
import { queryDatabase } from "~test/server/environment";

it("confirms a Payment report of 30 characters, and saves it as open", async () => {
	const user = await createOwner();
	const description = "My card was charged two times.";
	const { actor } = await renderApp({ user, location: "/profile" });

	await pressButtons("Report an Issue");
	await actor.press(await screen.findByRole("radio", { name: "Payment" }));
	await actor.paste(screen.getByLabelText("Description"), description);
	await actor.press(screen.getByRole("button", { name: "Submit" }));

	expect(
		await screen.findByRole("heading", { name: "Report sent" }),
	).toBeOnTheScreen();
	const reports = await queryDatabase(
		"select category, description, status from issue_reports where user_id = $1",
		[user.id],
	);
	expect(reports).toEqual([
		{ category: "payment", description, status: "open" },
	]);
});
