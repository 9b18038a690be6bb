import { useAnnouncement } from "./announcement";
import { Text } from "./text";

/** Shows `message`, if any, and announces it to screen readers. */
export function ErrorText({ message }: { message: string | undefined }) {
	useAnnouncement(message);
	if (!message) return null;
	return (
		<Text role="alert" variant="secondary" color="error">
			{message}
		</Text>
	);
}
