import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { QueryScrollView } from "~/components/screen/query-scroll-view";
import { Screen } from "~/components/screen/screen";
import type { QueryState } from "~/components/states/query-state";
import { Skeleton, TextOrSkeleton } from "~/primitives/skeleton";

const FIELD_KEYS = ["title", "artist", "genre", "budget"];

type Props = { title: string; query: QueryState };

/** Stands in for `SongForm` while `query` loads, fails or finds nothing. */
export function SongFormPlaceholder({ title, query }: Props) {
	const { t } = useTranslation();
	return (
		<Screen title={title}>
			<QueryScrollView query={query}>
				<View
					accessible
					role="progressbar"
					aria-label={t("common.loading")}
					style={styles.form}
				>
					<Skeleton style={styles.picker} />
					<Skeleton style={styles.picker} />
					{FIELD_KEYS.map((key) => (
						<View key={key} style={styles.field}>
							<TextOrSkeleton variant="secondary" skeletonWidth="25%" />
							<Skeleton style={styles.input} />
						</View>
					))}
				</View>
			</QueryScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	form: { gap: theme.spacing.md },
	picker: { height: 82, borderRadius: theme.radius.card },
	field: { gap: 6 },
	input: { height: theme.sizes.control },
}));
