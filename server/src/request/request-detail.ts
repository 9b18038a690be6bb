import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../database/database";
import type { ProofResponse } from "../proof/models/proof.response";
import { songs } from "../song/song.table";
import { getSongAudioUrl } from "../song/song-mapping";
import type { SocialAccountResponse } from "../user/models/user.response";
import { selectSocialAccounts } from "../user/social-account.queries";
import type {
	PromotionRequestDetailResponse,
	RequestEventResponse,
} from "./models/request-detail.response";
import { requests } from "./request.table";
import {
	isOpenOrPaid,
	type MappingContext,
	toRequestResponse,
} from "./request-mapping";
import {
	influencers,
	type RequestRecord,
	selectRequestRecords,
} from "./request-record";

/** JSON carries a time as a string. */
type DetailJson = {
	events: (Omit<RequestEventResponse, "createdAt" | "deadlineAt"> & {
		createdAt: string;
		deadlineAt: string | null;
	})[];
	proofs: (Omit<ProofResponse, "submittedAt" | "urls"> & {
		submittedAt: string;
	})[];
	licenseId: string | null;
	bio: string | null;
	socialAccounts: SocialAccountResponse[];
	audio: { id: string; audioId: string | null; audioExtension: string };
};

const DETAIL_JSON = sql<DetailJson>`json_build_object(
	'events', (
		select coalesce(json_agg(json_build_object(
			'id', event.id,
			'type', event.type,
			'actor', event.actor,
			'status', event.status,
			'amountCents', event.amount_cents,
			'deadlineAt', event.deadline_at,
			'declineReason', event.decline_reason,
			'paymentFailureReason', event.payment_failure_reason,
			'createdAt', event.created_at
		) order by event.id), '[]')
		from request_events event where event.request_id = ${requests.id}
	),
	'proofs', (
		select coalesce(json_agg(json_build_object(
			'id', proof.id,
			'requestId', proof.request_id,
			'links', proof.links,
			'note', proof.note,
			'submittedAt', proof.submitted_at
		) order by proof.number), '[]')
		from proofs proof where proof.request_id = ${requests.id}
	),
	'licenseId', (select id from licenses where request_id = ${requests.id}),
	'bio', ${influencers.bio},
	'socialAccounts', ${selectSocialAccounts(influencers.id)},
	'audio', json_build_object(
		'id', ${songs.id},
		'audioId', ${songs.audioId},
		'audioExtension', ${songs.audioExtension}
	)
)`;

export function prepareDetailQuery(database: Database) {
	return selectRequestRecords(database, DETAIL_JSON)
		.where(
			and(
				eq(requests.id, sql.placeholder("requestId")),
				sql`${sql.placeholder("viewerId")} in (${requests.ownerId}, ${requests.influencerId})`,
			),
		)
		.prepare("request_detail");
}

export function toRequestDetailResponse(
	record: RequestRecord & { detail: DetailJson },
	context: MappingContext,
): PromotionRequestDetailResponse {
	const { request, song, detail } = record;
	const hasAudio =
		song.deletedAt === null &&
		request.acceptedAt !== null &&
		isOpenOrPaid(request);
	return {
		...toRequestResponse(record, context),
		events: detail.events.map((event) => ({
			...event,
			deadlineAt: event.deadlineAt === null ? null : new Date(event.deadlineAt),
			createdAt: new Date(event.createdAt),
		})),
		proofs: detail.proofs.map((proof) => ({
			...proof,
			urls: proof.links.map((link) => link.url),
			submittedAt: new Date(proof.submittedAt),
		})),
		licenseUrl:
			detail.licenseId &&
			`${context.settings.publicUrl}/licenses/${detail.licenseId}`,
		influencerBio: detail.bio,
		influencerSocialAccounts: detail.socialAccounts,
		audioUrl: hasAudio
			? getSongAudioUrl(detail.audio, context.mediaUrls)
			: null,
	};
}
