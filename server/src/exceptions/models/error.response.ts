export class ErrorResponse {
	statusCode: number;
	/** Stable and translatable, such as `budget_exceeded`. */
	code: string;
	/** For developers. */
	message: string;
	/** With 422: a code per field. Nested keys are dotted, as in `urls.1`. */
	fieldErrors?: Record<string, string>;
	/** With 429: the value of the Retry-After header. */
	retryAfterSeconds?: number;
}
