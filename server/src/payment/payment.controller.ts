import {
	Controller,
	Get,
	HttpCode,
	HttpStatus,
	Post,
	Res,
} from "@nestjs/common";
import type { Response } from "express";
import {
	type AuthenticatedUser,
	CurrentUser,
	Public,
	Roles,
} from "../auth/auth.decorators";
import { HtmlPage } from "../page/page-layout";
import { renderReturnPage } from "../page/return-page";
import { RateLimit } from "../rate-limit/rate-limit.guard";
import { RequestQueryService } from "../request/request-query.service";
import { IdParam } from "../validation/id-param.decorator";
import { RetryPaymentResponse } from "./models/retry-payment.response";
import { PaymentService } from "./payment.service";

@Controller()
export class PaymentController {
	constructor(
		private readonly paymentService: PaymentService,
		private readonly requestQueryService: RequestQueryService,
	) {}

	/** Charges the owner's current card, and answers with the outcome. */
	@Roles("owner")
	@RateLimit("paymentProvider")
	@Post("requests/:id/retry-payment")
	@HttpCode(HttpStatus.OK)
	async retryPayment(
		@CurrentUser() user: AuthenticatedUser,
		@IdParam() id: string,
	): Promise<RetryPaymentResponse> {
		const authenticationUrl = await this.paymentService.retryPayment(
			user.id,
			id,
		);
		const request = await this.requestQueryService.getRequest(user.id, id);
		return { ...request, authenticationUrl };
	}

	/** Where the bank's page ends. It does no more than reconciliation would. */
	@Public()
	@Get("payments/:id/return")
	@HtmlPage()
	async getReturnPage(
		@IdParam() id: string,
		@Res({ passthrough: true }) response: Response,
	): Promise<string> {
		const requestId = await this.paymentService.finishAuthentication(id);
		return renderReturnPage(response, {
			title: "Continue in Cuebird",
			message: "The app shows whether your payment went through.",
			appPath: `requests/${requestId}`,
		});
	}
}
