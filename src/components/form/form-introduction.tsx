import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";

type Props = { title: string; message: string };

export function FormIntroduction({ title, message }: Props) {
	return (
		<View style={styles.introduction}>
			<Text role="heading" variant="title">
				{title}
			</Text>
			<Text color="secondary">{message}</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	introduction: { gap: theme.spacing.sm, paddingVertical: theme.spacing.sm },
}));
