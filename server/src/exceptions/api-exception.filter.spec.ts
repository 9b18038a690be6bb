import { setupApp, type TestApp } from "../../test/setup-app";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

it.each([
	["malformed JSON", "{", 400],
	["an array", "[]", 400],
	["deep nesting", `{"email":${"[".repeat(20_000)}${"]".repeat(20_000)}}`, 400],
	["an oversized body", JSON.stringify({ email: "a".repeat(200_000) }), 413],
	["no body", undefined, 422],
])("answers %s in the error format", async (_name, body, statusCode) => {
	const response = await app
		.request()
		.post("/auth/signin")
		.type("json")
		.send(body);

	expect(response.body).toMatchObject({ statusCode, code: expect.any(String) });
});

it("answers a malformed escape in the path with 400", async () => {
	expect((await app.request().get("/legal/%E0%A4%A")).status).toBe(400);
});
