import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { flattenPages } from "~/api/pagination";
import { blockedUsersQuery } from "~/api/safety";
import type { UserSummary } from "~/api/user";
import { Avatar } from "~/components/image/avatar";
import { ListRow } from "~/components/item/list-row";
import { UnblockButton } from "~/components/safety/unblock-button";
import { PagedList } from "~/components/screen/paged-list";
import { Screen } from "~/components/screen/screen";
import { EmptyState } from "~/components/states/empty-state";
import { Button } from "~/primitives/button";
import { BlockIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { goBack } from "~/utils/navigation";

function renderUser(user: UserSummary | undefined) {
	return (
		<ListRow
			leading={<Avatar user={user} />}
			title={user?.fullName}
			lineCount={2}
			trailing={user && <UnblockButton user={user} />}
		/>
	);
}

export function BlockedUsersPage() {
	const { t } = useTranslation();
	const query = useInfiniteQuery(blockedUsersQuery);
	const users = query.data && flattenPages(query.data);
	return (
		<Screen title={t("safety.blockedUsers.title")}>
			<PagedList
				query={query}
				items={users}
				renderItem={renderUser}
				header={
					users?.[0] && (
						<Text color="secondary">{t("safety.blockedUsers.intro")}</Text>
					)
				}
				emptyState={
					<EmptyState
						icon={BlockIcon}
						title={t("safety.blockedUsers.emptyTitle")}
						message={t("safety.blockedUsers.emptyMessage")}
						action={
							<Button
								variant="outlined"
								label={t("safety.blockedUsers.emptyAction")}
								onPress={goBack}
							/>
						}
					/>
				}
			/>
		</Screen>
	);
}
