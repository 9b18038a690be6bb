import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

const MAXIMUM_WORD_COUNT = 8;
// Scripts that have no spaces between words are matched anywhere, by a scan.
const SHORT_WORD =
	/^(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}])[\p{L}\p{N}]{1,2}$/u;

/**
 * Matches rows that contain every word of `search`, ignoring case and accents.
 * `searchText` is `to_search_text(...)` of a text that starts with a space.
 */
export function matchesSearch(searchText: SQLWrapper, search: string): SQL {
	const conditions = getSearchTerms(search).map(
		(term) => sql`${searchText} like to_search_pattern(${term})`,
	);
	return sql`(${sql.join(conditions, sql` and `)})`;
}

/** The index of the first word of `search`, not counting the leading space. */
export function findSearchIndex(searchText: SQLWrapper, search: string) {
	const [term] = getSearchTerms(search);
	// strpos() counts from 1.
	const offset = term.startsWith(" ") ? 1 : 2;
	return sql<number>`strpos(${searchText}, to_search_text(${term})) - ${offset}`;
}

/** Whether a trigram index can narrow `search`. It cannot for "%" or "投稿". */
export function hasTrigrams(search: string): boolean {
	return getSearchTerms(search).some((term) =>
		/^ |[\p{L}\p{N}]{3}/u.test(term),
	);
}

function getSearchTerms(search: string): string[] {
	const words = search.normalize().split(/\s+/, MAXIMUM_WORD_COUNT);
	// A word of under three characters has trigrams only as a word's prefix.
	return words.map((word) => (SHORT_WORD.test(word) ? ` ${word}` : word));
}
