import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { UserSummary } from "~/api/user";
import { Avatar } from "~/components/image/avatar";
import { TextOrSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";

type Props = {
	/** Undefined renders a skeleton. */
	user: (UserSummary & { bio?: string | null }) | undefined;
	subtitle: string | undefined;
};

export function ProfileHeader({ user, subtitle }: Props) {
	return (
		<View style={styles.header}>
			<View style={styles.identity}>
				<Avatar user={user} size={80} />
				<View style={styles.texts}>
					<TextOrSkeleton variant="heading">{user?.fullName}</TextOrSkeleton>
					<TextOrSkeleton
						variant="secondary"
						color="secondary"
						skeletonWidth="40%"
					>
						{subtitle}
					</TextOrSkeleton>
				</View>
			</View>
			{user?.bio && <Text>{user.bio}</Text>}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: { gap: 12 },
	// A name that does not fit beside the avatar moves under it.
	identity: {
		flexWrap: "wrap",
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.md,
	},
	texts: { flexGrow: 1, maxWidth: "100%", gap: 2 },
}));
