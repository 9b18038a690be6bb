import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { Database, type Transaction } from "../database/database";
import { getViolatedConstraint } from "../database/database-errors";
import { FieldErrorsException } from "../exceptions/api-exception";
import { MediaService } from "../media/media.service";
import { Settings } from "../settings/settings";
import { lockUsers } from "../user-lock/lock-users";
import { lockOwnSong, lockSong } from "./lock-song";
import {
	type ContentRequirementsDto,
	DEFAULT_DELIVERY_DAYS,
} from "./models/content-requirements.dto";
import type { ContentRequirementsResponse } from "./models/content-requirements.response";
import type { CreateSongDto, UpdateSongDto } from "./models/song.dto";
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
	) {}

	/** A repeated audioId edits the song that has it. Returns the song's ID. */
	createSong(ownerId: string, dto: CreateSongDto): Promise<string> {
		return this.database.transaction(async (transaction) => {
			await lockUsers(transaction, [ownerId]);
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
