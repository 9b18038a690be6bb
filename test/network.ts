import { once } from "node:events";
import {
	createServer,
	type IncomingMessage,
	type ServerResponse,
	request as sendHttpRequest,
} from "node:http";
import { waitFor } from "@testing-library/react-native";
import { WebSocket } from "ws";
import type { Socket, SocketListeners } from "~/device/types";
import { getServerUrl } from "./server/environment";
import { listenOnLoopback } from "./server/listen";
import { setConnected } from "./setup/expo-network";

/** A method and a path without its query, as in `GET /songs/:id`. */
type Route = `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`;

type Failure = {
	status?: number;
	code?: string;
	fieldErrors?: Record<string, string>;
	retryAfterSeconds?: number;
};

type Interceptor = (response: ServerResponse, forward: () => void) => void;

function matchesRoute(route: Route, requestLine: string) {
	return new RegExp(`^${route.replace(/:\w+/g, "[^/]+")}$`).test(requestLine);
}

function forwardToServer(request: IncomingMessage, response: ServerResponse) {
	const upstream = sendHttpRequest(
		`${getServerUrl()}${request.url}`,
		{ method: request.method, headers: request.headers, agent: false },
		(reply) =>
			reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers)),
	);
	upstream.on("error", () => response.destroy());
	request.pipe(upstream);
}

/** The path from the app to the real server: a proxy in which a test injects faults. */
export class TestNetwork {
	private readonly interceptors = new Map<Route, Interceptor>();
	private readonly requestLines: string[] = [];
	private readonly sockets = new Set<WebSocket>();
	/** The server sends a socket no frame before `auth.ok`. */
	private authenticatedSocket: WebSocket | null = null;
	private isReachable = true;

	private readonly proxy = createServer((request, response) => {
		const requestLine = `${request.method} ${request.url?.split("?")[0]}`;
		this.requestLines.push(requestLine);
		response.setHeader("Connection", "close");
		if (!this.isReachable) {
			response.destroy();
			return;
		}
		const forward = () => forwardToServer(request, response);
		const [, intercept = forward] =
			[...this.interceptors].find(([route]) =>
				matchesRoute(route, requestLine),
			) ?? [];
		intercept(response, forward);
	});

	/** Returns the proxy's URL. */
	async start() {
		return `http://127.0.0.1:${await listenOnLoopback(this.proxy)}`;
	}

	async stop() {
		this.stopReachingServer();
		await once(this.proxy.close(), "close");
	}

	openSocket(url: string, listeners: SocketListeners): Socket {
		const { pathname } = new URL(url);
		const socket = new WebSocket(`${getServerUrl()}${pathname}`);
		this.sockets.add(socket);
		socket.on("open", () => listeners.onOpen());
		socket.on("message", (data) => {
			this.authenticatedSocket = socket;
			listeners.onMessage(String(data));
		});
		// ws throws an error that has no listener; a close event follows each one.
		socket.on("error", () => {});
		socket.on("close", (code) => {
			this.sockets.delete(socket);
			listeners.onClose(code);
		});
		if (!this.isReachable) {
			socket.terminate();
		}
		return socket;
	}

	/** Resolves once the app receives the server's events. */
	waitForSocket() {
		return waitFor(() =>
			expect(this.authenticatedSocket?.readyState).toBe(WebSocket.OPEN),
		);
	}

	countRequests(route: Route) {
		return this.requestLines.filter((line) => matchesRoute(route, line)).length;
	}

	/** Answers `route` with an error until the returned function is called. */
	failRoute(route: Route, failure: Failure = {}) {
		const { status = 500, code = "internal_error", fieldErrors } = failure;
		this.interceptors.set(route, (response) => {
			response.writeHead(status, {
				"Content-Type": "application/json",
				"Retry-After": failure.retryAfterSeconds ?? 0,
			});
			response.end(JSON.stringify({ statusCode: status, code, fieldErrors }));
		});
		return () => this.restoreRoute(route);
	}

	restoreRoute(route: Route) {
		this.interceptors.delete(route);
	}

	/** Holds the requests to `route`; the returned function forwards them. */
	hangRoute(route: Route) {
		const heldRequests: (() => void)[] = [];
		this.interceptors.set(route, (_response, forward) =>
			heldRequests.push(forward),
		);
		return () => {
			this.restoreRoute(route);
			for (const forward of heldRequests) {
				forward();
			}
		};
	}

	/** The phone has a connection, but the server does not answer. */
	stopReachingServer() {
		this.isReachable = false;
		this.proxy.closeAllConnections();
		for (const socket of this.sockets) {
			socket.terminate();
		}
	}

	goOffline() {
		setConnected(false);
		this.stopReachingServer();
	}

	goOnline() {
		this.isReachable = true;
		setConnected(true);
	}
}
