import { StyleSheet } from "react-native-unistyles";
import {
	FormPlaceholder,
	type FormPlaceholderProps,
} from "~/components/form/form-placeholder";
import { Skeleton } from "~/primitives/skeleton";
import { SongSummary } from "./song-summary";

export function RequestFormPlaceholder(props: FormPlaceholderProps) {
	return (
		<FormPlaceholder {...props}>
			<SongSummary song={undefined} subtitle={undefined} />
			<Skeleton style={styles.field} />
			<Skeleton style={styles.field} />
		</FormPlaceholder>
	);
}

const styles = StyleSheet.create((theme) => ({
	field: { height: theme.sizes.control },
}));
