import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { UserSummary } from "~/api/user";
import { Text } from "~/primitives/text";
import { generatePalette } from "~/theme/palettes";
import { getInitials } from "~/utils/initials";
import { RemoteImage } from "./remote-image";

type Props = {
	/** Undefined renders a skeleton. */
	user: UserSummary | undefined;
	size?: number;
};

export function Avatar({ user, size = 48 }: Props) {
	const fill = user && generatePalette(user.id)[0];
	return (
		<View aria-hidden style={styles.frame(size, fill)}>
			{user?.photoUrl && <RemoteImage url={user.photoUrl} size={size} />}
			{user && !user.photoUrl && (
				<Text
					weight="medium"
					color="onArtwork"
					allowFontScaling={false}
					style={styles.initials(size)}
				>
					{getInitials(user.fullName)}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	frame: (size: number, fill: string | undefined) => ({
		width: size,
		height: size,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: theme.radius.round,
		backgroundColor: fill ?? theme.colors.divider,
	}),
	initials: (size: number) => ({
		fontSize: size * 0.36,
		lineHeight: size * 0.5,
	}),
}));
