import { ApiUser } from "./api-user";
import { applyStep, createReviewableDeal, getStatus } from "./deal-steps";
import { createDeployment, type Deployment } from "./deployment";
import { startPartialUpload } from "./partial-upload";
import type { ServerProcess } from "./server-process";
import { waitUntil } from "./wait-until";

let deployment: Deployment;
let instance: ServerProcess;
let instanceUrl: string;

beforeEach(async () => {
	deployment = await createDeployment({ PAYMENT_TIMEOUT_MS: "5000" });
	[instance] = deployment.instances;
	instanceUrl = await instance.start();
});
afterEach(() => deployment.close());

const isRefusingConnections = () =>
	fetch(`${instanceUrl}/health`).then(
		() => false,
		() => true,
	);

it("finishes a running upload after SIGTERM", async () => {
	const owner = await ApiUser.signUp(deployment.url, "owner");
	const upload = await startPartialUpload(deployment, owner);

	const exit = instance.stop("SIGTERM");
	await waitUntil(isRefusingConnections);

	expect(await upload.finish()).toBe(201);
	await exit;
	expect(instance.getErrorLines()).toEqual([]);
});

it("finishes a running job after SIGTERM, and leaves none locked", async () => {
	const { standIn, queryRows } = deployment;
	const deal = await createReviewableDeal(deployment);
	standIn.injectFault({ kind: "lost_response", route: /confirm$/ });
	await applyStep(deal, deal.requestId, "approve");
	await waitUntil(() => standIn.getCharges(deal.requestId).length);

	await instance.stop("SIGTERM");

	expect(await getStatus(deployment, deal.requestId)).not.toBe("approved");
	expect(
		await queryRows(
			"select task_identifier from graphile_worker.jobs where locked_at is not null",
		),
	).toEqual([]);
});
