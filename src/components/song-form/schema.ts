import { t } from "i18next";
import { array, boolean, type InferType, mixed, object, string } from "yup";
import { getFieldErrorMessage } from "~/api/error-message";
import { enumValues, limits } from "~/api/generated/limits";
import type { NewSong, Song } from "~/api/song";
import {
	createAmountSchema,
	createFieldSchema,
	createTextSchema,
	getParsedValue,
	parseTypedAmount,
} from "~/components/form/schemas";
import type { AudioFile, LocalFile } from "~/device/types";
import { formatAmountInput } from "~/utils/format-number";
import { parseLink } from "~/utils/input/link";
import { cleanText } from "~/utils/input/text";
import { getAudioFileError } from "./audio-file";

const songLimits = limits.CreateSongDto;
const requirementLimits = limits.ContentRequirementsDto;
const INITIAL_DELIVERY_DAYS = 7;

function createAudioSchema(isRequired: boolean) {
	return mixed<AudioFile>()
		.nullable()
		.defined()
		.test((file, context) => {
			const missingMessage = isRequired ? t("songs.audio.required") : undefined;
			const message = file ? getAudioFileError(file) : missingMessage;
			return message ? context.createError({ message }) : true;
		});
}

function getDeliveryDaysError(text: string): string | undefined {
	const { minimum, maximum } = requirementLimits.deliveryDays;
	const digits = cleanText(text);
	const dayCount = Number(digits);
	return /^\d+$/.test(digits) && dayCount >= minimum && dayCount <= maximum
		? undefined
		: t("songs.form.deliveryDaysInvalid", { minimum, maximum });
}

function getSoundUrlError(text: string): string | undefined {
	if (cleanText(text) === "") return undefined;
	const result = parseLink(text);
	return "error" in result ? getFieldErrorMessage(result.error) : undefined;
}

export function createBudgetSchema(currency: string, minimumCents = 0) {
	const { minimum, maximum } = songLimits.budgetCents;
	return object({
		budget: createAmountSchema(
			{ minimum: Math.max(minimum, minimumCents), maximum },
			currency,
		),
		active: boolean().defined(),
	});
}

/** With `song`, the audio file is optional and the budget must cover what is spent. */
export function createSongSchema(currency: string, song?: Song) {
	const usedCents = song && song.paidCents + song.committedCents;
	return createBudgetSchema(currency, usedCents).shape({
		audio: createAudioSchema(!song),
		cover: mixed<LocalFile>().nullable().defined(),
		/** The song's current cover, until the user removes it. */
		savedCoverUrl: string().nullable().defined(),
		title: createTextSchema(songLimits.title),
		artist: createTextSchema(songLimits.artist),
		genre: string()
			.oneOf(enumValues.Genre)
			.required(t("songs.form.genreRequired")),
		brief: createTextSchema(requirementLimits.brief),
		platforms: array(string().oneOf(enumValues.Platform).defined()).defined(),
		deliveryDays: createFieldSchema(getDeliveryDaysError),
		soundUrl: createFieldSchema(getSoundUrlError),
	});
}

export type BudgetValues = InferType<ReturnType<typeof createBudgetSchema>>;
export type SongValues = InferType<ReturnType<typeof createSongSchema>>;

/** The form's field for each of the server's that has another name. */
export const songFieldNames = {
	audioId: "audio",
	coverId: "cover",
	budgetCents: "budget",
	"contentRequirements.brief": "brief",
	"contentRequirements.deliveryDays": "deliveryDays",
	"contentRequirements.soundUrl": "soundUrl",
} as const;

export function getInitialValues(song?: Song): Partial<SongValues> {
	const requirements = song?.contentRequirements;
	return {
		audio: null,
		cover: null,
		savedCoverUrl: song?.coverUrl ?? null,
		title: song?.title ?? "",
		artist: song?.artist ?? "",
		genre: song?.genre,
		budget: song ? formatAmountInput(song.budgetCents) : "",
		active: song?.active ?? true,
		brief: requirements?.brief ?? "",
		platforms: requirements?.platforms ?? [],
		deliveryDays: String(requirements?.deliveryDays ?? INITIAL_DELIVERY_DAYS),
		soundUrl: requirements?.soundUrl ?? "",
	};
}

export function toBudgetBody({ budget, active }: BudgetValues) {
	return { budgetCents: getParsedValue(parseTypedAmount(budget)), active };
}

/** Returns every field of the request body but the IDs of the uploads. */
export function toSongBody(values: SongValues): Omit<NewSong, "audioId"> {
	const soundUrl = cleanText(values.soundUrl);
	return {
		...toBudgetBody(values),
		title: cleanText(values.title),
		artist: cleanText(values.artist),
		genre: values.genre,
		contentRequirements: {
			brief: cleanText(values.brief) || null,
			platforms: values.platforms,
			deliveryDays: Number(cleanText(values.deliveryDays)),
			soundUrl: soundUrl ? getParsedValue(parseLink(soundUrl)) : null,
		},
	};
}
