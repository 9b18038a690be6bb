import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has the screen reader speak `message`. */
export function announceMessage(message: string): void {
	if (Platform.OS === "ios") {
		// Without the queue, each of a form's errors would cut off the one before it.
		AccessibilityInfo.announceForAccessibilityWithOptions(message, {
			queue: true,
		});
	} else {
		AccessibilityInfo.announceForAccessibility(message);
	}
}

/** Announces `message` when it appears or changes. `aria-live` works on Android only. */
export function useAnnouncement(message: string | undefined): void {
	useEffect(() => {
		if (message) announceMessage(message);
	}, [message]);
}
