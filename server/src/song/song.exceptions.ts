import { HttpStatus } from "@nestjs/common";
import { ApiException } from "../exceptions/api-exception";
import type { SongRow } from "./song.table";

export class SongHasOpenDealsException extends ApiException {
	constructor({ id, openDealCount }: SongRow) {
		super(
			HttpStatus.CONFLICT,
			"song_has_open_deals",
			`Song id=${id} has openDealCount=${openDealCount}`,
		);
	}
}
