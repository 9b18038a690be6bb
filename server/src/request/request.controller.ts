import { Body, Controller, Get, Post, Query } from "@nestjs/common";
import {
	type AuthenticatedUser,
	CurrentUser,
	Roles,
} from "../auth/auth.decorators";
import { RateLimit } from "../rate-limit/rate-limit.guard";
import { IdParam } from "../validation/id-param.decorator";
import { ListRequestsQuery } from "./models/list-requests.dto";
import { CreateRequestDto } from "./models/request.dto";
import { PromotionRequestPageResponse } from "./models/request.response";
import { PromotionRequestDetailResponse } from "./models/request-detail.response";
import { RequestService } from "./request.service";
import { RequestQueryService } from "./request-query.service";

@Controller("requests")
export class RequestController {
	constructor(
		private readonly requestService: RequestService,
		private readonly queryService: RequestQueryService,
	) {}

	@Get()
	listRequests(
		@CurrentUser() user: AuthenticatedUser,
		@Query() query: ListRequestsQuery,
	): Promise<PromotionRequestPageResponse> {
		return this.queryService.listRequests(user, query);
	}

	@Get(":id")
	getRequest(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
	): Promise<PromotionRequestDetailResponse> {
		return this.queryService.getRequest(user.id, id);
	}

	@Post()
	@Roles("influencer")
	@RateLimit("offer")
	async createOffer(
		@CurrentUser() user: AuthenticatedUser,
		@Body() dto: CreateRequestDto,
	): Promise<PromotionRequestDetailResponse> {
		const id = await this.requestService.createOffer(user.id, dto);
		return this.queryService.getRequest(user.id, id);
	}
}
