import type { Abstract, Type } from "@nestjs/common";
import { JwtService } from "@nestjs/jwt";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { runOnce } from "graphile-worker";
import { Pool } from "pg";
import supertest from "supertest";
import { createApp } from "../src/create-app";
import { Database } from "../src/database/database";
import { TaskRegistry } from "../src/job/task-registry";
import { jobLogger } from "../src/logging/job-logger";
import { Settings } from "../src/settings/settings";
import type { FakeClock } from "./fake-clock";

type Caller = { sessionId: string };

/** One server instance, listening on a free loopback port. */
export class TestApp {
	private readonly cleanups: (() => Promise<unknown>)[] = [];

	private constructor(
		readonly nestApp: NestExpressApplication,
		readonly url: string,
		readonly clock: FakeClock,
	) {}

	static async start(settings: Settings, clock: FakeClock): Promise<TestApp> {
		const nestApp = await createApp({ settings, clock });
		await nestApp.listen(0, "127.0.0.1");
		const app = new TestApp(nestApp, await nestApp.getUrl(), clock);
		app.cleanups.push(() => nestApp.close());
		return app;
	}

	get database(): Database {
		return this.get(Database);
	}

	get settings(): Settings {
		return this.get(Settings);
	}

	get<Provider>(token: Type<Provider> | Abstract<Provider>): Provider {
		return this.nestApp.get(token);
	}

	/** An HTTP client that is signed in as `caller`, or anonymous without one. */
	request(caller?: Caller) {
		const agent = supertest.agent(this.url);
		return caller
			? agent.auth(this.getAccessToken(caller), { type: "bearer" })
			: agent;
	}

	/** A token that is valid now, however far the clock has advanced. */
	getAccessToken({ sessionId }: Caller): string {
		const iat = Math.floor(this.clock.now().getTime() / 1000);
		return this.get(JwtService).sign({ sid: sessionId, iat, exp: iat + 900 });
	}

	/** Runs plain SQL, as the administrator's console does. */
	async query(text: string, values: unknown[] = []) {
		return (await this.get(Pool).query(text, values)).rows;
	}

	/** Runs the queued jobs that are due, and those that they enqueue. */
	runJobs(): Promise<void> {
		return runOnce({
			pgPool: this.get(Pool),
			taskList: this.get(TaskRegistry).taskList,
			logger: jobLogger,
			noHandleSignals: true,
		});
	}

	/** Runs one task directly, such as a periodic one. */
	runTask(name: string, payload: object = {}): Promise<void> {
		return this.get(TaskRegistry).taskList[name](payload);
	}

	/** A second instance on the same database and clock; it closes with this. */
	async startInstance(): Promise<TestApp> {
		const instance = await TestApp.start(this.settings, this.clock);
		this.cleanups.unshift(() => instance.close());
		return instance;
	}

	/** `cleanup` runs after the server has stopped. */
	onClose(cleanup: () => Promise<unknown>): void {
		this.cleanups.push(cleanup);
	}

	async close(): Promise<void> {
		for (const cleanup of this.cleanups.splice(0)) {
			await cleanup();
		}
	}
}
