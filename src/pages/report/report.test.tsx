import { randomUUID } from "node:crypto";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { createChat } from "~test/factories/chat";
import { createDeal } from "~test/factories/request";
import { createOwner, type TestUser } from "~test/factories/user";
import { pressButtons } from "~test/flows/controls";
import { renderApp } from "~test/render-app";
import { queryDatabase } from "~test/server/environment";

const DESCRIPTION = "The post is no longer visible.";

async function fillReport(user: TestUser, description = DESCRIPTION) {
	const app = await renderApp({ user, location: "/report" });
	await app.actor.press(await screen.findByRole("radio", { name: "Content" }));
	fireEvent.changeText(screen.getByLabelText("Description"), description);
	return app;
}

async function getSavedRelatedId(user: TestUser) {
	await screen.findByRole("heading", { name: "Report sent" });
	const [report] = await queryDatabase<{ related_id: string | null }>(
		"select related_id from issue_reports where user_id = $1",
		[user.id],
	);
	return report?.related_id;
}

it("requires a category", async () => {
	const { actor } = await renderApp({
		user: await createOwner(),
		location: "/report",
	});
	fireEvent.changeText(
		await screen.findByLabelText("Description"),
		DESCRIPTION,
	);

	await actor.press(screen.getByRole("button", { name: "Submit" }));

	expect(await screen.findByRole("alert")).toHaveTextContent(
		"Choose what your report is about.",
	);
});

it.each([
	[19, "Use at least 20 characters."],
	[1001, "Use at most 1000 characters."],
])("refuses a description of %i characters", async (length, message) => {
	await fillReport(await createOwner(), "a".repeat(length));

	await pressButtons("Submit");

	expect(await screen.findByRole("alert")).toHaveTextContent(message);
});

it.each([
	["Requests", "request"],
	["Songs", "song"],
] as const)("saves a record picked under %s", async (kindName, recordName) => {
	const deal = await createDeal();
	const { actor } = await fillReport(deal.owner);

	await pressButtons(/^Choose a request/);
	await actor.press(await screen.findByRole("radio", { name: kindName }));
	const picker = within(screen.getByLabelText("Related to"));
	await actor.press(await picker.findByRole("button", { name: /Low Tide/ }));
	await pressButtons("Submit");

	expect(await getSavedRelatedId(deal.owner)).toBe(deal[recordName].id);
});

it("saves a conversation picked under Chats", async () => {
	const { influencer, conversation } = await createChat({
		ownerTexts: ["Hello"],
	});
	const { actor } = await fillReport(influencer);

	await pressButtons(/^Choose a request/);
	await actor.press(await screen.findByRole("radio", { name: "Chats" }));
	await pressButtons(/Mara Voss/);
	await pressButtons("Submit");

	expect(await getSavedRelatedId(influencer)).toBe(conversation.id);
});

it("saves no record after the picked one is removed", async () => {
	const { owner } = await createDeal();
	await fillReport(owner);
	await pressButtons(/^Choose a request/);
	await pressButtons(/Jules Park/);

	await pressButtons(/^Remove Low Tide/);
	await pressButtons("Submit");

	expect(await getSavedRelatedId(owner)).toBeNull();
});

it("asks to remove a linked record that the server refuses", async () => {
	const location = `/report?relatedId=${randomUUID()}&category=content`;
	const { actor } = await renderApp({ user: await createOwner(), location });
	fireEvent.changeText(
		await screen.findByLabelText("Description"),
		DESCRIPTION,
	);

	await actor.press(screen.getByRole("button", { name: "Submit" }));

	expect(await screen.findByRole("alert")).toHaveTextContent(
		/Remove it to send/,
	);
});

it("says that there is no record to pick", async () => {
	await fillReport(await createOwner());

	await pressButtons(/^Choose a request/);

	expect(await screen.findByText(/^Nothing here yet/)).toBeOnTheScreen();
});

it("says when to try again after too many reports, and keeps the text", async () => {
	const { network } = await fillReport(await createOwner());
	network.failRoute("POST /reports", {
		status: 429,
		code: "rate_limited",
		retryAfterSeconds: 600,
	});

	await pressButtons("Submit");

	expect(await screen.findByRole("alert")).toHaveTextContent(/in 10 minutes/);
	expect(screen.getByLabelText("Description")).toHaveDisplayValue(DESCRIPTION);
});
