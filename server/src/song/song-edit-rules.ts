import { isDeepStrictEqual } from "node:util";
import { FieldErrorsException } from "../exceptions/api-exception";
import { SongHasOpenDealsException } from "./song.exceptions";
import type { SongRow } from "./song.table";

/** What an influencer agreed to use; fixed while the song has an open deal. */
const AGREED_COLUMNS = [
	"title",
	"artist",
	"genre",
	"audioId",
	"coverId",
	"contentRequirements",
] as const;

/** A column that is sent with its current value is not an edit. */
export function assertEditAllowed(
	song: SongRow,
	changes: Partial<SongRow>,
): void {
	const { budgetCents = song.budgetCents } = changes;
	const changesAgreedColumn = AGREED_COLUMNS.some(
		(column) =>
			changes[column] !== undefined &&
			!isDeepStrictEqual(changes[column], song[column]),
	);
	if (
		song.openDealCount > 0 &&
		(changesAgreedColumn || budgetCents < song.budgetCents)
	) {
		throw new SongHasOpenDealsException(song);
	}
	if (budgetCents < song.paidCents + song.committedCents) {
		throw new FieldErrorsException({ budgetCents: "below_spent" });
	}
}
