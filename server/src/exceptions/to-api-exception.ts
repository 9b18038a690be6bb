import { HttpException, HttpStatus, Logger } from "@nestjs/common";
import type { ReqId } from "pino-http";
import { redactError } from "../logging/redact-error";
import { ApiException } from "./api-exception";

const CODES_BY_STATUS: Record<number, string> = {
	[HttpStatus.NOT_FOUND]: "not_found",
	[HttpStatus.PAYLOAD_TOO_LARGE]: "too_large",
	[HttpStatus.SERVICE_UNAVAILABLE]: "unavailable",
};

const logger = new Logger("Exception");

/** An unexpected error is logged here, and its cause stays on the server. */
export function toApiException(
	error: unknown,
	requestId?: ReqId,
): ApiException {
	if (error instanceof ApiException) {
		return error;
	}
	if (error instanceof HttpException) {
		return fromStatus(error.getStatus(), error.message);
	}
	if (isClientError(error)) {
		return fromStatus(error.status, error.message);
	}
	logger.error({ err: redactError(error), requestId });
	return new ApiException(
		HttpStatus.INTERNAL_SERVER_ERROR,
		"internal_error",
		"Internal server error",
	);
}

function fromStatus(status: number, message: string): ApiException {
	const code = CODES_BY_STATUS[status] ?? "bad_request";
	return new ApiException(status, code, message);
}

/** Express middleware reports a client's mistake with `expose` set. */
function isClientError(error: unknown): error is Error & { status: number } {
	return error instanceof Error && "expose" in error && error.expose === true;
}
