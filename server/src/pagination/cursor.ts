import { isUUID } from "class-validator";
import { FieldErrorsException } from "../exceptions/api-exception";

export type CursorValue = Date | string | number;

const SEPARATOR = "|";
const TIME_PATTERN = /^[12]\d{3}-\d\d-\d\dT[\d:.]{12}Z$/;
const MAXIMUM_INTEGER = 2 ** 31 - 1;

const PARSERS = {
	time: (text: string) =>
		TIME_PATTERN.test(text) && Date.parse(text) ? new Date(text) : undefined,
	id: (text: string) => (isUUID(text, "loose") ? text : undefined),
	integer: (text: string) =>
		/^-?\d+$/.test(text) && Math.abs(Number(text)) <= MAXIMUM_INTEGER
			? Number(text)
			: undefined,
};

type PartType = keyof typeof PARSERS;
type Parts<Types extends PartType[]> = {
	[Index in keyof Types]: NonNullable<
		ReturnType<(typeof PARSERS)[Types[Index]]>
	>;
};

export function encodeCursor(sortKey: CursorValue[]): string {
	const parts = sortKey.map((value) =>
		value instanceof Date ? value.toISOString() : value,
	);
	return Buffer.from(parts.join(SEPARATOR)).toString("base64url");
}

/** `const [createdAt, id] = decodeCursor(cursor, "time", "id")` */
export function decodeCursor<Types extends PartType[]>(
	cursor: string,
	...types: Types
): Parts<Types> {
	const parts = Buffer.from(cursor, "base64url").toString().split(SEPARATOR);
	const values = types.map((type, index) => PARSERS[type](parts[index] ?? ""));
	if (parts.length !== types.length || values.includes(undefined)) {
		throw new FieldErrorsException({ cursor: "invalid" });
	}
	return values as Parts<Types>;
}

/**
 * The exclusive upper bound of a list in `(time desc, id desc)` order. The
 * first page has one too, so that one prepared query serves every page.
 */
export function getNewestFirstBound(cursor: string | undefined) {
	const [time, id] = cursor
		? decodeCursor(cursor, "time", "id")
		: [new Date("9999-01-01"), "00000000-0000-0000-0000-000000000000"];
	return { cursorTime: time.toISOString(), cursorId: id };
}
