import { inject } from "vitest";
import type { DashboardResponse } from "../src/dashboard/models/dashboard.response";
import { PASSWORD } from "./api-user";
import { ChatLoad } from "./chat-load";
import { createDeployment, type Deployment } from "./deployment";
import { planRounds } from "./fault-plan";
import { FaultRun, type PlannedDeal } from "./fault-run";
import { POLLING } from "./wait-until";

const SEED = Number(process.env.FAULT_SEED ?? 1);
const ROUND_COUNT = inject("isShortRun") ? 6 : 100;

let deployment: Deployment;
let run: FaultRun;
let chat: ChatLoad;
let paidDeals: PlannedDeal[];

beforeAll(async () => {
	deployment = await createDeployment({ PAYMENT_TIMEOUT_MS: "3000" });
	run = new FaultRun(deployment);
	await run.createUsers();
	chat = await ChatLoad.start(run.owners[0], run.influencers[0]);
	for (const [index, round] of planRounds(SEED, ROUND_COUNT).entries()) {
		chat.queueMessages();
		await run.runRound(round, index);
	}
	await run.waitForInstances();
	deployment.standIn.clearFaults();
	// The clients send what is left in their outboxes when they reconnect.
	deployment.databaseProxy.dropConnections();
	paidDeals = run.deals.filter((deal) => deal.expectedStatus === "paid");
	await waitForRecovery();
});
afterAll(async () => {
	chat?.stop();
	await deployment.close();
});

/** No user acts from here on: the server must finish by itself. */
function waitForRecovery(): Promise<void> {
	return vi.waitFor(
		async () => {
			await deployment.ageJobLocks();
			const unfinishedWork = await deployment.queryRows(`
				select status::text as name from requests where is_open
				union all select task_identifier from graphile_worker.jobs
				where attempts < max_attempts`);
			expect(unfinishedWork).toEqual([]);
		},
		{ ...POLLING, interval: 500 },
	);
}

const getFeeCents = ({ amountCents }: PlannedDeal) =>
	Math.max(50, Math.round(amountCents / 10));

const sumAmounts = (deals: PlannedDeal[]) =>
	deals.reduce((sum, deal) => sum + deal.amountCents, 0);

const sortByRequestId = <Row extends { requestId: string }>(rows: Row[]) =>
	rows.toSorted((a, b) => a.requestId.localeCompare(b.requestId));

async function getProviderIds(): Promise<Record<string, string>> {
	const rows = await deployment.queryRows(
		"select id, payment_account_id from users",
	);
	return Object.fromEntries(
		rows.map((row) => [row.id, row.payment_account_id]),
	);
}

describe(`${ROUND_COUNT} rounds of 10 deals and a SIGKILL, with seed=${SEED}`, () => {
	it("ends each deal in the status that its users chose", async () => {
		const rows = await deployment.queryRows(
			`select id as "requestId", status as "expectedStatus" from requests`,
		);

		expect(sortByRequestId(run.deals)).toMatchObject(sortByRequestId(rows));
	});

	it("charges the owner of each paid deal once, with the fee", async () => {
		const providerIds = await getProviderIds();
		const charges = Object.values(deployment.standIn.state.charges);

		expect(sortByRequestId(charges)).toMatchObject(
			sortByRequestId(paidDeals).map((deal) => ({
				requestId: deal.requestId,
				customerId: providerIds[deal.owner.id],
				amount: deal.amountCents + getFeeCents(deal),
			})),
		);
	});

	it("transfers each paid deal's amount to its influencer once", async () => {
		const providerIds = await getProviderIds();
		const transfers = Object.values(deployment.standIn.state.transfers);

		expect(sortByRequestId(transfers)).toMatchObject(
			sortByRequestId(paidDeals).map((deal) => ({
				requestId: deal.requestId,
				destination: providerIds[deal.influencer.id],
				amount: deal.amountCents,
			})),
		);
	});

	it("records each of the provider's transfers as a payment", async () => {
		const transfers = Object.values(deployment.standIn.state.transfers);
		const payments = await deployment.queryRows(`
			select request_id as "requestId", provider_transfer_id as id, amount_cents as amount
			from payments`);

		expect(sortByRequestId(transfers)).toMatchObject(sortByRequestId(payments));
	});

	it("leaves each song with its paid deals spent and nothing committed", async () => {
		const songs = await deployment.queryRows(
			"select id, committed_cents, paid_cents from songs",
		);

		expect(songs).toEqual(
			songs.map(({ id }) => ({
				id,
				committed_cents: 0,
				paid_cents: sumAmounts(paidDeals.filter((deal) => deal.songId === id)),
			})),
		);
	});

	it("shows each influencer the earnings of their paid deals", async () => {
		for (const influencer of run.influencers) {
			const deals = paidDeals.filter((deal) => deal.influencer === influencer);

			expect(
				await influencer.get<DashboardResponse>("/dashboard"),
			).toMatchObject({
				songsUsed: deals.length,
				earningsCents: sumAmounts(deals),
				pending: 0,
			});
		}
	});

	it("notifies the influencer of each payout once", async () => {
		const notifications = await deployment.queryRows(`
			select record_id as "requestId" from notifications
			join requests on requests.id = record_id and influencer_id = user_id
			where type = 'payout_sent'`);

		expect(sortByRequestId(paidDeals)).toMatchObject(
			sortByRequestId(notifications),
		);
	});

	it("delivers each chat message once, in order", async () => {
		await vi.waitFor(
			() => expect(chat.getReceivedTexts()).toEqual(chat.sentTexts),
			POLLING,
		);
	});

	it("ends no instance except by SIGKILL", () => {
		expect(deployment.instances.flatMap(({ crashes }) => crashes)).toEqual([]);
	});

	it("logs no token, password, key or email address", () => {
		const { SIGNING_SECRET, PAYMENT_API_KEY } = deployment.environment;
		const secrets = [SIGNING_SECRET, PAYMENT_API_KEY, PASSWORD, "@example.com"];
		const pattern = new RegExp([...secrets, "Bearer", "eyJ"].join("|"));
		const lines = deployment.instances.flatMap(
			({ outputLines }) => outputLines,
		);

		expect(lines.filter((line) => pattern.test(line))).toEqual([]);
	});
});
