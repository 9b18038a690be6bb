import { screen } from "@testing-library/react-native";
import { createChat, getMessageTexts } from "~test/factories/chat";
import { renderApp } from "~test/render-app";

it("shows a message as Queued while offline and as Sent after reconnecting", async () => {
	const { owner, influencer, conversation, location } = await createChat();
	const { actor, network } = await renderApp({ user: influencer, location });
	const input = await screen.findByLabelText("Message");
	network.goOffline();

	await actor.paste(input, "I'll send the link tonight.");
	await actor.press(screen.getByRole("button", { name: "Send" }));
	expect(await screen.findByText("Queued")).toBeOnTheScreen();

	network.goOnline();
	expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
	expect(await getMessageTexts(owner, conversation)).toEqual([
		"I'll send the link tonight.",
	]);
});
