import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

const MAXIMUM_WORD_COUNT = 8;
// Scripts that have no spaces between words are matched anywhere.
const SHORT_WORD =
	/^(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}])[\p{L}\p{N}]{1,2}$/u;
const TERM_WITH_TRIGRAM = /^ |[\p{L}\p{N}]{3}/u;

const SEARCH_TERMS = sql`${sql.placeholder("searchTerms")}::text[]`;

// A row matches when it contains every term, ignoring case and accents. Each
// `searchText` below is `to_search_text(...)` of a text that starts with a space.

export function getSearchTerms(search: string): string[] {
	const words = search.normalize().split(/\s+/, MAXIMUM_WORD_COUNT);
	// A word of under three characters has trigrams only as a word's prefix.
	return words.map((word) => (SHORT_WORD.test(word) ? ` ${word}` : word));
}

/**
 * For a scan: it uses no index, so a query with it can be prepared. Takes the
 * placeholder `searchTerms`.
 */
export function containsTerms(searchText: SQLWrapper): SQL {
	// As a subquery, the patterns are built once and not for each row.
	return sql`${searchText} like all (array(
		select to_search_pattern(term) from unnest(${SEARCH_TERMS}) term
	))`;
}

/**
 * For an index of trigrams and of `to_search_symbols(searchText)`, which serves
 * a search without a trigram, such as "%" or "投稿". Do not prepare the query:
 * its best plan depends on `terms`. Also takes the placeholder `searchTerms`.
 */
export function matchesIndexedTerms(
	searchText: SQLWrapper,
	terms: string[],
): SQL {
	const conditions = terms.some((term) => TERM_WITH_TRIGRAM.test(term))
		? terms.map((term) => sql`${searchText} like to_search_pattern(${term})`)
		: [
				sql`to_search_symbols(${searchText}) @> to_search_symbols(to_search_text(${terms.join(" ")}))`,
				containsTerms(searchText),
			];
	return sql`(${sql.join(conditions, sql` and `)})`;
}

/**
 * The index of the first word searched for, not counting the leading space of
 * `searchText`. Takes the placeholder `searchTerms`.
 */
export function findSearchIndex(searchText: SQLWrapper) {
	const term = sql`(${SEARCH_TERMS})[1]`;
	// strpos() counts from 1.
	return sql<number>`strpos(${searchText}, to_search_text(${term}))
		- case when starts_with(${term}, ' ') then 1 else 2 end`;
}
