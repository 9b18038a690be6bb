import type { ReactNode } from "react";
import {
	getQueryFallback,
	type QueryState,
	RefreshErrorNotice,
} from "~/components/states/query-state";
import { ScreenScrollView } from "./screen-scroll-view";

type Props = {
	query: QueryState;
	/** The content, which renders its own skeleton while the query has no data. */
	children: ReactNode;
};

/** The body of a detail `Screen`, with its error, offline and not-found states. */
export function QueryScrollView({ query, children }: Props) {
	return (
		<ScreenScrollView onRefresh={query.refetch}>
			{getQueryFallback(query) ?? (
				<>
					<RefreshErrorNotice query={query} />
					{children}
				</>
			)}
		</ScreenScrollView>
	);
}
