/** A parsed value, or the code of the cause, translated by `fieldErrors.<code>`. */
export type ParseResult<Value, ErrorCode extends string = string> =
	{ value: Value } | { error: ErrorCode };
