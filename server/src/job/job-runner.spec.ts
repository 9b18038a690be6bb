import { setupApp, type TestApp } from "../../test/setup-app";
import { enqueueJob } from "./enqueue-job";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

it("enqueues nothing when the transaction rolls back", async () => {
	const attempt = app.database.transaction(async (transaction) => {
		await enqueueJob(transaction, "rolled_back", {});
		transaction.rollback();
	});

	await expect(attempt).rejects.toThrow("Rollback");
	expect(
		await app.query(
			"select from graphile_worker.jobs where task_identifier = 'rolled_back'",
		),
	).toEqual([]);
});

it.each([
	["1 minute", "worker"],
	["4 minutes", null],
])("leaves a job that was locked %s ago to %s", async (age, expected) => {
	await enqueueJob(app.database, "abandoned", {});
	await app.query(
		"update graphile_worker._private_jobs set locked_by = 'worker', locked_at = now() - $1::interval",
		[age],
	);

	await app.runTask("unlock_abandoned_jobs");

	const [job] = await app.query("select locked_by from graphile_worker.jobs");
	expect(job.locked_by).toBe(expected);
});
