import { setupApp, type TestApp } from "../../test/setup-app";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp({
		OPERATOR_NAME: "<Finch> Ltd",
		PROOF_REVIEW_HOURS: "96",
		FEE_PERCENT: "12.5",
	});
});
afterAll(() => app.close());

it.each(["terms", "privacy"])(
	"names the operator in /legal/%s",
	async (name) => {
		const response = await app.request().get(`/legal/${name}`);

		expect(response.body.sections[0].paragraphs[0]).toContain("<Finch> Ltd");
	},
);

it.each(["/terms", "/privacy"])(
	"serves %s as an escaped page",
	async (path) => {
		const response = await app.request().get(path);

		expect(response.type).toBe("text/html");
		expect(response.text).toContain("&#60;Finch&#62; Ltd");
	},
);

it.each(["within 96 hours", "12.5% of the amount, and at least $0.50"])(
	"states the configured %j in the Terms",
	async (expected) => {
		expect((await app.request().get("/legal/terms")).text).toContain(expected);
	},
);

it("says in the Privacy Policy that the other person's deletion erases a conversation", async () => {
	const response = await app.request().get("/legal/privacy");

	expect(response.text).toContain(
		"you lose these when the other person deletes their account",
	);
});

it("answers an unknown document with 404", async () => {
	expect((await app.request().get("/legal/constructor")).status).toBe(404);
});

it("serves the pages' font from its own origin", async () => {
	expect((await app.request().get("/fonts/index.css")).text).toContain(
		"Rubik Variable",
	);
});
