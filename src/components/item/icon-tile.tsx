import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconSource } from "~/primitives/icon";

/** Leads a row that has no cover or avatar. */
export function IconTile({ icon }: { icon: IconSource }) {
	return (
		<View style={styles.tile}>
			<Icon source={icon} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	tile: {
		width: theme.sizes.touchTarget,
		height: theme.sizes.touchTarget,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.surface,
	},
}));
