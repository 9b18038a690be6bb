import { setTimeout } from "node:timers/promises";
import type { RequestStatus } from "../src/request/request.constants";
import { ApiUser } from "./api-user";
import { applyStep, type Deal, publishSong, sendOffer } from "./deal-steps";
import type { Deployment } from "./deployment";
import { DEALS_PER_ROUND, type Moment, type Round } from "./fault-plan";
import { waitUntil } from "./wait-until";

const OWNER_COUNT = 5;

export type PlannedDeal = Deal & {
	requestId: string;
	expectedStatus: RequestStatus;
};

/** Each round takes one song through its deals, and kills one instance. */
export class FaultRun {
	readonly deals: PlannedDeal[] = [];
	readonly owners: ApiUser[] = [];
	readonly influencers: ApiUser[] = [];
	private readonly startups: Promise<unknown>[];

	/** Starts both instances at once, so that they race to migrate the database. */
	constructor(private readonly deployment: Deployment) {
		this.startups = deployment.instances.map((instance) => instance.start());
	}

	async createUsers(): Promise<void> {
		await this.waitForInstances();
		for (let index = 0; index < OWNER_COUNT; index++) {
			const owner = await ApiUser.signUp(this.deployment.url, "owner");
			this.owners.push(await owner.completeOnboarding());
		}
		for (let index = 0; index < DEALS_PER_ROUND; index++) {
			const user = await ApiUser.signUp(this.deployment.url, "influencer");
			this.influencers.push(await user.completeOnboarding());
		}
	}

	async waitForInstances(): Promise<void> {
		await Promise.all(this.startups);
	}

	async runRound(round: Round, roundIndex: number): Promise<void> {
		const { standIn, databaseProxy } = this.deployment;
		const instanceIndex = roundIndex % this.startups.length;
		await (round.startsWithBothInstances
			? this.waitForInstances()
			: this.startups[instanceIndex]);
		const owner = this.owners[roundIndex % OWNER_COUNT];
		const songId = await publishSong(owner);

		let completedStepCount = 0;
		const stepCount = round.deals.flatMap((deal) => deal.scenario.steps).length;
		const waitForMoment = async ({ progress, delayMs }: Moment) => {
			await waitUntil(() => completedStepCount >= progress * stepCount);
			await setTimeout(delayMs);
		};
		const deals = round.deals.map(async ({ amountCents, scenario }, index) => {
			const influencer = this.influencers[index];
			const deal = { owner, influencer, songId, amountCents };
			const requestId = await sendOffer(deal);
			const { expectedStatus, steps } = scenario;
			this.deals.push({ ...deal, requestId, expectedStatus });
			for (const step of steps) {
				await applyStep(deal, requestId, step);
				completedStepCount++;
			}
		});

		round.providerFaults.forEach(standIn.injectFault);
		databaseProxy.dropNextMatch(round.droppedStatement);
		await Promise.all([
			...deals,
			waitForMoment(round.killMoment).then(() =>
				this.killInstance(instanceIndex),
			),
			waitForMoment(round.connectionDropMoment).then(() =>
				databaseProxy.dropConnections(),
			),
		]);
	}

	private async killInstance(index: number): Promise<void> {
		const instance = this.deployment.instances[index];
		await instance.stop("SIGKILL");
		this.startups[index] = instance.startUntilListening();
	}
}
