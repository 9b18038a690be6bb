import { useMutation } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "~/api/error-message";
import { createStatementUrl } from "~/api/statement";
import { IconTile } from "~/components/item/icon-tile";
import { ListRow } from "~/components/item/list-row";
import { WriteButton } from "~/components/write-button";
import { DocumentIcon, DownloadIcon } from "~/primitives/icons";
import { showErrorToast } from "~/primitives/toast";

type Props = { year: number; isCurrentYear: boolean };

export function StatementRow({ year, isCurrentYear }: Props) {
	const { t } = useTranslation();
	const download = useMutation({
		// The system browser has a download manager, which an in-app one can lack.
		mutationFn: async () => openURL(await createStatementUrl(year)),
		onError: (error) => showErrorToast(getErrorMessage(error)),
	});
	return (
		<ListRow
			leading={<IconTile icon={DocumentIcon} />}
			title={String(year)}
			subtitle={t(
				`profile.statements.${isCurrentYear ? "currentYear" : "pastYear"}`,
			)}
			trailing={
				<WriteButton
					variant="outlined"
					size="small"
					icon={DownloadIcon}
					label={t("profile.statements.download")}
					aria-label={t("profile.statements.downloadYear", { year })}
					isLoading={download.isPending}
					onPress={() => download.mutate()}
				/>
			}
		/>
	);
}
