import {
	createTestConnection,
	InMemorySocketServer,
} from "~test/socket-server";
import {
	HEARTBEAT_INTERVAL_MS,
	MAXIMUM_RECONNECT_DELAY_MS,
	RESPONSE_TIMEOUT_MS,
} from "./connection";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startConnection() {
	const server = new InMemorySocketServer();
	const { connection, onSuspended } = createTestConnection(server);
	connection.start();
	jest.advanceTimersByTime(100);
	const isConnected = () => connection.send("ping", {});
	return { server, connection, onSuspended, isConnected };
}

it("sends the access token in the first frame", () => {
	const { server } = startConnection();

	expect(server.receivedFrames).toEqual([
		{ event: "auth", data: { accessToken: "access-token" } },
	]);
});

it("reconnects after the socket closes", () => {
	const { server, isConnected } = startConnection();

	server.closeClients();
	jest.advanceTimersByTime(1000);

	expect(server.connectionCount).toBe(2);
	expect(isConnected()).toBe(true);
});

it("backs off while the server is down", () => {
	const { server } = startConnection();
	server.isAcceptingConnections = false;

	server.closeClients();
	jest.advanceTimersByTime(60_000);

	expect(server.connectionCount).toBeLessThanOrEqual(10);
});

it("reconnects within the maximum delay after a long outage", () => {
	const { server, isConnected } = startConnection();
	server.isAcceptingConnections = false;
	server.closeClients();
	jest.advanceTimersByTime(3_600_000);

	server.isAcceptingConnections = true;
	jest.advanceTimersByTime(MAXIMUM_RECONNECT_DELAY_MS + 100);

	expect(isConnected()).toBe(true);
});

it("refreshes an expired token and reconnects with the new one", () => {
	const { server, isConnected } = startConnection();
	server.validAccessToken = "new-token";

	server.closeClients(4401);
	jest.advanceTimersByTime(1000);

	expect(isConnected()).toBe(true);
});

it("keeps one socket for as long as heartbeats are answered", () => {
	const { server } = startConnection();

	jest.advanceTimersByTime(10 * HEARTBEAT_INTERVAL_MS);

	expect(server.connectionCount).toBe(1);
});

it("replaces a socket that does not answer a heartbeat", () => {
	const { server } = startConnection();
	server.isResponding = false;

	jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1000);

	expect(server.connectionCount).toBe(2);
});

it("reports a suspension and does not reconnect", () => {
	const { server, onSuspended } = startConnection();

	server.closeClients(4403);
	jest.advanceTimersByTime(MAXIMUM_RECONNECT_DELAY_MS);

	expect(onSuspended).toHaveBeenCalledTimes(1);
	expect(server.connectionCount).toBe(1);
});

it("does not reconnect after stop", () => {
	const { server, connection } = startConnection();

	connection.stop();
	connection.verify();
	jest.advanceTimersByTime(MAXIMUM_RECONNECT_DELAY_MS);

	expect(server.connectionCount).toBe(1);
});
