import { Body, Controller, HttpCode, HttpStatus, Post } from "@nestjs/common";
import {
	type AuthenticatedUser,
	CurrentUser,
	Roles,
} from "../auth/auth.decorators";
import { RateLimit } from "../rate-limit/rate-limit.guard";
import { IdParam } from "../validation/id-param.decorator";
import {
	AcceptRequestDto,
	DeclineProofDto,
	DisputeRequestDto,
	ExtendDeliveryDto,
	ProposeAmountDto,
} from "./models/request.dto";
import { PromotionRequestDetailResponse } from "./models/request-detail.response";
import { RequestService } from "./request.service";
import { RequestQueryService } from "./request-query.service";
import type { UserTransitionInput } from "./transition/transition";

@Controller("requests/:id")
export class RequestActionController {
	constructor(
		private readonly requestService: RequestService,
		private readonly queryService: RequestQueryService,
	) {}

	/** Commits the amount. */
	@Post("accept")
	@Roles("owner")
	@HttpCode(HttpStatus.OK)
	acceptOffer(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
		@Body() dto: AcceptRequestDto,
	): Promise<PromotionRequestDetailResponse> {
		return this.applyAction(user, id, {
			action: "accept",
			amountCents: dto.amountCents,
		});
	}

	@Post("reject")
	@Roles("owner")
	@HttpCode(HttpStatus.OK)
	rejectOffer(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
	): Promise<PromotionRequestDetailResponse> {
		return this.applyAction(user, id, { action: "reject" });
	}

	/** Proposes another amount. The request stays offered. */
	@Post("counter")
	@RateLimit("offer")
	@Roles("owner")
	@HttpCode(HttpStatus.OK)
	counterOffer(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
		@Body() dto: ProposeAmountDto,
	): Promise<PromotionRequestDetailResponse> {
		return this.applyAction(user, id, { action: "counter", ...dto });
	}

	/** Accepts the owner's counter-offer, under all the checks of accept. */
	@Post("accept-counter")
	@Roles("influencer")
	@HttpCode(HttpStatus.OK)
	acceptCounter(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
		@Body() dto: AcceptRequestDto,
	): Promise<PromotionRequestDetailResponse> {
		return this.applyAction(user, id, {
			action: "accept_counter",
			amountCents: dto.amountCents,
		});
	}

	@Post("revise")
	@RateLimit("offer")
	@Roles("influencer")
	@HttpCode(HttpStatus.OK)
	reviseOffer(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
		@Body() dto: ProposeAmountDto,
	): Promise<PromotionRequestDetailResponse> {
		return this.applyAction(user, id, { action: "revise", ...dto });
	}

	@Post("withdraw")
	@Roles("influencer")
	@HttpCode(HttpStatus.OK)
	withdrawRequest(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
	): Promise<PromotionRequestDetailResponse> {
		return this.applyAction(user, id, { action: "withdraw" });
	}

	/** Sets a new delivery date once the current one has passed. */
	@Post("extend")
	@Roles("owner")
	@HttpCode(HttpStatus.OK)
	extendDelivery(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
		@Body() dto: ExtendDeliveryDto,
	): Promise<PromotionRequestDetailResponse> {
		return this.applyAction(user, id, {
			action: "extend",
			dueAt: new Date(dto.dueAt),
		});
	}

	/** Rejects an accepted request whose delivery date has passed. */
	@Post("cancel")
	@Roles("owner")
	@HttpCode(HttpStatus.OK)
	cancelDeal(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
	): Promise<PromotionRequestDetailResponse> {
		return this.applyAction(user, id, { action: "cancel" });
	}

	/** Answers with status approved; a job then makes the payment. */
	@Post("approve")
	@Roles("owner")
	@HttpCode(HttpStatus.OK)
	approveProof(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
	): Promise<PromotionRequestDetailResponse> {
		return this.applyAction(user, id, { action: "approve" });
	}

	@Post("decline")
	@Roles("owner")
	@HttpCode(HttpStatus.OK)
	declineProof(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
		@Body() dto: DeclineProofDto,
	): Promise<PromotionRequestDetailResponse> {
		return this.applyAction(user, id, {
			action: "decline",
			reason: dto.reason,
		});
	}

	/** Files a report and keeps the request open for the administrator. */
	@Post("dispute")
	@Roles("influencer")
	@HttpCode(HttpStatus.OK)
	async openDispute(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
		@Body() dto: DisputeRequestDto,
	): Promise<PromotionRequestDetailResponse> {
		await this.requestService.openDispute(user.id, id, dto.description);
		return this.queryService.getRequest(user.id, id);
	}

	private async applyAction(
		user: AuthenticatedUser,
		requestId: string,
		input: UserTransitionInput,
	) {
		await this.requestService.applyCommand({
			...input,
			requestId,
			userId: user.id,
		});
		return this.queryService.getRequest(user.id, requestId);
	}
}
