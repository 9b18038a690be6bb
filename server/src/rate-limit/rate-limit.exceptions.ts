import { HttpStatus } from "@nestjs/common";
import { ApiException } from "../exceptions/api-exception";

export class RateLimitedException extends ApiException {
	override readonly details: { retryAfterSeconds: number };

	constructor(limitName: string, retryAfterSeconds: number) {
		super(
			HttpStatus.TOO_MANY_REQUESTS,
			"rate_limited",
			`limit=${limitName} resets in retryAfterSeconds=${retryAfterSeconds}`,
		);
		this.details = { retryAfterSeconds };
		this.headers["Retry-After"] = String(retryAfterSeconds);
	}
}
