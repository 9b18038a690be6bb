import { AccessibilityInfo, Platform } from "react-native";

/** Returns the messages that the screen reader was given in this test, oldest first. */
export function getAnnouncements(): string[] {
	const { mock } =
		Platform.OS === "ios"
			? jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
			: jest.mocked(AccessibilityInfo.announceForAccessibility);
	return mock.calls.map(([message]) => message);
}
