import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import { type ContentColor, getContentColor } from "./text";

export function Spinner({ color = "neutral" }: { color?: ContentColor }) {
	const { theme } = useUnistyles();
	return (
		<ActivityIndicator aria-hidden color={getContentColor(theme, color)} />
	);
}
