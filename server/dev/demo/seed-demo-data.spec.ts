import { REQUEST_STATUSES } from "../../src/request/request.constants";
import type { TestApp } from "../../test/setup-app";
import {
	type PaymentStandIn,
	setupPaymentApp,
} from "../../test/setup-payment-app";
import { DEMO_PASSWORD, getDemoEmail } from "./demo-users";
import { seedDemoData } from "./seed-demo-data";

let app: TestApp;
let standIn: PaymentStandIn;

beforeAll(async () => {
	({ app, standIn } = await setupPaymentApp({ PAYMENT_TIMEOUT_MS: "60000" }));
	await seedDemoData(app.settings, standIn);
});
afterAll(() => app.close());

it("creates a request in every status", async () => {
	const rows = await app.query("SELECT status FROM requests");

	expect(new Set(rows.map((row) => row.status))).toEqual(
		new Set(REQUEST_STATUSES),
	);
});

it.each(["offer_expired", "counter_accepted", "proof_auto_approved"])(
	"includes the event %s",
	async (type) => {
		expect(
			await app.query("SELECT FROM request_events WHERE type = $1", [type]),
		).not.toEqual([]);
	},
);

it.each([
	"open_reports",
	"disputes",
	"overdue_proofs",
	"overdue_deliveries",
	"owners_with_overdue_payments",
	"incomplete_payments",
])("gives admin.%s a row", async (view) => {
	expect(await app.query(`SELECT FROM admin.${view}`)).not.toEqual([]);
});

it("signs in with a printed login", async () => {
	const response = await app
		.request()
		.post("/auth/signin")
		.send({ email: getDemoEmail("owner"), password: DEMO_PASSWORD });

	expect(response.body.user.paymentStatus).toBe("active");
});

it("adds nothing on a second run", async () => {
	await seedDemoData(app.settings, standIn);

	expect(await app.query("SELECT FROM songs")).toHaveLength(12);
});
