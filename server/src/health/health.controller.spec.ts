import { setupApp, type TestApp } from "../../test/setup-app";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp({ JOB_CONCURRENCY: "1" });
});
afterAll(() => app.close());

it("answers 200 while the database answers", async () => {
	const response = await app.request().get("/health");

	expect(response.status).toBe(200);
});

it("identifies each call in X-Request-Id", async () => {
	const response = await app.request().get("/health");

	expect(response.headers["x-request-id"]).toMatch(/^[\da-f-]{36}$/);
});

it("answers an unknown path in the API's error format", async () => {
	const response = await app.request().get("/unknown");

	expect(response.body).toMatchObject({ statusCode: 404, code: "not_found" });
});
