import { useTranslation } from "react-i18next";
import type { Song } from "~/api/song";
import { TextOrSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { formatMoney } from "~/utils/format-number";

type Props = {
	/** Undefined renders a skeleton. */
	song: Song | undefined;
};

export function RemainingBudget({ song }: Props) {
	const { t } = useTranslation();
	if (!song) return <TextOrSkeleton variant="heading" skeletonWidth={160} />;
	return (
		<Text variant="heading">
			{formatMoney(song.remainingCents, song.currency)}{" "}
			<Text variant="secondary" color="secondary">
				{t("songs.budget.remaining")}
			</Text>
		</Text>
	);
}
