import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import {
	FormPlaceholder,
	type FormPlaceholderProps,
} from "~/components/form/form-placeholder";
import { Skeleton, TextOrSkeleton } from "~/primitives/skeleton";

const FIELD_KEYS = ["title", "artist", "genre", "budget"];

export function SongFormPlaceholder(props: FormPlaceholderProps) {
	return (
		<FormPlaceholder {...props}>
			<Skeleton style={styles.picker} />
			<Skeleton style={styles.picker} />
			{FIELD_KEYS.map((key) => (
				<View key={key} style={styles.field}>
					<TextOrSkeleton variant="secondary" skeletonWidth="25%" />
					<Skeleton style={styles.input} />
				</View>
			))}
		</FormPlaceholder>
	);
}

const styles = StyleSheet.create((theme) => ({
	picker: { height: 82, borderRadius: theme.radius.card },
	field: { gap: 6 },
	input: { height: theme.sizes.control },
}));
