import axios, { type AxiosRequestConfig } from "axios";
import {
	endSession,
	getSession,
	getTokens,
	replaceTokens,
	type Session,
	type Tokens,
} from "~/state/session";
import { ApiError, toApiError } from "./error";

const REQUEST_TIMEOUT_MS = 30_000;

const http = axios.create({
	timeout: REQUEST_TIMEOUT_MS,
	// Repeats the key of an array parameter: status=a&status=b.
	paramsSerializer: { indexes: null },
	transitional: { clarifyTimeoutError: true },
});

const pendingRefreshes = new WeakMap<Session, Promise<void>>();

export function setApiUrl(apiUrl: string) {
	http.defaults.baseURL = apiUrl;
}

function assertSessionUnchanged(session: Session | null) {
	if (getSession() !== session) {
		throw new ApiError("canceled", "The session changed during the request");
	}
}

/** Rejects as `canceled` once `session` has ended, whatever the server answers. */
async function sendOnce<Data>(
	session: Session | null,
	config: AxiosRequestConfig,
	accessToken?: string,
): Promise<Data> {
	assertSessionUnchanged(session);
	const headers = accessToken
		? { ...config.headers, Authorization: `Bearer ${accessToken}` }
		: config.headers;
	const response = await http
		.request<Data>({ ...config, headers })
		.catch((cause: unknown) => {
			assertSessionUnchanged(session);
			const error = toApiError(cause);
			if (error.code === "suspended") {
				endSession("suspended");
			}
			throw error;
		});
	assertSessionUnchanged(session);
	return response.data;
}

const isUnauthorized = (error: unknown) =>
	error instanceof ApiError && error.status === 401;

async function rotateTokens(session: Session) {
	try {
		const tokens = await sendOnce<Tokens>(session, {
			method: "post",
			url: "/auth/refresh",
			data: { refreshToken: getTokens()?.refreshToken },
		});
		replaceTokens(tokens);
	} catch (error) {
		// Only a refusal ends the session: a timeout or a 5xx says nothing about the token.
		if (isUnauthorized(error)) {
			endSession("expired");
		}
		throw error;
	} finally {
		pendingRefreshes.delete(session);
	}
}

/** Replaces `rejectedAccessToken`, with one refresh for all concurrent callers. */
export async function refreshAccessToken(rejectedAccessToken: string) {
	const session = getSession();
	if (!session || getTokens()?.accessToken !== rejectedAccessToken) {
		return;
	}
	const refresh = pendingRefreshes.get(session) ?? rotateTokens(session);
	pendingRefreshes.set(session, refresh);
	await refresh;
}

/** Sends with the session's access token, and once more after a 401 and a refresh. */
export async function sendRequest<Data>(
	config: AxiosRequestConfig,
): Promise<Data> {
	const session = getSession();
	const accessToken = getTokens()?.accessToken;
	try {
		return await sendOnce<Data>(session, config, accessToken);
	} catch (error) {
		if (!accessToken || !isUnauthorized(error)) {
			throw error;
		}
		await refreshAccessToken(accessToken);
		return sendOnce<Data>(session, config, getTokens()?.accessToken);
	}
}
