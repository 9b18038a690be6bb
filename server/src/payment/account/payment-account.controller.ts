import {
	Body,
	Controller,
	Get,
	HttpCode,
	HttpStatus,
	Post,
	Res,
	UseFilters,
} from "@nestjs/common";
import type { Response } from "express";
import {
	type AuthenticatedUser,
	CurrentUser,
	Public,
	Roles,
} from "../../auth/auth.decorators";
import { HtmlPage } from "../../page/page-layout";
import { renderReturnPage } from "../../page/return-page";
import { RateLimit } from "../../rate-limit/rate-limit.guard";
import { OnboardingDto } from "../models/onboarding.dto";
import {
	OnboardingResponse,
	PaymentAccountResponse,
} from "../models/payment-account.response";
import { PaymentProviderFilter } from "../payment.exceptions";
import { PaymentAccountService } from "./payment-account.service";

const SETUP_SCREEN_PATH = "payment-setup";

@Controller("payment-account")
@UseFilters(PaymentProviderFilter)
export class PaymentAccountController {
	constructor(private readonly accountService: PaymentAccountService) {}

	/** Starts or resumes setup, or changes the card or bank details. */
	@Roles("owner", "influencer")
	@RateLimit("paymentProvider")
	@Post("onboarding")
	@HttpCode(HttpStatus.OK)
	async startOnboarding(
		@CurrentUser() user: AuthenticatedUser,
		@Body() { country }: OnboardingDto,
	): Promise<OnboardingResponse> {
		return { url: await this.accountService.startOnboarding(user.id, country) };
	}

	/** Reads the account's status from the provider. */
	@RateLimit("paymentProvider")
	@Post("refresh")
	@HttpCode(HttpStatus.OK)
	async refreshAccount(
		@CurrentUser() user: AuthenticatedUser,
	): Promise<PaymentAccountResponse> {
		const { paymentStatus, country, card } =
			await this.accountService.refreshAccount(user.id);
		return {
			paymentStatus,
			country,
			card: card && {
				brand: card.brand,
				last4: card.last4,
				expiryMonth: card.expiryMonth,
				expiryYear: card.expiryYear,
			},
		};
	}

	@Public()
	@Get("return")
	@HtmlPage()
	getReturnPage(@Res({ passthrough: true }) response: Response): string {
		return renderReturnPage(response, {
			title: "Continue in Cuebird",
			message: "The app shows whether your payment setup is complete.",
			appPath: SETUP_SCREEN_PATH,
		});
	}

	/** Only the app, which is signed in, may ask for another hosted link. */
	@Public()
	@Get("expired")
	@HtmlPage()
	getExpiredPage(@Res({ passthrough: true }) response: Response): string {
		return renderReturnPage(response, {
			title: "This link has expired",
			message:
				"Setup links work once, for a few minutes. Continue from the app: the steps that you finished are saved.",
			appPath: SETUP_SCREEN_PATH,
		});
	}
}
