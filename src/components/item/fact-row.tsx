import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconSource } from "~/primitives/icon";
import { TextOrSkeleton } from "~/primitives/skeleton";

type Props = {
	icon: IconSource;
	/** Undefined renders a skeleton. */
	text: string | undefined;
};

/** One point of an explanation, such as a consequence of an action. */
export function FactRow({ icon, text }: Props) {
	return (
		<View style={styles.row}>
			<Icon source={icon} size={20} />
			<View style={styles.text}>
				<TextOrSkeleton variant="secondary" skeletonWidth="80%">
					{text}
				</TextOrSkeleton>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 12, paddingVertical: 2 },
	text: { flex: 1 },
});
