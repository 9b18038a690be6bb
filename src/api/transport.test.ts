import { createServer, type IncomingMessage, type Server } from "node:http";
import {
	endSession,
	getSession,
	getTokens,
	restoreSession,
	startSession,
} from "~/state/session";
import { createMemoryTokenStorage } from "~test/device";
import { listenOnLoopback } from "~test/server/listen";
import { sendRequest, setApiUrl } from "./transport";

type Reply = {
	status: number;
	body?: object;
	headers?: Record<string, string>;
};
type Handler = (request: IncomingMessage) => Reply | Promise<Reply>;

const UNAUTHORIZED = { status: 401, body: { code: "unauthorized" } };
const NEW_TOKENS = { accessToken: "access-2", refreshToken: "refresh-2" };
const tokenStorage = createMemoryTokenStorage();
const handleRefresh = jest.fn<ReturnType<Handler>, [IncomingMessage]>();
const handleRequest = jest.fn<ReturnType<Handler>, [IncomingMessage]>();
let server: Server;

const acceptOnlyNewToken: Handler = ({ headers }) =>
	headers.authorization === "Bearer access-2"
		? { status: 200, body: { id: 1 } }
		: UNAUTHORIZED;

beforeEach(async () => {
	server = createServer(async (request, response) => {
		const handle =
			request.url === "/auth/refresh" ? handleRefresh : handleRequest;
		const { status, body, headers } = await handle(request);
		response.writeHead(status, headers).end(JSON.stringify(body));
	});
	setApiUrl(`http://127.0.0.1:${await listenOnLoopback(server)}`);
	restoreSession(tokenStorage);
	startSession(
		{ userId: "user-1", role: "owner" },
		{ accessToken: "access-1", refreshToken: "refresh-1" },
	);
	handleRequest.mockImplementation(acceptOnlyNewToken);
	handleRefresh.mockReturnValue({ status: 200, body: NEW_TOKENS });
});

afterEach(() => {
	server.closeAllConnections();
	server.close();
});

const getSongs = () => sendRequest({ url: "/songs" });

describe("token refresh", () => {
	it("shares one refresh among parallel 401 responses", async () => {
		const results = await Promise.all([getSongs(), getSongs(), getSongs()]);

		expect(results).toEqual([{ id: 1 }, { id: 1 }, { id: 1 }]);
		expect(handleRefresh).toHaveBeenCalledTimes(1);
	});

	it("stores the rotated tokens for the next start", async () => {
		await getSongs();

		restoreSession(tokenStorage);

		expect(getTokens()).toEqual(NEW_TOKENS);
	});

	it("replays a request only once", async () => {
		handleRequest.mockReturnValue(UNAUTHORIZED);

		await expect(getSongs()).rejects.toMatchObject({ status: 401 });
		expect(handleRequest).toHaveBeenCalledTimes(2);
	});

	it("ends the session when the refresh is refused", async () => {
		handleRefresh.mockReturnValue(UNAUTHORIZED);

		await expect(getSongs()).rejects.toMatchObject({ status: 401 });
		expect(getSession()).toBeNull();
		expect(tokenStorage.read()).toBeNull();
	});

	it.each([429, 500, 503])(
		"keeps the session when the refresh answers %i",
		async (status) => {
			handleRefresh.mockReturnValue({ status });

			await expect(getSongs()).rejects.toMatchObject({ status });
			expect(getSession()).not.toBeNull();
		},
	);
});

describe("session changes", () => {
	it("ends the session of a suspended user", async () => {
		handleRequest.mockReturnValue({ status: 403, body: { code: "suspended" } });

		await expect(getSongs()).rejects.toMatchObject({ code: "suspended" });
		expect(getSession()).toBeNull();
	});

	it("discards a response that arrives after sign-out", async () => {
		handleRequest.mockImplementation(() => {
			endSession(null);
			return { status: 200, body: { id: 1 } };
		});

		await expect(getSongs()).rejects.toMatchObject({ code: "canceled" });
	});

	it("neither stores tokens nor replays as the next account", async () => {
		const nextTokens = { accessToken: "other", refreshToken: "other" };
		handleRefresh.mockImplementation(() => {
			startSession({ userId: "user-2", role: "owner" }, nextTokens);
			return { status: 200, body: NEW_TOKENS };
		});

		await expect(getSongs()).rejects.toMatchObject({ code: "canceled" });
		expect(getTokens()).toEqual(nextTokens);
		expect(handleRequest).toHaveBeenCalledTimes(1);
	});
});

describe("errors", () => {
	it("carries the field errors of a 422 response", async () => {
		handleRequest.mockReturnValue({
			status: 422,
			body: {
				code: "validation_failed",
				fieldErrors: { email: "email_taken" },
			},
		});

		await expect(getSongs()).rejects.toMatchObject({
			fieldErrors: { email: "email_taken" },
		});
	});

	it("carries the Retry-After header of a 429 response", async () => {
		handleRequest.mockReturnValue({
			status: 429,
			headers: { "Retry-After": "90" },
		});

		await expect(getSongs()).rejects.toMatchObject({ retryAfterSeconds: 90 });
	});

	it("reports a refused connection as unreachable", async () => {
		server.close();

		await expect(getSongs()).rejects.toMatchObject({ code: "unreachable" });
	});

	it("reports a proxy's 502 response as unreachable", async () => {
		handleRequest.mockReturnValue({ status: 502 });

		await expect(getSongs()).rejects.toMatchObject({ code: "unreachable" });
	});

	it("reports an unanswered request as timeout", async () => {
		handleRequest.mockReturnValue(new Promise(() => {}));

		await expect(
			sendRequest({ url: "/songs", timeout: 1 }),
		).rejects.toMatchObject({
			code: "timeout",
		});
	});
});

it("repeats the key of an array parameter", async () => {
	await sendRequest({
		url: "/requests",
		params: { status: ["paid", "offered"] },
	});

	expect(handleRequest.mock.lastCall?.[0].url).toBe(
		"/requests?status=paid&status=offered",
	);
});
