import { t } from "i18next";
import type { ReactElement } from "react";
import { isNotFoundError } from "~/api/error";
import { getErrorMessage } from "~/api/error-message";
import { Notice } from "~/components/notice";
import { Button } from "~/primitives/button";
import { OfflineIcon, RetryIcon, WarningIcon } from "~/primitives/icons";
import { EmptyState } from "./empty-state";
import { NotFoundState } from "./not-found-state";

export type QueryState = {
	data: unknown;
	error: Error | null;
	isPaused: boolean;
	isFetching: boolean;
	refetch: () => Promise<unknown>;
};

/**
 * Returns what replaces a query's content: a missing record, or a failure with
 * nothing cached. Returns null while there is data or a skeleton to show.
 */
export function getQueryFallback(query: QueryState): ReactElement | null {
	if (isNotFoundError(query.error)) {
		return <NotFoundState />;
	}
	if (query.data !== undefined) return null;
	if (query.isPaused) {
		return (
			<EmptyState
				icon={OfflineIcon}
				title={t("common.offlineUncached.title")}
				message={t("common.offlineUncached.message")}
			/>
		);
	}
	if (!query.error) return null;
	return (
		<EmptyState
			icon={WarningIcon}
			title={t("common.loadFailed")}
			message={getErrorMessage(query.error)}
			action={
				<Button
					icon={RetryIcon}
					label={t("common.retry")}
					isLoading={query.isFetching}
					onPress={() => void query.refetch()}
				/>
			}
		/>
	);
}

/** Says that the cached data on screen could not be refreshed. */
export function RefreshErrorNotice({ query }: { query: QueryState }) {
	if (!query.error || query.data === undefined || query.isPaused) return null;
	return (
		<Notice
			tone="error"
			icon={WarningIcon}
			title={t("common.refreshFailed")}
			message={getErrorMessage(query.error)}
			action={
				<Button
					variant="outlined"
					size="small"
					label={t("common.retry")}
					isLoading={query.isFetching}
					onPress={() => void query.refetch()}
				/>
			}
		/>
	);
}
