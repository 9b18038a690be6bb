import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

const MAXIMUM_WORD_COUNT = 8;
const SHORT_LATIN_WORD = /^[\p{Script=Latin}\d]{1,2}$/u;

/**
 * Matches rows that contain every word of `search`, ignoring case and accents.
 * `searchText` is `to_search_text(...)` of a text that starts with a space.
 */
export function matchesSearch(searchText: SQLWrapper, search: string): SQL {
	const words = search.normalize().split(/\s+/, MAXIMUM_WORD_COUNT);
	const conditions = words.map((word) => {
		// A word of under three characters has trigrams only as a word's prefix.
		const term = SHORT_LATIN_WORD.test(word) ? ` ${word}` : word;
		return sql`${searchText} like to_search_pattern(${term})`;
	});
	return sql`(${sql.join(conditions, sql` and `)})`;
}
