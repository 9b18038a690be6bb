import { readFile } from "node:fs/promises";
import { createPayableRequest } from "./factories/payment.factory";
import {
	createRequest,
	getRequest,
	type TestRequest,
} from "./factories/request.factory";
import { createSong } from "./factories/song.factory";
import { createOwner, suspendUser } from "./factories/user.factory";
import type { TestApp } from "./setup-app";
import { setupPaymentApp } from "./setup-payment-app";

let app: TestApp;
let page: string;

beforeAll(async () => {
	({ app } = await setupPaymentApp());
	page = await readFile("../docs/administration.md", "utf8");
});
afterAll(() => app.close());

async function createPlaceholderValues(
	request: TestRequest,
	otherRequest: TestRequest,
) {
	const user = await createOwner(app);
	const report = await app
		.request(request.owner)
		.post("/reports")
		.send({ category: "bug", description: "The player does not start." });
	return {
		"<email>": user.email,
		"<user id>": user.id,
		"<report id>": report.body.id,
		"<song id>": (await createSong(app)).id,
		"<request id>": request.id,
		"<other request id>": otherRequest.id,
	};
}

it("runs every statement of the administration page", async () => {
	const request = await createPayableRequest(app);
	const otherRequest = await createRequest(app, { status: "accepted" });
	const values: Record<string, string> = await createPlaceholderValues(
		request,
		otherRequest,
	);
	await suspendUser(app, request.influencer);
	await suspendUser(app, otherRequest.influencer);

	for (const [, statements] of page.matchAll(/```sql\n(.*?)```/gs)) {
		await app.query(statements.replace(/<[a-z ]+>/g, (name) => values[name]));
	}
	await app.runJobs();

	expect(
		await app.query("SELECT action, outcome FROM admin.audit_log ORDER BY id"),
	).toEqual(
		[
			"close_report",
			"suspend_user",
			"reinstate_user",
			"remove_song",
			"pay_request",
			"cancel_request",
		].map((action) => ({ action, outcome: "done" })),
	);
	expect((await getRequest(app, request)).status).toBe("paid");
	expect(
		await app.query("SELECT last_error FROM graphile_worker.jobs"),
	).toEqual([]);
});
