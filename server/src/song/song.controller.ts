import { Body, Controller, Get, Patch, Post, Query } from "@nestjs/common";
import {
	type AuthenticatedUser,
	CurrentUser,
	Roles,
} from "../auth/auth.decorators";
import { PageQuery } from "../pagination/models/page-query.dto";
import { IdParam } from "../validation/id-param.decorator";
import {
	BrowseSongsQuery,
	CreateSongDto,
	UpdateSongDto,
} from "./models/song.dto";
import { SongPageResponse, SongResponse } from "./models/song.response";
import { SongService } from "./song.service";
import { SongQueryService } from "./song-query.service";

@Controller("songs")
export class SongController {
	constructor(
		private readonly songService: SongService,
		private readonly queryService: SongQueryService,
	) {}

	/** Browse: active songs with remaining budget, newest first. */
	@Get()
	@Roles("influencer")
	browseSongs(
		@CurrentUser() user: AuthenticatedUser,
		@Query() query: BrowseSongsQuery,
	): Promise<SongPageResponse> {
		return this.queryService.browseSongs(user, query);
	}

	@Get("mine")
	@Roles("owner")
	listOwnSongs(
		@CurrentUser() user: AuthenticatedUser,
		@Query() query: PageQuery,
	): Promise<SongPageResponse> {
		return this.queryService.listOwnSongs(user, query);
	}

	@Get(":id")
	getSong(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
	): Promise<SongResponse> {
		return this.queryService.getSong(user, id);
	}

	@Post()
	@Roles("owner")
	async createSong(
		@CurrentUser() user: AuthenticatedUser,
		@Body() dto: CreateSongDto,
	): Promise<SongResponse> {
		const id = await this.songService.createSong(user.id, dto);
		return this.queryService.getSong(user, id);
	}

	@Patch(":id")
	@Roles("owner")
	async updateSong(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
		@Body() dto: UpdateSongDto,
	): Promise<SongResponse> {
		await this.songService.updateSong(user.id, id, dto);
		return this.queryService.getSong(user, id);
	}
}
