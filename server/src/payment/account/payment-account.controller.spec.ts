import { submitHostedPage } from "../../../dev/payment-stand-in/server";
import { completeOnboarding } from "../../../test/factories/payment.factory";
import {
	createInfluencer,
	createOwner,
	type TestUser,
} from "../../../test/factories/user.factory";
import type { TestApp } from "../../../test/setup-app";
import {
	type PaymentStandIn,
	setupPaymentApp,
} from "../../../test/setup-payment-app";

let app: TestApp;
let standIn: PaymentStandIn;
let owner: TestUser;
let influencer: TestUser;

beforeAll(async () => {
	({ app, standIn } = await setupPaymentApp());
});
afterAll(() => app.close());
beforeEach(async () => {
	owner = await createOwner(app, { paymentStatus: "none" });
	influencer = await createInfluencer(app, { paymentStatus: "none" });
});

const startOnboarding = (user: TestUser, body: object = {}) =>
	app.request(user).post("/payment-account/onboarding").send(body);
const refreshAccount = async (user: TestUser) =>
	(await app.request(user).post("/payment-account/refresh")).body;

describe("an influencer's payout account", () => {
	it("has the status none before onboarding", async () => {
		expect(await refreshAccount(influencer)).toEqual({
			paymentStatus: "none",
			country: null,
			card: null,
		});
	});

	it.each(["active", "pending", "restricted"] as const)(
		"is %s after that outcome of the hosted page",
		async (outcome) => {
			const account = await completeOnboarding(app, influencer, outcome);

			expect(account).toMatchObject({ paymentStatus: outcome, country: "US" });
		},
	);

	it.each([
		[{}, "required"],
		[{ country: "BR" }, "invalid"],
		[{ country: 7 }, "invalid"],
	])("refuses a first onboarding with %j", async (body, expectedCode) => {
		const response = await startOnboarding(influencer, body);

		expect(response.body.fieldErrors).toEqual({ country: expectedCode });
	});

	it("reopens the hosted page without a country", async () => {
		await completeOnboarding(app, influencer);

		const response = await startOnboarding(influencer);

		expect(response.body.url).toContain("/onboarding/");
	});

	it("is restricted when requirements fall due after activation", async () => {
		await completeOnboarding(app, influencer);
		for (const account of Object.values(standIn.state.accounts)) {
			account.outcome = "pending";
		}

		const account = await refreshAccount(influencer);

		expect(account.paymentStatus).toBe("restricted");
	});

	it("sends a used link to the expired page", async () => {
		const { body } = await startOnboarding(influencer, { country: "GB" });
		await submitHostedPage(body.url, "pending");

		expect(await submitHostedPage(body.url, "active")).toBe(
			"https://api.cuebird.example/payment-account/expired",
		);
	});
});

describe("an owner's payment account", () => {
	it.each(["active", "pending", "restricted"] as const)(
		"is %s after that outcome of the hosted page",
		async (outcome) => {
			const account = await completeOnboarding(app, owner, outcome);

			expect(account.paymentStatus).toBe(outcome);
		},
	);

	it("describes the saved card without its ID", async () => {
		const { card } = await completeOnboarding(app, owner);

		expect(card).toEqual({
			brand: "visa",
			last4: "4242",
			expiryMonth: 12,
			expiryYear: expect.any(Number),
		});
	});

	it("keeps its card when a replacement is left unfinished", async () => {
		await completeOnboarding(app, owner);

		const account = await completeOnboarding(app, owner, "pending");

		expect(account.paymentStatus).toBe("active");
	});

	it("gives concurrent calls the same hosted page", async () => {
		const responses = await Promise.all(
			[1, 2, 3].map(() => startOnboarding(owner).expect(200)),
		);

		expect(new Set(responses.map(({ body }) => body.url)).size).toBe(1);
	});
});

it("answers 503 provider_unavailable when the provider fails", async () => {
	standIn.injectFault({ kind: "server_error" });

	const response = await startOnboarding(owner);

	expect(response.body).toMatchObject({
		statusCode: 503,
		code: "provider_unavailable",
	});
});

it.each(["return", "expired"])(
	"leads from the %s page back to the app",
	async (page) => {
		const response = await app.request().get(`/payment-account/${page}`);

		expect(response.headers.refresh).toBe("0; url=cuebird://payment-setup");
		expect(response.text).toContain('href="cuebird://payment-setup"');
	},
);
