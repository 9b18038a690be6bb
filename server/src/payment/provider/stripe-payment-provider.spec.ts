import { randomUUID } from "node:crypto";
import { inspect } from "node:util";
import {
	type PaymentStandIn,
	startPaymentStandIn,
	submitHostedPage,
} from "../../../dev/payment-stand-in/server";
import type { CardOutcome } from "../../../dev/payment-stand-in/state";
import { StripePaymentProvider } from "./stripe-payment-provider";

const returnUrl = "https://api.cuebird.example/return";

let standIn: PaymentStandIn;
let provider: StripePaymentProvider;

beforeAll(async () => {
	standIn = await startPaymentStandIn();
	provider = new StripePaymentProvider({ ...standIn, timeoutMs: 30_000 });
});
afterAll(() => standIn.close());

async function createIntent(cardOutcome: CardOutcome = "active") {
	const holder = { email: "a@example.com", name: "Lúa & Co", country: "US" };
	const payoutAccountId = await provider.createPayoutAccount(holder);
	standIn.state.accounts[payoutAccountId].outcome = "active";
	const customerId = await provider.createCustomer(holder);
	const setup = await provider.createCardSetup(customerId, {
		currency: "USD",
		returnUrl,
	});
	await submitHostedPage(setup.url, cardOutcome);
	const cardId = String(standIn.state.checkoutSessions[setup.id].cardId);
	const requestId = randomUUID();
	const { id } = await provider.createIntent({
		requestId,
		customerId,
		payoutAccountId,
		currency: "USD",
		chargeCents: 8800,
		transferCents: 8000,
	});
	const confirm = () =>
		provider.confirmIntent(id, { cardId, idempotencyKey: randomUUID() });
	return { id, requestId, payoutAccountId, confirm };
}

it("charges nothing before the intent is confirmed", async () => {
	const { id, requestId } = await createIntent();

	expect(await provider.getIntent(id)).toEqual({ id, state: "unpaid" });
	expect(standIn.getCharges(requestId)).toEqual([]);
});

it("reports the first charge when an intent is confirmed again", async () => {
	const { confirm, requestId } = await createIntent();
	await confirm();

	const confirmation = await confirm();

	const [transfer, ...otherTransfers] = standIn.getTransfers(requestId);
	expect(confirmation).toMatchObject({ transferId: transfer.id });
	expect(otherTransfers).toEqual([]);
});

it.each([
	["card_declined", "card_declined"],
	["restricted", "card_expired"],
	["authentication_required", "authentication_required"],
] as const)("maps a %s card to the refusal %s", async (outcome, reason) => {
	const { confirm } = await createIntent(outcome);

	expect(await confirm()).toEqual({ state: "refused", reason });
});

it("reports a destination that cannot receive transfers", async () => {
	const { confirm, payoutAccountId } = await createIntent();
	standIn.state.accounts[payoutAccountId].outcome = "restricted";

	expect(await confirm()).toMatchObject({
		reason: "payout_account_restricted",
	});
});

it("reports the charge when cancellation comes too late", async () => {
	const { id, confirm } = await createIntent();
	await confirm();

	expect(await provider.cancelIntent(id)).toMatchObject({ state: "charged" });
});

it("retries a call that was rate limited", async () => {
	const { confirm } = await createIntent();
	standIn.injectFault({ kind: "rate_limit" });

	expect(await confirm()).toMatchObject({ state: "charged" });
});

it("keeps the secret key out of its errors", async () => {
	const secretKey = "sk_test_wrong";
	const unauthorizedProvider = new StripePaymentProvider({
		url: standIn.url,
		secretKey,
		timeoutMs: 30_000,
	});

	const error = await unauthorizedProvider.getIntent("pi_1").catch(inspect);

	expect(error).toContain("status=401");
	expect(error).not.toContain(secretKey);
});
