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

jest.mock("expo-network", () => require("./expo-network"));

jest.mock("expo-crypto", () => ({
	randomUUID: require("node:crypto").randomUUID,
}));

jest.mock("expo-clipboard", () => {
	let text = "";
	return {
		getStringAsync: async () => text,
		setStringAsync: async (newText: string) => {
			text = newText;
			return true;
		},
	};
});

jest.mock("expo-web-browser", () => ({
	openBrowserAsync: jest.fn(async () => ({ type: "opened" })),
}));

// A test plays the native side by firing this element's events.
jest.mock("react-native-video", () => ({
	...jest.requireActual("react-native-video/lib/types"),
	__esModule: true,
	default: "Video",
	Video: "Video",
}));

jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("@gorhom/bottom-sheet/mock"),
}));

// expo-router's testing library installs this mock, which omits useReducedMotion.
jest.mock("react-native-reanimated/mock", () => ({
	...jest.requireActual("react-native-reanimated/mock"),
	useReducedMotion: () => false,
}));
