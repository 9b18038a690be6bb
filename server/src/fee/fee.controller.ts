import { Controller, Get, Query } from "@nestjs/common";
import { type AuthenticatedUser, CurrentUser } from "../auth/auth.decorators";
import { Settings } from "../settings/settings";
import { SongQueryService } from "../song/song-query.service";
import { calculateFeeCents } from "./fee";
import { FeeQuery } from "./models/fee.dto";
import { FeeResponse } from "./models/fee.response";

@Controller("fees")
export class FeeController {
	constructor(
		private readonly settings: Settings,
		private readonly songQueryService: SongQueryService,
	) {}

	/** What an amount would cost the owner, for forms. */
	@Get()
	async getFee(
		@CurrentUser() user: AuthenticatedUser,
		@Query() { amountCents, songId }: FeeQuery,
	): Promise<FeeResponse> {
		const song = songId
			? await this.songQueryService.getSong(user, songId)
			: null;
		const feeCents = calculateFeeCents(amountCents, this.settings);
		return {
			feeCents,
			totalCents: amountCents + feeCents,
			remainingAfterAcceptCents: song && song.remainingCents - amountCents,
		};
	}
}
