import { setupApp } from "../../test/setup-app";
import { type DatabaseProxy, startDatabaseProxy } from "../../test/tcp-proxy";
import { TestApp } from "../../test/test-app";
import { POLLING } from "../../test/test-socket";
import { DELETE_MEDIA_FILES } from "../media/delete-media";
import { enqueueJob } from "./enqueue-job";

let app: TestApp;
let worker: TestApp;
let proxy: DatabaseProxy;

beforeAll(async () => {
	app = await setupApp();
	proxy = await startDatabaseProxy(app.settings.databaseUrl);
	const { databaseUrl } = proxy;
	worker = await TestApp.start(
		{ ...app.settings, databaseUrl, jobConcurrency: 1 },
		app.clock,
	);
});
afterAll(async () => {
	await worker.close();
	await proxy.close();
	await app.close();
});

const addJob = (jobKey: string) =>
	enqueueJob(app.database, DELETE_MEDIA_FILES, { ids: [] }, { jobKey });

const listJobs = (jobKey: string) =>
	app.query("select attempts from graphile_worker.jobs where key = $1", [
		jobKey,
	]);

it("runs jobs again after losing the connection that completes one", async () => {
	// A start checks the migrations, so the first restart fails too.
	const failedRestart = proxy
		.dropNextMatch(/complete_job/)
		.then(() => proxy.dropNextMatch(/migrations/));
	await addJob("first");
	await failedRestart;

	await addJob("second");

	await vi.waitFor(
		async () => expect(await listJobs("second")).toEqual([]),
		POLLING,
	);
});
