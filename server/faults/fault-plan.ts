import fc from "fast-check";
import type { RequestStatus } from "../src/request/request.constants";
import type { DealStep } from "./deal-steps";

export const DEALS_PER_ROUND = 10;

type Scenario = { steps: DealStep[]; expectedStatus: RequestStatus };

const PAYMENT_STEPS: DealStep[] = ["accept", "proofs", "approve"];

const SCENARIOS: (Scenario & { weight: number })[] = [
	{ weight: 10, expectedStatus: "paid", steps: PAYMENT_STEPS },
	// The owner's retries race the job and reconciliation.
	{
		weight: 6,
		expectedStatus: "paid",
		steps: [...PAYMENT_STEPS, "retry-payment", "retry-payment"],
	},
	{
		weight: 2,
		expectedStatus: "paid",
		steps: ["accept", "proofs", "decline", "proofs", "approve"],
	},
	{ weight: 1, expectedStatus: "withdrawn", steps: ["accept", "withdraw"] },
	{ weight: 1, expectedStatus: "rejected", steps: ["reject"] },
];

const DEAL = fc.record({
	amountCents: fc.integer({ min: 100, max: 500_000 }),
	scenario: fc.oneof(
		...SCENARIOS.map((scenario) => ({
			weight: scenario.weight,
			arbitrary: fc.constant<Scenario>(scenario),
		})),
	),
});

const PROVIDER_FAULT = fc.record({
	kind: fc.constantFrom(
		"timeout",
		"lost_response",
		"rate_limit",
		"server_error",
		"late_server_error",
	),
	route: fc.constantFrom(/./, /confirm$/, /^POST \/v1\/payment_intents$/),
	// The third failure in a row outlasts the adapter's own retries.
	count: fc.integer({ min: 1, max: 3 }),
});

/** A moment in a round: when `progress` of its steps are done, plus a delay. */
const MOMENT = fc.record({
	progress: fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100),
	delayMs: fc.integer({ min: 0, max: 100 }),
});

const ROUND = fc.record({
	deals: fc.array(DEAL, {
		minLength: DEALS_PER_ROUND,
		maxLength: DEALS_PER_ROUND,
	}),
	providerFaults: fc.array(PROVIDER_FAULT, { minLength: 1, maxLength: 2 }),
	killMoment: MOMENT,
	connectionDropMoment: MOMENT,
	/** The statement at which one more database connection is dropped. */
	droppedStatement: fc.constantFrom(
		/begin/,
		/commit/,
		/update "payments"/,
		/complete_job/,
	),
	/** Otherwise the round may start while one instance is still restarting. */
	startsWithBothInstances: fc.boolean(),
});

export type Round = ReturnType<typeof planRounds>[number];
export type Moment = Round["killMoment"];

/** The seed fixes the plan. How it interleaves depends on the machine. */
export function planRounds(seed: number, roundCount: number) {
	return fc.sample(ROUND, { seed, numRuns: roundCount, unbiased: true });
}
