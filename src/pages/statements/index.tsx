import { useQuery } from "@tanstack/react-query";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { currentUserQuery } from "~/api/user";
import { ListRow } from "~/components/item/list-row";
import { QueryScrollView } from "~/components/screen/query-scroll-view";
import { Screen } from "~/components/screen/screen";
import { useRole } from "~/hooks/role";
import { Divider } from "~/primitives/divider";
import { SkeletonGroup } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { StatementRow } from "./statement-row";
import { getStatementYears } from "./years";

export function StatementsPage() {
	const { t } = useTranslation();
	const role = useRole();
	const userQuery = useQuery(currentUserQuery);
	const years =
		userQuery.data && getStatementYears(userQuery.data.createdAt, new Date());
	return (
		<Screen title={t("profile.statements.title")}>
			<QueryScrollView query={userQuery}>
				<Text color="secondary">{t(`profile.statements.intro.${role}`)}</Text>
				<View>
					{!years && (
						<SkeletonGroup>
							<ListRow title={undefined} />
						</SkeletonGroup>
					)}
					{years?.map((year, index) => (
						<Fragment key={year}>
							<StatementRow year={year} isCurrentYear={index === 0} />
							<Divider />
						</Fragment>
					))}
				</View>
			</QueryScrollView>
		</Screen>
	);
}
