import { MINUTE_MS } from "../src/clock/durations";
import { applyStep, createReviewableDeal, waitUntilPaid } from "./deal-steps";
import { createDeployment, type Deployment } from "./deployment";
import { waitUntil } from "./wait-until";

let deployment: Deployment;
beforeAll(async () => {
	deployment = await createDeployment({
		PAYMENT_TIMEOUT_MS: String(10 * MINUTE_MS),
	});
});
afterAll(() => deployment.close());

it("resumes a killed worker's job on another instance within minutes", async () => {
	const { instances, standIn, queryRows } = deployment;
	await instances[0].start();
	const deal = await createReviewableDeal(deployment);
	standIn.injectFault({ kind: "lost_response", route: /confirm$/ });
	await applyStep(deal, deal.requestId, "approve");
	await waitUntil(() => standIn.getCharges(deal.requestId).length);
	const listSettlementJobs = () =>
		queryRows(
			"select from graphile_worker.jobs where task_identifier = 'settle_payment' and max_attempts > 1",
		);

	await instances[0].stop("SIGKILL");
	await instances[1].start();

	await waitUntil(async () => {
		await deployment.ageJobLocks();
		return (await listSettlementJobs()).length === 0;
	});
	await waitUntilPaid(deployment, deal.requestId);
	expect(standIn.getCharges(deal.requestId)).toHaveLength(1);
});
