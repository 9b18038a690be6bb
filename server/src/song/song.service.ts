import { Injectable } from "@nestjs/common";
import { and, eq, isNull, type SQL } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { Database, type Transaction } from "../database/database";
import { getViolatedConstraint } from "../database/database-errors";
import {
	FieldErrorsException,
	RecordNotFoundException,
} from "../exceptions/api-exception";
import { MediaService } from "../media/media.service";
import { requests } from "../request/request.table";
import { RequestTransitionService } from "../request/transition/request-transition.service";
import { Settings } from "../settings/settings";
import {
	type ContentRequirementsDto,
	DEFAULT_DELIVERY_DAYS,
} from "./models/content-requirements.dto";
import type { ContentRequirementsResponse } from "./models/content-requirements.response";
import type { CreateSongDto, UpdateSongDto } from "./models/song.dto";
import { SongHasOpenDealsException } from "./song.exceptions";
import { SONG_AUDIO_INDEX, type SongRow, songs } from "./song.table";
import { assertEditAllowed } from "./song-edit-rules";

function toContentRequirements(
	dto: ContentRequirementsDto = {},
): ContentRequirementsResponse {
	return {
		brief: dto.brief || null,
		platforms: dto.platforms ?? [],
		deliveryDays: dto.deliveryDays ?? DEFAULT_DELIVERY_DAYS,
		soundUrl: dto.soundUrl ?? null,
	};
}

async function lockSong(
	transaction: Transaction,
	condition: SQL | undefined,
): Promise<SongRow | undefined> {
	const [song] = await transaction
		.select()
		.from(songs)
		.where(and(condition, isNull(songs.deletedAt)))
		.for("no key update");
	return song;
}

async function lockOwnSong(
	transaction: Transaction,
	ownerId: string,
	songId: string,
): Promise<SongRow> {
	const song = await lockSong(
		transaction,
		and(eq(songs.id, songId), eq(songs.ownerId, ownerId)),
	);
	if (!song) throw new RecordNotFoundException("song", songId);
	return song;
}

async function editSong(
	transaction: Transaction,
	song: SongRow,
	changes: Partial<SongRow>,
): Promise<void> {
	assertEditAllowed(song, changes);
	if (Object.values(changes).every((value) => value === undefined)) return;
	try {
		await transaction.update(songs).set(changes).where(eq(songs.id, song.id));
	} catch (error) {
		if (getViolatedConstraint(error) !== SONG_AUDIO_INDEX) throw error;
		throw new FieldErrorsException({ audioId: "duplicate" });
	}
}

@Injectable()
export class SongService {
	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly settings: Settings,
		private readonly mediaService: MediaService,
		private readonly transitionService: RequestTransitionService,
	) {}

	/** A repeated audioId edits the song that has it. Returns the song's ID. */
	createSong(ownerId: string, dto: CreateSongDto): Promise<string> {
		return this.database.transaction(async (transaction) => {
			const columns = {
				title: dto.title,
				artist: dto.artist,
				genre: dto.genre,
				budgetCents: dto.budgetCents,
				active: dto.active,
				contentRequirements: toContentRequirements(dto.contentRequirements),
				...(await this.getAudioColumns(transaction, ownerId, dto.audioId)),
				...(await this.getCoverColumns(
					transaction,
					ownerId,
					dto.coverId ?? null,
				)),
			};
			const [created] = await transaction
				.insert(songs)
				.values({
					...columns,
					ownerId,
					currency: this.settings.currency,
					createdAt: this.clock.now(),
				})
				.onConflictDoNothing({ target: songs.audioId })
				.returning({ id: songs.id });
			if (created) return created.id;

			const song = await lockSong(transaction, eq(songs.audioId, dto.audioId));
			if (!song) throw new FieldErrorsException({ audioId: "duplicate" });
			await editSong(transaction, song, columns);
			return song.id;
		});
	}

	updateSong(
		ownerId: string,
		songId: string,
		dto: UpdateSongDto,
	): Promise<void> {
		const { audioId, coverId, contentRequirements, ...columns } = dto;
		return this.database.transaction(async (transaction) => {
			const song = await lockOwnSong(transaction, ownerId, songId);
			await editSong(transaction, song, {
				...columns,
				contentRequirements:
					contentRequirements && toContentRequirements(contentRequirements),
				...(audioId !== undefined &&
					(await this.getAudioColumns(transaction, ownerId, audioId))),
				...(coverId !== undefined &&
					(await this.getCoverColumns(transaction, ownerId, coverId))),
			});
		});
	}

	deleteSong(ownerId: string, songId: string): Promise<void> {
		return this.database.transaction(async (transaction) => {
			const song = await lockOwnSong(transaction, ownerId, songId);
			if (song.openDealCount > 0) throw new SongHasOpenDealsException(song);
			await this.removeSong(transaction, songId);
		});
	}

	/** Hides the song and rejects its waiting offers. Open deals are untouched. */
	async removeSong(transaction: Transaction, songId: string): Promise<void> {
		await transaction
			.update(songs)
			.set({ deletedAt: this.clock.now() })
			.where(and(eq(songs.id, songId), isNull(songs.deletedAt)));
		const offers = await transaction
			.select({ id: requests.id })
			.from(requests)
			.where(and(eq(requests.songId, songId), eq(requests.status, "offered")))
			// Each transition locks its influencer's totals: a fixed order keeps two
			// removals from deadlocking.
			.orderBy(requests.influencerId);
		for (const offer of offers) {
			await this.transitionService.applyTransition(transaction, {
				action: "remove_song",
				requestId: offer.id,
			});
		}
	}

	private async getAudioColumns(
		transaction: Transaction,
		userId: string,
		id: string,
	) {
		const audio = await this.mediaService.getOwnUpload(transaction, {
			id,
			userId,
			kind: "audio",
		});
		return {
			audioId: audio.id,
			audioExtension: audio.extension,
			durationSec: audio.durationSec ?? 1,
		};
	}

	private async getCoverColumns(
		transaction: Transaction,
		userId: string,
		id: string | null,
	) {
		if (id === null)
			return { coverId: null, coverBlurhash: null, coverColors: [] };
		const cover = await this.mediaService.getOwnUpload(transaction, {
			id,
			userId,
			kind: "cover",
		});
		return {
			coverId: cover.id,
			coverBlurhash: cover.blurhash,
			coverColors: cover.colors,
		};
	}
}
