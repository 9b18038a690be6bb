import { createUser, suspendUser } from "./factories/user.factory";
import { listRoutes } from "./list-routes";
import { setupApp, type TestApp } from "./setup-app";

/** Adding a route here is a decision to serve it to anyone. */
const PUBLIC_ROUTES = [
	"GET /health",
	"GET /settings",
	"GET /legal/:document",
	"GET /terms",
	"GET /privacy",
	"GET /open/requests/:id",
	"GET /delete-account",
	"POST /delete-account",
	"POST /auth/signup",
	"POST /auth/signin",
	"POST /auth/refresh",
	"POST /auth/signout",
	"POST /auth/forgot",
	"POST /auth/reset",
	"GET /media/images/:id",
	"GET /media/audio/:fileName",
	"GET /payment-account/return",
	"GET /payment-account/expired",
	"GET /payments/:id/return",
	"GET /licenses/:id",
	"GET /statements/download",
];

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

async function listRoutesNotAnswering(code: string, accessToken?: string) {
	const routes: string[] = [];
	for (const route of listRoutes(app)) {
		const [method, path] = route.split(" ");
		const url = app.url + path.replace(/:\w+/g, crypto.randomUUID());
		const response = await fetch(url, {
			method,
			redirect: "manual",
			headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
		});
		if (!(await response.text()).includes(`"code":"${code}"`)) {
			routes.push(route);
		}
	}
	return routes.sort();
}

it("requires a token on every route that is not declared public", async () => {
	const routes = await listRoutesNotAnswering("unauthorized");

	expect(routes).toEqual(PUBLIC_ROUTES.toSorted());
});

it("refuses a suspended user's token on the same routes", async () => {
	const user = await createUser(app);
	await suspendUser(app, user);

	const routes = await listRoutesNotAnswering(
		"suspended",
		app.getAccessToken(user),
	);

	expect(routes).toEqual(PUBLIC_ROUTES.toSorted());
});
