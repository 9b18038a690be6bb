import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import {
	getQueryFallback,
	RefreshErrorNotice,
} from "~/components/states/query-state";
import { Button } from "~/primitives/button";
import { Divider } from "~/primitives/divider";
import { SkeletonGroup } from "~/primitives/skeleton";
import { Spinner } from "~/primitives/spinner";
import { useScreenLayout } from "./screen-context";
import { useContentPadding } from "./use-content-padding";
import { type PagedQuery, useNextPage } from "./use-next-page";
import { useRefreshControl } from "./use-refresh-control";

const SKELETON_KEYS = ["a", "b", "c", "d", "e", "f"];

type Props<Item> = {
	query: PagedQuery;
	/** Undefined until the first page has loaded. */
	items: Item[] | undefined;
	/** Called with undefined for a skeleton. */
	renderItem: (item: Item | undefined, index: number) => ReactElement;
	emptyState: ReactElement;
	header?: ReactNode;
	columnCount?: number;
	hasDividers?: boolean;
	/** Replaces `query.refetch` for a pull, when the header has data of its own. */
	onRefresh?: () => Promise<unknown>;
};

/** The body of a list `Screen`, with its loading, empty, error and paging states. */
export function PagedList<Item extends { id: string }>({
	query,
	items,
	renderItem,
	emptyState,
	header,
	columnCount = 1,
	hasDividers = columnCount === 1,
	onRefresh = query.refetch,
}: Props<Item>) {
	const { onScroll } = useScreenLayout();
	const padding = useContentPadding();
	const refreshControl = useRefreshControl(onRefresh);
	const loadNextPage = useNextPage(query, items?.length ?? 0);
	const skeletons = (
		<Skeletons columnCount={columnCount} renderItem={renderItem} />
	);

	return (
		<FlashList
			data={items}
			keyExtractor={(item) => item.id}
			renderItem={({ item, index }) => renderItem(item, index)}
			numColumns={columnCount}
			ItemSeparatorComponent={hasDividers ? Divider : undefined}
			ListHeaderComponent={
				<View style={styles.header}>
					{header}
					{!query.isFetchNextPageError && <RefreshErrorNotice query={query} />}
				</View>
			}
			ListEmptyComponent={
				items ? emptyState : (getQueryFallback(query) ?? skeletons)
			}
			ListFooterComponent={<NextPageFooter query={query} />}
			onEndReached={loadNextPage}
			onEndReachedThreshold={1}
			onScroll={onScroll}
			refreshControl={refreshControl}
			// A new first row must be visible, and the default would keep the old one in place.
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			contentContainerStyle={padding}
		/>
	);
}

type SkeletonsProps = {
	columnCount: number;
	renderItem: (item: undefined, index: number) => ReactElement;
};

function Skeletons({ columnCount, renderItem }: SkeletonsProps) {
	return (
		<SkeletonGroup style={styles.skeletons}>
			{SKELETON_KEYS.map((key, index) => (
				<View key={key} style={styles.skeleton(columnCount)}>
					{renderItem(undefined, index)}
				</View>
			))}
		</SkeletonGroup>
	);
}

function NextPageFooter({ query }: { query: PagedQuery }) {
	const { t } = useTranslation();
	if (!query.hasNextPage || query.isPaused) return null;
	return (
		<View style={styles.footer}>
			{query.isFetchNextPageError ? (
				<Button
					variant="outlined"
					size="small"
					label={t("common.retry")}
					isLoading={query.isFetching}
					onPress={() => void query.fetchNextPage()}
				/>
			) : (
				<Spinner />
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: { gap: theme.spacing.sm, paddingBottom: theme.spacing.xs },
	skeletons: { flexDirection: "row", flexWrap: "wrap" },
	skeleton: (columnCount: number) => ({ width: `${100 / columnCount}%` }),
	footer: { alignItems: "center", paddingTop: theme.spacing.md },
}));
