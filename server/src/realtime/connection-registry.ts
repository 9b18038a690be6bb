import { Injectable, OnModuleDestroy, OnModuleInit } from "@nestjs/common";
import type { WebSocket } from "ws";
import { Clock } from "../clock/clock";
import { SECOND_MS } from "../clock/durations";
import { CloseCode } from "./close-code";
import { Connection, type ConnectionSession } from "./connection";

/** The connections of this instance. */
@Injectable()
export class ConnectionRegistry implements OnModuleInit, OnModuleDestroy {
	private readonly bySocket = new WeakMap<WebSocket, Connection>();
	private readonly byId = new Map<string, Connection>();
	private readonly byUserId = new Map<string, Set<Connection>>();
	private deadlineTimer?: NodeJS.Timeout;

	constructor(private readonly clock: Clock) {}

	onModuleInit(): void {
		this.deadlineTimer = setInterval(() => this.enforceDeadlines(), SECOND_MS);
	}

	onModuleDestroy(): void {
		clearInterval(this.deadlineTimer);
		this.closeAll(CloseCode.GoingAway);
	}

	addSocket(socket: WebSocket): void {
		const connection = new Connection(socket, this.clock.now());
		this.bySocket.set(socket, connection);
		this.byId.set(connection.id, connection);
		socket.once("close", () => {
			this.byId.delete(connection.id);
			this.removeFromUser(connection);
		});
	}

	/** From here on, `connection` receives the events of `session.userId`. */
	attachSession(connection: Connection, session: ConnectionSession): void {
		// A socket that closed during authentication would never be removed.
		if (!connection.isOpen) {
			return;
		}
		this.removeFromUser(connection);
		connection.session = session;
		const connections = this.byUserId.get(session.userId) ?? new Set();
		this.byUserId.set(session.userId, connections.add(connection));
	}

	getConnection(socket: WebSocket): Connection {
		const connection = this.bySocket.get(socket);
		if (!connection) {
			throw new Error("socket was not passed to addSocket()");
		}
		return connection;
	}

	findConnection(id: string): Connection | undefined {
		return this.byId.get(id);
	}

	getUserConnections(userIds: string[]): Connection[] {
		return userIds.flatMap((userId) => [...(this.byUserId.get(userId) ?? [])]);
	}

	closeUsers(userIds: string[], code: CloseCode): void {
		for (const connection of this.getUserConnections(userIds)) {
			connection.close(code);
		}
	}

	closeSession(sessionId: string): void {
		for (const connection of this.byId.values()) {
			if (connection.session?.sessionId === sessionId) {
				connection.close(CloseCode.Unauthorized);
			}
		}
	}

	closeAll(code: CloseCode): void {
		for (const connection of this.byId.values()) {
			connection.close(code);
		}
	}

	enforceDeadlines(): void {
		const now = this.clock.now();
		for (const connection of this.byId.values()) {
			connection.enforceDeadlines(now);
		}
	}

	private removeFromUser(connection: Connection): void {
		if (!connection.session) {
			return;
		}
		const connections = this.byUserId.get(connection.session.userId);
		connections?.delete(connection);
		if (connections?.size === 0) {
			this.byUserId.delete(connection.session.userId);
		}
	}
}
