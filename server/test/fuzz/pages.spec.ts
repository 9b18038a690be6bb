import { createOwner } from "../factories/user.factory";
import { listRoutes } from "../list-routes";
import { setupApp, type TestApp } from "../setup-app";
import { OPERATIONS } from "./openapi-document";
import { sendCall } from "./send-call";

const HOSTILE_VALUES = [
	"\0",
	"\ud800",
	"1e999",
	"9".repeat(5000),
	["a", "b"],
	crypto.randomUUID(),
];

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

/** The served pages and downloads, which openapi.json leaves out. */
function listUndocumentedRoutes() {
	return listRoutes(app)
		.map((route) => route.replace(/:(\w+)/g, "{$1}"))
		.filter((route) => !OPERATIONS.some(({ name }) => name === route))
		.map((route) => route.split(" "));
}

it("answers no hostile value on a page with a server error", async () => {
	const user = await createOwner(app);
	const { body } = await app
		.request(user)
		.post("/statements")
		.send({ year: 2027 });
	const linkQuery = Object.fromEntries(new URL(body.url).searchParams);
	const fields = {
		id: user.id,
		email: user.email,
		password: "x",
		...linkQuery,
	};
	const serverErrors = [];

	for (const [method, path] of listUndocumentedRoutes()) {
		for (const name of Object.keys(fields)) {
			for (const value of HOSTILE_VALUES) {
				const parameters = { ...fields, [name]: value };
				const json = method === "POST" ? parameters : undefined;
				const call = { user, parameters, json };
				const { status } = await sendCall(app, { method, path }, call);
				if (status >= 500) serverErrors.push({ path, name, value });
			}
		}
	}

	expect(serverErrors).toEqual([]);
});
