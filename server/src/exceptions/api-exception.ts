import { HttpException, HttpStatus } from "@nestjs/common";

/** Clients translate `code`. `message` is for developers. */
export class ApiException extends HttpException {
	/** Further fields of the response body. */
	readonly details: object = {};
	readonly headers: Record<string, string> = {};

	constructor(
		statusCode: HttpStatus,
		readonly code: string,
		message: string,
	) {
		super(message, statusCode);
	}
}

/** Also thrown for someone else's record, so that IDs cannot be probed. */
export class RecordNotFoundException extends ApiException {
	constructor(recordType: string, id: string) {
		super(HttpStatus.NOT_FOUND, "not_found", `No ${recordType} with id=${id}`);
	}
}

export type FieldErrors = Record<string, string>;

export class FieldErrorsException extends ApiException {
	override readonly details: { fieldErrors: FieldErrors };

	constructor(fieldErrors: FieldErrors) {
		super(
			HttpStatus.UNPROCESSABLE_ENTITY,
			"invalid_fields",
			`Invalid fields: ${Object.keys(fieldErrors).join(", ")}`,
		);
		this.details = { fieldErrors };
	}
}
