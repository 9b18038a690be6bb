import { useTranslation } from "react-i18next";
import { Button } from "~/primitives/button";
import { NoResultsIcon } from "~/primitives/icons";
import { EmptyState } from "./empty-state";

type Props = { search: string; onClear: () => void };

export function NoResults({ search, onClear }: Props) {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={NoResultsIcon}
			title={t("common.noResults.title", { search })}
			message={t("common.noResults.message")}
			action={
				<Button
					variant="outlined"
					label={t("common.noResults.action")}
					onPress={onClear}
				/>
			}
		/>
	);
}
