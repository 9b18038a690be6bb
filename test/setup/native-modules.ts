jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);

// FlashList 2.0.2 ships a jestSetup that replaces its own export with undefined.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const viewport = { x: 0, y: 0, width: 390, height: 4000 };
	return {
		...jest.requireActual(
			"@shopify/flash-list/dist/recyclerview/utils/measureLayout",
		),
		measureParentSize: () => viewport,
		measureFirstChildLayout: () => viewport,
		measureItemLayout: () => ({ ...viewport, height: 72 }),
	};
});
