import "~/theme";
import "~/i18n";
import { format } from "node:util";
import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 15_000 });

let consoleErrors: string[] = [];

beforeEach(() => {
	// Responses of the real server arrive between a test's steps, outside any act() call.
	Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
	consoleErrors = [];
	jest.spyOn(console, "error").mockImplementation((...values) => {
		consoleErrors.push(format(...values));
	});
});

afterEach(() => {
	if (consoleErrors.length > 0) {
		throw new Error(`console.error was called:\n${consoleErrors.join("\n\n")}`);
	}
});
