import type { Type } from "@nestjs/common";
import { ApiProperty } from "@nestjs/swagger";
import { type CursorValue, encodeCursor } from "./cursor";

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** `class SongPageResponse extends PageOf(SongResponse) {}` */
export function PageOf<Item>(itemType: Type<Item>): Type<Page<Item>> {
	class PageResponse {
		@ApiProperty({ type: [itemType] })
		items: Item[];

		@ApiProperty({ type: String, nullable: true })
		nextCursor: string | null;
	}
	return PageResponse;
}

/** `rows` holds up to `limit + 1` rows: the extra one shows that more follow. */
export function toPage<Row, Item>(
	rows: Row[],
	limit: number,
	getSortKey: (row: Row) => CursorValue[],
	toItem: (row: Row) => Item,
): Page<Item> {
	const hasNextPage = rows.length > limit;
	return {
		items: rows.slice(0, limit).map((row) => toItem(row)),
		nextCursor: hasNextPage ? encodeCursor(getSortKey(rows[limit - 1])) : null,
	};
}
