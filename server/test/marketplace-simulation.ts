import fc from "fast-check";
import { addMilliseconds, DAY_MS, HOUR_MS } from "../src/clock/durations";
import { ApiException } from "../src/exceptions/api-exception";
import { ProofService } from "../src/proof/proof.service";
import type { PromotionRequestResponse } from "../src/request/models/request.response";
import {
	REQUEST_ACTIONS,
	type RequestAction,
} from "../src/request/request.constants";
import type {
	TransitionCommand,
	UserTransitionInput,
} from "../src/request/transition/transition";
import { SongService } from "../src/song/song.service";
import { SongRemovalService } from "../src/song-removal/song-removal.service";
import { advanceTime, sendDueReminder } from "./advance-time";
import {
	applyCommand,
	createPostUrl,
	createRequest,
	getRequest,
	type TestRequest,
} from "./factories/request.factory";
import { createSong, type TestSong } from "./factories/song.factory";
import {
	reinstateUser,
	suspendUser,
	type TestUser,
} from "./factories/user.factory";
import type { TestApp } from "./setup-app";

const STEP_WEIGHTS = {
	offer: 5,
	progress: 18,
	allowed_action: 4,
	arbitrary_action: 2,
	system_action: 1,
	wait: 4,
	suspend: 1,
	reinstate: 2,
	set_budget: 1,
	delete_song: 1,
};
type StepKind = keyof typeof STEP_WEIGHTS;

const STEP_KINDS = Object.entries(STEP_WEIGHTS).flatMap(([kind, weight]) =>
	Array<StepKind>(weight).fill(kind as StepKind),
);

/** Preferred, so that most requests reach the later statuses. */
const PROGRESS_ACTIONS: RequestAction[] = [
	"accept_counter",
	"accept",
	"counter",
	"submit_proof",
	"approve",
	"decline",
	"dispute",
	"extend",
	"cancel",
];

export const stepArbitrary = fc.noBias(
	fc.record({
		kind: fc.constantFrom(...STEP_KINDS),
		targetIndex: fc.nat(999),
		choiceIndex: fc.nat(999),
		amountCents: fc.integer({ min: 100, max: 20_000 }),
	}),
);
type Step = {
	kind: StepKind;
	targetIndex: number;
	choiceIndex: number;
	amountCents: number;
};

function getItem<Item>(items: readonly Item[], index: number): Item {
	return items[index % items.length];
}

/** Applies random steps to a few songs, as their users, the server and time. */
export class MarketplaceSimulation {
	/** Per acceptance: what one user last proposed, and what the other then sent. */
	readonly agreements: {
		requestId: string;
		proposedCents: number | undefined;
		seenCents: number;
	}[] = [];
	private readonly requests: TestRequest[] = [];
	private readonly proposals = new Map<
		string,
		{ accept: number; accept_counter?: number }
	>();

	constructor(
		private readonly app: TestApp,
		private readonly songs: TestSong[],
		private readonly influencers: TestUser[],
	) {}

	/** A refusal is a valid outcome; any other error fails the test. */
	async applyStep(step: Step): Promise<void> {
		try {
			await this.runStep(step);
		} catch (error) {
			if (!(error instanceof ApiException)) throw error;
		}
	}

	private async runStep(step: Step): Promise<void> {
		const { app } = this;
		const { amountCents } = step;
		const song = getItem(this.songs, step.targetIndex);
		const influencer = getItem(this.influencers, step.choiceIndex);
		switch (step.kind) {
			case "offer": {
				const request = await createRequest(app, {
					song,
					influencer,
					amountCents,
				});
				this.requests.push(request);
				this.proposals.set(request.id, { accept: amountCents });
				return;
			}
			case "wait":
				return this.passTime(
					getItem([50 * HOUR_MS, 50 * HOUR_MS, 8 * DAY_MS], step.choiceIndex),
				);
			case "suspend":
				return suspendUser(app, influencer);
			case "reinstate":
				for (const user of this.influencers) await reinstateUser(app, user);
				return;
			case "set_budget":
				return app
					.get(SongService)
					.updateSong(song.owner.id, song.id, { budgetCents: amountCents * 3 });
			case "delete_song":
				return this.replaceSong(song);
			default:
				return this.runRequestStep(step);
		}
	}

