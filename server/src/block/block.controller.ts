import {
	Controller,
	Delete,
	Get,
	HttpCode,
	HttpStatus,
	Put,
	Query,
} from "@nestjs/common";
import { type AuthenticatedUser, CurrentUser } from "../auth/auth.decorators";
import { PageQuery } from "../pagination/models/page-query.dto";
import { IdParam } from "../validation/id-param.decorator";
import { BlockService } from "./block.service";
import { BlockedUserPageResponse } from "./models/block.response";

@Controller("users")
export class BlockController {
	constructor(private readonly blockService: BlockService) {}

	@Get("me/blocks")
	listBlockedUsers(
		@CurrentUser() user: AuthenticatedUser,
		@Query() query: PageQuery,
	): Promise<BlockedUserPageResponse> {
		return this.blockService.listBlockedUsers(user.id, query);
	}

	@Put(":id/block")
	@HttpCode(HttpStatus.NO_CONTENT)
	blockUser(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
	): Promise<void> {
		return this.blockService.blockUser(user.id, id);
	}

	@Delete(":id/block")
	@HttpCode(HttpStatus.NO_CONTENT)
	unblockUser(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
	): Promise<void> {
		return this.blockService.unblockUser(user.id, id);
	}
}
