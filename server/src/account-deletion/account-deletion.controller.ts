import {
	Body,
	Controller,
	Get,
	HttpCode,
	HttpStatus,
	Post,
	UseFilters,
} from "@nestjs/common";
import { ApiConflictResponse, ApiNoContentResponse } from "@nestjs/swagger";
import {
	type AuthenticatedUser,
	CurrentUser,
	Public,
} from "../auth/auth.decorators";
import { AuthService } from "../auth/auth.service";
import { SignInDto } from "../auth/models/auth.dto";
import { PasswordService } from "../auth/password.service";
import { HtmlPage } from "../page/page-layout";
import { RateLimit } from "../rate-limit/rate-limit.guard";
import { AccountDeletionService } from "./account-deletion.service";
import { DeletionPageFilter } from "./deletion-page.filter";
import { renderDeletedPage, renderDeletionForm } from "./deletion-pages";
import { DeleteAccountDto } from "./models/delete-account.dto";
import { OpenDealsErrorResponse } from "./models/open-deals.response";

@Controller()
export class AccountDeletionController {
	constructor(
		private readonly authService: AuthService,
		private readonly passwordService: PasswordService,
		private readonly deletionService: AccountDeletionService,
	) {}

	@RateLimit("passwordCheck")
	@Post("users/me/deletion")
	@HttpCode(HttpStatus.NO_CONTENT)
	@ApiNoContentResponse()
	@ApiConflictResponse({ type: OpenDealsErrorResponse })
	async deleteAccount(
		@CurrentUser() user: AuthenticatedUser,
		@Body() dto: DeleteAccountDto,
	): Promise<void> {
		await this.passwordService.confirmPassword(
			user.id,
			dto.password,
			"password",
		);
		await this.deletionService.deleteAccount({ userId: user.id });
	}

	@Public()
	@Get("delete-account")
	@HtmlPage()
	getDeletionForm(): string {
		return renderDeletionForm();
	}

	// The form carries the credentials and no cookie exists, so it needs no CSRF token.
	@Public()
	@RateLimit("anonymous", "signIn")
	@Post("delete-account")
	@HttpCode(HttpStatus.OK)
	@HtmlPage()
	@UseFilters(DeletionPageFilter)
	async submitDeletionForm(@Body() dto: SignInDto): Promise<string> {
		const user = await this.authService.verifyCredentials(dto);
		await this.deletionService.deleteAccount({ userId: user.id });
		return renderDeletedPage();
	}
}
