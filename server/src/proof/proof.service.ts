import { Injectable } from "@nestjs/common";
import { eq, inArray, sql } from "drizzle-orm";
import { Database, type Transaction } from "../database/database";
import { BudgetExceededException } from "../request/request.exceptions";
import { RequestService } from "../request/request.service";
import { type RequestRow, requests } from "../request/request.table";
import { RequestTransitionService } from "../request/transition/request-transition.service";
import { socialAccounts } from "../user/user.table";
import type { SubmitProofDto } from "./models/proof.dto";
import type { ProofLinkResponse } from "./models/proof.response";
import { ProofAlreadyUsedException } from "./proof.exceptions";
import { proofPosts, proofs } from "./proof.table";
import {
	getLinkWarnings,
	type ProofLink,
	parseProofLinks,
} from "./proof-links";

/** Replaces the request's posts, and returns their uses in other requests. */
async function replacePosts(
	transaction: Transaction,
	requestId: string,
	links: ProofLink[],
) {
	const postHashes = links.map((link) => link.postHash).sort();
	// Without the lock, concurrent proofs of one post would not see each other.
	for (const postHash of postHashes) {
		await transaction.execute(
			sql`select pg_advisory_xact_lock(hashtextextended(${postHash}, 0))`,
		);
	}
	await transaction
		.delete(proofPosts)
		.where(eq(proofPosts.requestId, requestId));
	const otherUses = await transaction
		.select({
			postHash: proofPosts.postHash,
			requestId: requests.id,
			songId: requests.songId,
			influencerId: requests.influencerId,
			status: requests.status,
		})
		.from(proofPosts)
		.innerJoin(requests, eq(requests.id, proofPosts.requestId))
		.where(inArray(proofPosts.postHash, postHashes));
	await transaction
		.insert(proofPosts)
		.values(postHashes.map((postHash) => ({ requestId, postHash })));
	return otherUses;
}

async function checkLinks(
	transaction: Transaction,
	request: RequestRow,
	links: ProofLink[],
): Promise<ProofLinkResponse[]> {
	const otherUses = await replacePosts(transaction, request.id, links);
	const paidUse = otherUses.find(
		(use) =>
			use.status === "paid" &&
			use.songId === request.songId &&
			use.influencerId === request.influencerId,
	);
	if (paidUse) {
		const index = links.findIndex((link) => link.postHash === paidUse.postHash);
		throw new ProofAlreadyUsedException(index, paidUse.requestId);
	}

	const context = {
		request,
		otherUses,
		socialAccounts: await transaction
			.select()
			.from(socialAccounts)
			.where(eq(socialAccounts.userId, request.influencerId)),
	};
	return links.map((link) => ({
		url: link.url,
		host: link.host,
		platform: link.platform,
		kind: link.kind,
		handle: link.handle,
		warnings: getLinkWarnings(link, context),
	}));
}

@Injectable()
export class ProofService {
	constructor(
		private readonly database: Database,
		private readonly requestService: RequestService,
		private readonly transitionService: RequestTransitionService,
	) {}

	async submitProof(
		userId: string,
		requestId: string,
		dto: SubmitProofDto,
	): Promise<void> {
		const links = parseProofLinks(dto.urls);
		try {
			await this.database.transaction(async (transaction) => {
				const request = await this.transitionService.applyTransition(
					transaction,
					{ action: "submit_proof", requestId, userId },
				);
				await transaction.insert(proofs).values({
					requestId,
					number: request.proofCount,
					links: await checkLinks(transaction, request, links),
					note: dto.note || null,
					submittedAt: request.updatedAt,
				});
			});
		} catch (error) {
			// A transaction of its own, because the refusal rolled the first one back.
			if (error instanceof BudgetExceededException) {
				await this.requestService.applyCommandIfAllowed({
					action: "request_budget",
					requestId,
				});
			}
			throw error;
		}
	}
}