	private async replaceSong(song: TestSong): Promise<void> {
		await this.app.get(SongRemovalService).deleteSong(song.owner.id, song.id);
		this.songs[this.songs.indexOf(song)] = await createSong(this.app, {
			owner: song.owner,
			budgetCents: 20_000,
		});
	}

	private async passTime(milliseconds: number): Promise<void> {
		await advanceTime(this.app, milliseconds);
		for (const request of await this.listOpenRequests())
			await sendDueReminder(this.app, request);
	}

	private async listOpenRequests(): Promise<TestRequest[]> {
		const rows = await this.app.query("SELECT id FROM requests WHERE is_open");
		return this.requests.filter(({ id }) => rows.some((row) => row.id === id));
	}

	private async runRequestStep(step: Step): Promise<void> {
		const candidates =
			step.kind === "arbitrary_action"
				? this.requests
				: await this.listOpenRequests();
		if (candidates.length === 0) return;
		const request = getItem(candidates, step.targetIndex);
		const requestId = request.id;
		const view = await getRequest(this.app, request, "owner");
		const influencerView = await getRequest(this.app, request, "influencer");
		const allowedActions = [
			...view.allowedActions,
			...influencerView.allowedActions,
		];

		const isPayable =
			view.status === "approved" || view.status === "payment_failed";
		if (step.kind === "system_action" || isPayable) {
			const commands: TransitionCommand[] = [
				{ action: "record_payment", requestId },
				{ action: "record_failure", reason: "card_declined", requestId },
				{ action: "resolve_pay", requestId },
				{ action: "resolve_cancel", requestId },
			];
			const choices =
				step.kind === "system_action" ? commands : commands.slice(0, 2);
			return applyCommand(this.app, getItem(choices, step.choiceIndex));
		}

		const progressActions = PROGRESS_ACTIONS.filter((action) =>
			allowedActions.includes(action),
		);
		const actions =
			step.kind === "arbitrary_action"
				? REQUEST_ACTIONS
				: step.kind === "progress"
					? progressActions
					: allowedActions;
		if (actions.length === 0) return;
		const action = getItem(actions, step.choiceIndex);
		const user = influencerView.allowedActions.includes(action)
			? request.influencer
			: request.owner;
		await this.applyUserAction(
			user.id,
			requestId,
			this.createInput(action, view, step),
		);
	}

	private createInput(
		action: RequestAction,
		view: PromotionRequestResponse,
		step: Step,
	): UserTransitionInput {
		switch (action) {
			case "accept":
			case "accept_counter": {
				const currentCents =
					action === "accept"
						? view.amountCents
						: (view.counterAmountCents ?? 0);
				const isStale = step.amountCents % 5 === 0;
				return {
					action,
					amountCents: isStale ? step.amountCents : currentCents,
				};
			}
			case "counter":
			case "revise":
				return { action, amountCents: step.amountCents };
			case "decline":
				return { action, reason: "The song is muted" };
			case "extend":
				return { action, dueAt: addMilliseconds(this.app.clock.now(), DAY_MS) };
			default:
				return { action };
		}
	}

	private async applyUserAction(
		userId: string,
		requestId: string,
		input: UserTransitionInput,
	): Promise<void> {
		if (input.action === "submit_proof") {
			return this.app
				.get(ProofService)
				.submitProof(userId, requestId, { urls: [createPostUrl()] });
		}
		await applyCommand(this.app, { ...input, userId, requestId });

		const proposal = this.proposals.get(requestId);
		if (input.action === "revise") {
			this.proposals.set(requestId, { accept: input.amountCents });
		} else if (input.action === "counter" && proposal) {
			proposal.accept_counter = input.amountCents;
		} else if (input.action === "accept" || input.action === "accept_counter") {
			this.agreements.push({
				requestId,
				proposedCents: proposal?.[input.action],
				seenCents: input.amountCents,
			});
		}
	}
}
