import { t } from "i18next";
import { enumValues } from "~/api/generated/limits";

export function getGenreOptions() {
	return enumValues.Genre.map((genre) => ({
		value: genre,
		label: t(`songs.genres.${genre}`),
	}));
}
