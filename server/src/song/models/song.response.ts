import { ApiProperty } from "@nestjs/swagger";
import { PageOf } from "../../pagination/page";
import { UserStatisticsResponse } from "../../statistics/models/user-statistics.response";
import { UserSummaryResponse } from "../../user/models/user.response";
import { GENRES, type Genre } from "../song.table";
import { ContentRequirementsResponse } from "./content-requirements.response";

export class OwnerSummaryResponse extends UserSummaryResponse {
	/** The owner's payment account is active. */
	paymentReady: boolean;
	userStatistics: UserStatisticsResponse;
}

export class SongSummaryResponse {
	id: string;
	title: string;
	artist: string;
	coverUrl: string | null;
	coverBlurhash: string | null;
	/** Three hex colors, or none without a cover. */
	coverColors: string[];
	remainingCents: number;
}

export class SongResponse extends SongSummaryResponse {
	ownerId: string;
	owner: OwnerSummaryResponse;

	@ApiProperty({ enum: GENRES, enumName: "Genre" })
	genre: Genre;

	/** Signed; it expires after some hours. */
	audioUrl: string;
	durationSec: number;
	budgetCents: number;
	committedCents: number;
	paidCents: number;
	currency: string;
	active: boolean;
	contentRequirements: ContentRequirementsResponse;
	createdAt: Date;
	/** For the owner; 0 for an influencer. */
	openOfferCount: number;
	/** For the owner, who can then only toggle `active` and add budget. */
	hasOpenDeals: boolean;
	/** For an influencer: their open request on this song. */
	openRequestId: string | null;
}

export class SongPageResponse extends PageOf(SongResponse) {}
