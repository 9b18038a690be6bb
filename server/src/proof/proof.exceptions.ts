import { HttpStatus } from "@nestjs/common";
import { ApiException, type FieldErrors } from "../exceptions/api-exception";

export class ProofAlreadyUsedException extends ApiException {
	override readonly details: { fieldErrors: FieldErrors };

	constructor(linkIndex: number, paidRequestId: string) {
		super(
			HttpStatus.CONFLICT,
			"proof_already_used",
			`urls[${linkIndex}] was paid for on this song in requestId=${paidRequestId}`,
		);
		this.details = { fieldErrors: { [`urls.${linkIndex}`]: this.code } };
	}
}
