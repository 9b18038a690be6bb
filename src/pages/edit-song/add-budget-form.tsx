import { yupResolver } from "@hookform/resolvers/yup";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Song, SongChanges } from "~/api/song";
import { FormScreen } from "~/components/form/form-screen";
import { useFormSubmission } from "~/components/form/use-form-submission";
import { Cover } from "~/components/image/cover";
import { ListRow } from "~/components/item/list-row";
import { BudgetFields } from "~/components/song-form/budget-fields";
import { OpenDealsNotice } from "~/components/song-form/open-deals-notice";
import {
	createBudgetSchema,
	toBudgetBody,
} from "~/components/song-form/schema";
import { getSongPalette } from "~/theme/palettes";
import { formatAmountInput } from "~/utils/format-number";

type Props = {
	song: Song;
	save: (changes: SongChanges) => Promise<Song>;
	onSaved: () => void;
};

/** The part of a song that can change while it has open deals. */
export function AddBudgetForm({ song, save, onSaved }: Props) {
	const { t } = useTranslation();
	const form = useForm({
		resolver: yupResolver(createBudgetSchema(song.currency, song.budgetCents)),
		defaultValues: {
			budget: formatAmountInput(song.budgetCents),
			active: song.active,
		},
	});
	const submission = useFormSubmission(form, {
		save: (values) => save(toBudgetBody(values)),
		onSaved,
		fieldNames: { budgetCents: "budget" },
	});

	return (
		<FormProvider {...form}>
			<FormScreen
				title={t("songs.edit.addBudgetTitle")}
				palette={getSongPalette(song)}
				submission={submission}
				submitLabel={t("songs.edit.submit")}
			>
				<ListRow
					leading={<Cover song={song} />}
					title={song.title}
					subtitle={song.artist}
				/>
				<BudgetFields
					currency={song.currency}
					usedCents={song.paidCents + song.committedCents}
				/>
				{song.hasOpenDeals && <OpenDealsNotice />}
			</FormScreen>
		</FormProvider>
	);
}
