import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Schemas } from "~/api/client";
import { getLegalDocumentQuery } from "~/api/legal";
import { QueryScrollView } from "~/components/screen/query-scroll-view";
import { Screen } from "~/components/screen/screen";
import { Skeleton, SkeletonGroup, TextOrSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { formatDate } from "~/utils/format-time";

export function LegalPage() {
	const { t } = useTranslation();
	const { document: name } = useLocalSearchParams<{
		document: Schemas["LegalDocumentName"];
	}>();
	const query = useQuery(getLegalDocumentQuery(name));
	const document = query.data;

	return (
		<Screen>
			<QueryScrollView query={query}>
				<View style={styles.section}>
					<TextOrSkeleton role="heading" variant="title">
						{document?.title}
					</TextOrSkeleton>
					<TextOrSkeleton color="secondary" skeletonWidth="40%">
						{document &&
							// A date without a time would be read as UTC, and show the day before west of it.
							t("auth.legalUpdated", {
								date: formatDate(`${document.updatedOn}T00:00`),
							})}
					</TextOrSkeleton>
				</View>
				{!document && (
					<SkeletonGroup>
						<Skeleton style={styles.skeleton} />
					</SkeletonGroup>
				)}
				{document?.sections.map(({ heading, paragraphs }) => (
					<View key={heading} style={styles.section}>
						<Text role="heading" variant="section" weight="medium">
							{heading}
						</Text>
						{paragraphs.map((paragraph) => (
							<Text key={paragraph} selectable color="secondary">
								{paragraph}
							</Text>
						))}
					</View>
				))}
			</QueryScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	section: { gap: theme.spacing.sm, paddingBottom: theme.spacing.sm },
	skeleton: { height: 320 },
}));
