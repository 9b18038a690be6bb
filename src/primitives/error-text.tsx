import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Text } from "./text";

/** Shows `message`, if any, and announces it to screen readers. */
export function ErrorText({ message }: { message: string | undefined }) {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message);
	}, [message]);

	if (!message) return null;
	return (
		<Text role="alert" variant="secondary" color="error">
			{message}
		</Text>
	);
}
