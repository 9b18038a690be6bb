import { randomUUID } from "node:crypto";
import { copyFile } from "node:fs/promises";
import path from "node:path";
import type { INestApplicationContext } from "@nestjs/common";
import { AuthService } from "../../src/auth/auth.service";
import { getIncomingDirectory } from "../../src/media/media-storage";
import { UploadService } from "../../src/media/upload.service";
import { PaymentAccountService } from "../../src/payment/account/payment-account.service";
import { SettlementService } from "../../src/payment/settlement.service";
import { ProofService } from "../../src/proof/proof.service";
import { RequestService } from "../../src/request/request.service";
import { Settings } from "../../src/settings/settings";
import { SongService } from "../../src/song/song.service";
import { UserService } from "../../src/user/user.service";
import type { DEMO_TRACKS } from "../media/demo-tracks";
import {
	type PaymentStandIn,
	submitHostedPage,
} from "../payment-stand-in/server";
import type { CardOutcome } from "../payment-stand-in/state";
import type { DemoDeal, DemoStep } from "./demo-deal";
import { DEMO_SONGS } from "./demo-songs";
import { DEMO_PASSWORD, type DemoUser, getDemoEmail } from "./demo-users";

const MEDIA_DIRECTORY = path.join(__dirname, "../media");

/** Acts as the demo users, through the services that the routes call. */
export class DemoActor {
	/** Record IDs by user key, song title or deal. */
	private readonly ids = new Map<string | DemoDeal, string>();

	constructor(
		readonly app: INestApplicationContext,
		private readonly standIn: PaymentStandIn,
	) {}

	getId(key: string | DemoDeal): string {
		const id = this.ids.get(key);
		if (!id) {
			throw new Error(`${JSON.stringify(key)} is used before it is created`);
		}
		return id;
	}

	async createUser(key: string, demoUser: DemoUser): Promise<void> {
		const { role, fullName, bio, socialAccounts } = demoUser;
		const { user } = await this.app.get(AuthService).signUp({
			role,
			fullName,
			email: getDemoEmail(key),
			mobile: `+1415555${String(100 + this.ids.size).padStart(4, "0")}`,
			password: DEMO_PASSWORD,
			termsAccepted: true,
		});
		this.ids.set(key, user.id);
		await this.app
			.get(UserService)
			.updateUser(user.id, { bio, socialAccounts });
		if (demoUser.hasPaymentAccount) {
			await this.completeOnboarding(user.id, "active");
		}
	}

	async createSong(track: (typeof DEMO_TRACKS)[number]): Promise<void> {
		const { title, artist, genre, audioFile, coverFile } = track;
		const { owner, budgetCents, contentRequirements } = DEMO_SONGS[title];
		const ownerId = this.getId(owner);
		const uploadService = this.app.get(UploadService);
		// storeAudio moves its file.
		const incomingDirectory = getIncomingDirectory(this.app.get(Settings));
		const audioPath = path.join(incomingDirectory, randomUUID());
		await copyFile(path.join(MEDIA_DIRECTORY, audioFile), audioPath);
		const audio = await uploadService.storeAudio(ownerId, audioPath);
		const coverPath = path.join(MEDIA_DIRECTORY, coverFile);
		const cover = await uploadService.storeImage(ownerId, "cover", coverPath);
		const songId = await this.app.get(SongService).createSong(ownerId, {
			title,
			artist,
			genre,
			audioId: audio.id,
			coverId: cover.id,
			budgetCents,
			active: true,
			contentRequirements,
		});
		this.ids.set(title, songId);
	}

	async createOffer(deal: DemoDeal): Promise<void> {
		const { amountCents, note } = deal;
		const requestId = await this.app
			.get(RequestService)
			.createOffer(this.getId(deal.influencer), {
				songId: this.getId(deal.song),
				amountCents,
				note,
			});
		this.ids.set(deal, requestId);
	}

	async applyStep(deal: DemoDeal, step: DemoStep): Promise<void> {
		const requestService = this.app.get(RequestService);
		const requestId = this.getId(deal);
		const ownerId = this.getId(DEMO_SONGS[deal.song].owner);
		const influencerId = this.getId(deal.influencer);
		const byOwner = { requestId, userId: ownerId };
		const byInfluencer = { requestId, userId: influencerId };
		switch (step.action) {
			case "submit_proof":
				return this.app
					.get(ProofService)
					.submitProof(influencerId, requestId, step);
			case "dispute":
				return requestService.openDispute(
					influencerId,
					requestId,
					step.description,
				);
			case "approve":
				return this.approveProof(ownerId, requestId, step.failure);
			case "accept":
				return requestService.applyCommand({
					...byOwner,
					action: "accept",
					amountCents: deal.amountCents,
				});
			case "accept_counter":
			case "withdraw":
				return requestService.applyCommand({ ...byInfluencer, ...step });
			default:
				return requestService.applyCommand({ ...byOwner, ...step });
		}
	}

	private async approveProof(
		userId: string,
		requestId: string,
		failure?: "card_declined" | "missing_transfer",
	): Promise<void> {
		if (failure === "card_declined") {
			await this.completeOnboarding(userId, failure);
		} else if (failure) {
			this.standIn.injectFault({ kind: failure, route: /confirm$/ });
		}
		await this.app
			.get(RequestService)
			.applyCommand({ action: "approve", requestId, userId });
		await this.app.get(SettlementService).settlePayment({ requestId });
		// With a working card again, Retry succeeds.
		if (failure === "card_declined") {
			await this.completeOnboarding(userId, "active");
		}
	}

	private async completeOnboarding(userId: string, outcome: CardOutcome) {
		const accountService = this.app.get(PaymentAccountService);
		const [country] = this.app.get(Settings).payoutCountries;
		const { pathname } = new URL(
			await accountService.startOnboarding(userId, country),
		);
		await submitHostedPage(this.standIn.url + pathname, outcome);
		await accountService.refreshAccount(userId);
	}
}
