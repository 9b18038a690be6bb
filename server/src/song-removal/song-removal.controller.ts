import { Controller, Delete, HttpCode, HttpStatus } from "@nestjs/common";
import {
	type AuthenticatedUser,
	CurrentUser,
	Roles,
} from "../auth/auth.decorators";
import { IdParam } from "../validation/id-param.decorator";
import { SongRemovalService } from "./song-removal.service";

@Controller("songs")
export class SongRemovalController {
	constructor(private readonly removalService: SongRemovalService) {}

	/** Hides the song and rejects its waiting offers. */
	@Delete(":id")
	@Roles("owner")
	@HttpCode(HttpStatus.NO_CONTENT)
	deleteSong(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
	): Promise<void> {
		return this.removalService.deleteSong(user.id, id);
	}
}
