import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { flattenPages, type Page } from "~/api/pagination";
import { Cover } from "~/components/image/cover";
import { ListRow } from "~/components/item/list-row";
import {
	getQueryFallback,
	type QueryState,
} from "~/components/states/query-state";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";

type Props<Item> = {
	query: QueryState & {
		data: { pages: Page<Item>[] } | undefined;
		hasNextPage: boolean;
		isFetchingNextPage: boolean;
		fetchNextPage: () => Promise<unknown>;
	};
	renderItem: (item: Item) => ReactNode;
};

/** Pages by a button, because the sheet around it already scrolls. */
export function RecordList<Item extends { id: string }>({
	query,
	renderItem,
}: Props<Item>) {
	const { t } = useTranslation();
	const items = flattenPages(query.data);
	if (!query.data) {
		return (
			getQueryFallback(query) ?? (
				<ListRow title={undefined} leading={<Cover song={undefined} />} />
			)
		);
	}
	if (items.length === 0) {
		return <Text color="secondary">{t("safety.report.noRecords")}</Text>;
	}
	return (
		<View>
			{items.map((item) => (
				<View key={item.id}>{renderItem(item)}</View>
			))}
			{query.hasNextPage && (
				<Button
					variant="plain"
					label={t("safety.report.showMore")}
					isLoading={query.isFetchingNextPage}
					onPress={() => void query.fetchNextPage()}
				/>
			)}
		</View>
	);
}
