import {
	createPayableRequest,
	getPaymentOutcome,
	PAID_ONCE,
} from "../../test/factories/payment.factory";
import type { TestApp } from "../../test/setup-app";
import {
	type PaymentStandIn,
	setupPaymentApp,
} from "../../test/setup-payment-app";
import { PaymentProvider } from "./provider/payment-provider";
import { ResolutionService } from "./resolution.service";

let app: TestApp;
let standIn: PaymentStandIn;

beforeAll(async () => {
	({ app, standIn } = await setupPaymentApp());
});
afterAll(() => app.close());
afterEach(() => vi.restoreAllMocks());

const CANCELLED = {
	status: "rejected",
	reason: null,
	charges: [],
	transfers: [],
};

async function settleApprovedRequest(
	prepareRace: (cancel: () => Promise<unknown>) => void,
) {
	const request = await createPayableRequest(app, { status: "approved" });
	prepareRace(() => app.get(ResolutionService).cancelRequest(request.id));
	await app.runTask("settle_payment", { requestId: request.id });
	return getPaymentOutcome(app, standIn, request);
}

describe("a cancellation during settlement", () => {
	it("charges nothing when it comes before the intent is stored", async () => {
		const provider = app.get(PaymentProvider);

		const outcome = await settleApprovedRequest((cancel) => {
			vi.spyOn(provider, "createIntent").mockImplementationOnce(
				async (intent) => {
					await cancel();
					return provider.createIntent(intent);
				},
			);
		});

		expect(outcome).toEqual(CANCELLED);
	});

	it("charges nothing when it comes just before the confirmation", async () => {
		const provider = app.get(PaymentProvider);

		const outcome = await settleApprovedRequest((cancel) => {
			vi.spyOn(provider, "confirmIntent").mockImplementationOnce(
				async (id, options) => {
					await cancel();
					return provider.confirmIntent(id, options);
				},
			);
		});

		expect(outcome).toEqual(CANCELLED);
	});

	it("pays once when it comes just after the confirmation", async () => {
		const provider = app.get(PaymentProvider);

		const outcome = await settleApprovedRequest((cancel) => {
			vi.spyOn(provider, "confirmIntent").mockImplementationOnce(
				async (id, options) => {
					const confirmation = await provider.confirmIntent(id, options);
					await cancel();
					return confirmation;
				},
			);
		});

		expect(outcome).toEqual(PAID_ONCE);
	});
});
