import type { Server, ServerResponse } from "node:http";
import {
	type BeforeApplicationShutdown,
	Injectable,
	type OnApplicationShutdown,
	type OnModuleInit,
} from "@nestjs/common";
import { HttpAdapterHost } from "@nestjs/core";
import { SECOND_MS } from "../clock/durations";

/** Below the 30 seconds after which supervisors commonly send SIGKILL. */
const DRAIN_TIMEOUT_MS = 25 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Nest's shutdown waits for the HTTP connections and for nothing else. This
 * bounds that wait, and adds the handlers that have outlived their connection.
 * The database's module is global, so its pool ends after this has finished.
 */
@Injectable()
export class DrainService
	implements OnModuleInit, BeforeApplicationShutdown, OnApplicationShutdown
{
	private readonly pendingWork = new Set<Promise<unknown>>();
	private readonly timers: NodeJS.Timeout[] = [];

	constructor(private readonly adapterHost: HttpAdapterHost) {}

	private get server(): Server {
		return this.adapterHost.httpAdapter.getHttpServer();
	}

	onModuleInit(): void {
		this.server.prependListener("request", (_request, response) => {
			response.on("close", () => this.trackAbandonedCall(response));
		});
	}

	beforeApplicationShutdown(): void {
		const { server } = this;
		// A proxy would otherwise go on sending calls over its open connections.
		server.prependListener("request", (_request, response) =>
			response.setHeader("Connection", "close"),
		);
		this.timers.push(
			setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS),
			setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS),
		);
	}

	async onApplicationShutdown(): Promise<void> {
		this.timers.forEach(clearTimeout);
		await Promise.allSettled(this.pendingWork);
	}

	/** Delays the shutdown until `work` has settled. */
	trackWork<Result>(work: Promise<Result>): Promise<Result> {
		this.pendingWork.add(work);
		return work.finally(() => this.pendingWork.delete(work));
	}

	private trackAbandonedCall(response: ServerResponse): void {
		if (response.headersSent) {
			return;
		}
		const handlerEnd = new Promise((resolve) => {
			response.once("prefinish", resolve);
			// A handler that streams a file never ends an abandoned response.
			setTimeout(resolve, DRAIN_TIMEOUT_MS).unref();
		});
		void this.trackWork(handlerEnd);
	}
}
