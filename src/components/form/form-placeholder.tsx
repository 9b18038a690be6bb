import type { ReactNode } from "react";
import { QueryScrollView } from "~/components/screen/query-scroll-view";
import { Screen } from "~/components/screen/screen";
import type { QueryState } from "~/components/states/query-state";
import { SkeletonGroup } from "~/primitives/skeleton";
import { spacing } from "~/theme/themes";

export type FormPlaceholderProps = { title: string; query: QueryState };

/** Replaces a form while `query` loads, fails or finds nothing. `children` is the form's skeleton. */
export function FormPlaceholder({
	title,
	query,
	children,
}: FormPlaceholderProps & { children: ReactNode }) {
	return (
		<Screen title={title}>
			<QueryScrollView query={query}>
				<SkeletonGroup style={{ gap: spacing.md }}>{children}</SkeletonGroup>
			</QueryScrollView>
		</Screen>
	);
}
