import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { QueryScrollView } from "~/components/screen/query-scroll-view";
import { Screen } from "~/components/screen/screen";
import type { QueryState } from "~/components/states/query-state";
import { Skeleton } from "~/primitives/skeleton";
import { SongSummary } from "./song-summary";

type Props = { title: string; query: QueryState };

/** Replaces a form while the song or request that it is about is loading or has failed to load. */
export function FormPlaceholder({ title, query }: Props) {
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
					<SongSummary song={undefined} subtitle={undefined} />
					<Skeleton style={styles.field} />
					<Skeleton style={styles.field} />
				</View>
			</QueryScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	form: { gap: theme.spacing.lg },
	field: { height: theme.sizes.control },
}));
