import "~/theme";
import "~/i18n";
import { render, screen, userEvent } from "@testing-library/react-native";
import { CrashPage } from ".";

it("renders the screen again on Retry", async () => {
	const retry = jest.fn();
	render(<CrashPage error={new Error("render failed")} retry={retry} />);

	await userEvent.press(screen.getByRole("button", { name: "Retry" }));

	expect(retry).toHaveBeenCalledTimes(1);
});
