import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import axios, {
	AxiosError,
	AxiosInstance,
	AxiosRequestConfig,
	isAxiosError,
} from "axios";
import { PaymentProviderError } from "./payment-provider";

const API_VERSION = "2026-12-16.endive";
const MAXIMUM_RETRY_COUNT = 2;
const INITIAL_RETRY_DELAY_MS = 500;

export type StripeConnection = {
	url: string;
	secretKey: string;
	timeoutMs: number;
};

type StripeFailure = AxiosError<{ error?: { code?: string; type?: string } }>;

/** Transport for Stripe's REST protocol: encoding, idempotency and retries. */
export class StripeClient {
	private readonly http: AxiosInstance;

	constructor({ url, secretKey, timeoutMs }: StripeConnection) {
		this.http = axios.create({
			baseURL: url,
			timeout: timeoutMs,
			maxRedirects: 0,
			headers: {
				Authorization: `Bearer ${secretKey}`,
				"Stripe-Version": API_VERSION,
			},
			paramsSerializer: { indexes: true },
			formSerializer: { indexes: true },
		});
	}

	get<Body>(path: string, params: object): Promise<Body> {
		return this.sendRequest({ method: "GET", url: path, params });
	}

	post<Body>(
		path: string,
		data: object,
		idempotencyKey: string = randomUUID(),
	): Promise<Body> {
		const contentType = path.startsWith("/v2/")
			? "application/json"
			: "application/x-www-form-urlencoded";
		return this.sendRequest({
			method: "POST",
			url: path,
			data,
			headers: {
				"Content-Type": contentType,
				"Idempotency-Key": idempotencyKey,
			},
		});
	}

	private async sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
		for (let retryCount = 0; ; retryCount++) {
			try {
				return (await this.http.request<Body>(config)).data;
			} catch (error) {
				if (!isAxiosError(error)) throw error;
				if (retryCount === MAXIMUM_RETRY_COUNT || !isRetryable(error)) {
					throw toProviderError(config, error);
				}
				const delayMs = INITIAL_RETRY_DELAY_MS * 2 ** retryCount;
				await setTimeout(delayMs * (0.5 + Math.random() / 2));
			}
		}
	}
}

function isRetryable({ response, code }: StripeFailure): boolean {
	// Repeating a timeout would outlast the app's own; reconciliation reads the outcome.
	if (!response) return code !== AxiosError.ECONNABORTED;
	const retryHeader = response.headers["stripe-should-retry"];
	if (retryHeader) return retryHeader === "true";
	return [409, 429].includes(response.status) || response.status >= 500;
}

// The axios error is not kept as the cause: it holds the secret key, and errors are logged.
function toProviderError(
	{ method, url }: AxiosRequestConfig,
	{ response, code }: StripeFailure,
): PaymentProviderError {
	const error = response?.data?.error;
	return new PaymentProviderError(
		`${method} ${url} failed with status=${response?.status} code=${error?.code ?? code}`,
		error?.code,
		error?.type,
	);
}
