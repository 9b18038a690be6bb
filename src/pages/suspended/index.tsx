import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { settingsQuery } from "~/api/settings";
import { ActionBar } from "~/components/screen/action-bar";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll-view";
import { EmptyState } from "~/components/states/empty-state";
import { Button } from "~/primitives/button";
import { LockIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { clearSessionEndReason } from "~/state/session";

export function SuspendedPage() {
	const { t } = useTranslation();
	const operator = useQuery(settingsQuery).data?.operator;
	const closeButton = (
		<Button label={t("common.close")} onPress={clearSessionEndReason} />
	);
	return (
		<Screen isRoot footer={<ActionBar primary={closeButton} />}>
			<ScreenScrollView>
				<EmptyState
					icon={LockIcon}
					title={t("auth.suspended.title")}
					message={t("auth.suspended.message")}
				/>
				{operator && (
					<Text selectable align="center">
						{t("auth.suspended.contact", operator)}
					</Text>
				)}
			</ScreenScrollView>
		</Screen>
	);
}
