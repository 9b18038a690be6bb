import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect, useMemo, useRef } from "react";
import { Controller, FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import type { Song, SongChanges } from "~/api/song";
import { FormScreen } from "~/components/form/form-screen";
import { FormTextField } from "~/components/form/form-text-field";
import { SelectField } from "~/components/form/select-field";
import { useFormSubmission } from "~/components/form/use-form-submission";
import { SectionTitle } from "~/components/section-title";
import { getGenreOptions } from "~/components/song/genre-options";
import { Text } from "~/primitives/text";
import { brandPalette, getSongPalette } from "~/theme/palettes";
import { AudioField } from "./audio-field";
import { BudgetFields } from "./budget-fields";
import { CoverField } from "./cover-field";
import { OpenDealsNotice } from "./open-deals-notice";
import { RequirementFields } from "./requirement-fields";
import {
	createSongSchema,
	getInitialValues,
	type SongValues,
	songFieldNames,
	toSongBody,
} from "./schema";
import { useMediaUploads } from "./use-media-uploads";

/** An absent ID keeps the song's file, and a null `coverId` removes its cover. */
export type SongBody = ReturnType<typeof toSongBody> &
	Pick<SongChanges, "audioId" | "coverId">;

type Props = {
	title: string;
	submitLabel: string;
	currency: string;
	/** The song to edit. */
	song?: Song;
	save: (body: SongBody) => Promise<Song>;
	onSaved: (song: Song) => void;
};

/** The screen of Upload New Song and Edit Song. */
export function SongForm({ song, currency, save, onSaved, ...texts }: Props) {
	const { t } = useTranslation();
	const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
	const { audioPercent, saveWithUploads } = useMediaUploads();
	const schema = useMemo(
		() => createSongSchema(currency, song),
		[currency, song],
	);
	const form = useForm<SongValues>({
		resolver: yupResolver(schema),
		defaultValues: getInitialValues(song),
	});
	const submission = useFormSubmission(form, {
		save: (values) =>
			saveWithUploads(values, ({ audioId, coverId }) =>
				save({
					...toSongBody(values),
					audioId,
					coverId: coverId ?? (values.savedCoverUrl ? undefined : null),
				}),
			),
		onSaved,
		fieldNames: songFieldNames,
	});

	// These fields take no focus, which is what brings another field's error into view.
	const { errors, submitCount } = form.formState;
	const hasPickerError = Boolean(errors.audio ?? errors.cover ?? errors.genre);
	useEffect(() => {
		if (submitCount > 0 && hasPickerError)
			scrollRef.current?.scrollTo({ y: 0 });
	}, [submitCount, hasPickerError]);

	function getSubmitLabel() {
		if (submission.isSubmitting && audioPercent !== undefined) {
			return t("songs.upload.progress", { percent: audioPercent });
		}
		return submission.errorMessage ? t("common.retry") : texts.submitLabel;
	}

	const hasNewAudio = !song || form.watch("audio") !== null;
	return (
		<FormProvider {...form}>
			<FormScreen
				title={texts.title}
				palette={song ? getSongPalette(song) : brandPalette}
				submission={submission}
				submitLabel={getSubmitLabel()}
				footerNote={hasNewAudio ? t("songs.upload.rights") : undefined}
				scrollRef={scrollRef}
			>
				{song?.hasOpenDeals && <OpenDealsNotice />}
				<AudioField
					isReplacement={song !== undefined}
					isDisabled={submission.isSubmitting}
					uploadPercent={audioPercent}
				/>
				<CoverField isDisabled={submission.isSubmitting} />
				<FormTextField
					control={form.control}
					name="title"
					label={t("songs.form.title")}
					autoCapitalize="words"
					autoComplete="off"
				/>
				<FormTextField
					control={form.control}
					name="artist"
					label={t("songs.form.artist")}
					autoCapitalize="words"
					autoComplete="off"
					autoCorrect={false}
				/>
				<Controller
					control={form.control}
					name="genre"
					render={({ field, fieldState }) => (
						<SelectField
							label={t("songs.form.genre")}
							options={getGenreOptions()}
							value={field.value}
							onChange={field.onChange}
							errorMessage={fieldState.error?.message}
						/>
					)}
				/>
				<BudgetFields
					currency={currency}
					usedCents={song && song.paidCents + song.committedCents}
				/>
				<SectionTitle title={t("songs.requirements.ownTitle")} />
				<Text variant="secondary" color="secondary">
					{t("songs.form.requirementsNote")}
				</Text>
				<RequirementFields />
			</FormScreen>
		</FormProvider>
	);
}
