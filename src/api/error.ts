import { isAxiosError, isCancel } from "axios";

type ErrorBody = {
	code?: string;
	message?: string;
	fieldErrors?: Record<string, string>;
};

type ApiErrorDetails = {
	status?: number;
	fieldErrors?: Record<string, string>;
	retryAfterSeconds?: number;
	body?: unknown;
};

/**
 * `code` is the server's, or one of `unreachable`, `timeout`, `canceled` and
 * `unknown`. Screens translate it; `message` is for developers.
 */
export class ApiError extends Error {
	override readonly name = "ApiError";
	readonly code: string;
	/** Undefined when no response arrived. */
	readonly status?: number;
	readonly fieldErrors: Record<string, string>;
	readonly retryAfterSeconds?: number;
	/** The whole response, for a `code` that has fields of its own. */
	readonly body?: unknown;

	constructor(code: string, message: string, details: ApiErrorDetails = {}) {
		super(message);
		this.code = code;
		this.status = details.status;
		this.fieldErrors = details.fieldErrors ?? {};
		this.retryAfterSeconds = details.retryAfterSeconds;
		this.body = details.body;
	}
}

export function toApiError(error: unknown): ApiError {
	if (error instanceof ApiError) {
		return error;
	}
	if (!isAxiosError<ErrorBody | undefined>(error)) {
		return new ApiError("unknown", String(error));
	}
	const { response, code, message } = error;
	if (!response) {
		if (isCancel(error)) {
			return new ApiError("canceled", message);
		}
		return new ApiError(
			code === "ETIMEDOUT" ? "timeout" : "unreachable",
			message,
		);
	}
	// A proxy answers for a server that is down, with a body of its own.
	const fallbackCode = response.status > 500 ? "unreachable" : "unknown";
	return new ApiError(
		response.data?.code ?? fallbackCode,
		response.data?.message ?? message,
		{
			status: response.status,
			body: response.data,
			fieldErrors: response.data?.fieldErrors,
			retryAfterSeconds: Number(response.headers["retry-after"]) || undefined,
		},
	);
}

export function isNotFoundError(error: unknown): boolean {
	return error instanceof ApiError && error.status === 404;
}
