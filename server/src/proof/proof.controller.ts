import { Body, Controller, Post } from "@nestjs/common";
import {
	type AuthenticatedUser,
	CurrentUser,
	Roles,
} from "../auth/auth.decorators";
import { PromotionRequestDetailResponse } from "../request/models/request-detail.response";
import { RequestQueryService } from "../request/request-query.service";
import { IdParam } from "../validation/id-param.decorator";
import { SubmitProofDto } from "./models/proof.dto";
import { ProofService } from "./proof.service";

@Controller("requests/:id/proofs")
export class ProofController {
	constructor(
		private readonly proofService: ProofService,
		private readonly requestQueryService: RequestQueryService,
	) {}

	/** The first proof, or the one resubmission after a decline. */
	@Post()
	@Roles("influencer")
	async submitProof(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
		@Body() dto: SubmitProofDto,
	): Promise<PromotionRequestDetailResponse> {
		await this.proofService.submitProof(user.id, id, dto);
		return this.requestQueryService.getRequest(user.id, id);
	}
}
