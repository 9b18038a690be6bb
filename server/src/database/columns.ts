import { timestamp, uuid } from "drizzle-orm/pg-core";

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, so that a `Date` in a cursor equals the column. */
export const timeColumn = () => timestamp({ withTimezone: true, precision: 3 });
