import { HttpStatus } from "@nestjs/common";
import { ApiException } from "../exceptions/api-exception";

export class UploadTooLargeException extends ApiException {
	constructor(field: string, maximumBytes: number) {
		super(
			HttpStatus.PAYLOAD_TOO_LARGE,
			"too_large",
			`${field} exceeds maximumBytes=${maximumBytes}`,
		);
	}
}

export class LinkExpiredException extends ApiException {
	constructor() {
		super(
			HttpStatus.FORBIDDEN,
			"link_expired",
			"signature is invalid or has expired",
		);
	}
}
