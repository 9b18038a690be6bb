import { Body, Controller, HttpCode, HttpStatus, Post } from "@nestjs/common";
import { RateLimit } from "../rate-limit/rate-limit.guard";
import { type AuthenticatedUser, CurrentUser, Public } from "./auth.decorators";
import {
	ChangePasswordDto,
	ForgotPasswordDto,
	ResetPasswordDto,
} from "./models/password.dto";
import { PasswordService } from "./password.service";
import { PasswordResetService } from "./password-reset.service";

@Controller("auth")
export class PasswordController {
	constructor(
		private readonly passwordService: PasswordService,
		private readonly resetService: PasswordResetService,
	) {}

	/** Ends the user's other sessions. */
	@RateLimit("passwordCheck")
	@Post("password")
	@HttpCode(HttpStatus.NO_CONTENT)
	changePassword(
		@CurrentUser() user: AuthenticatedUser,
		@Body() dto: ChangePasswordDto,
	): Promise<void> {
		return this.passwordService.changePassword(user, dto);
	}

	/** Answers the same for an unknown email. */
	@Public()
	@RateLimit("anonymous", "resetRequest")
	@Post("forgot")
	@HttpCode(HttpStatus.NO_CONTENT)
	requestResetCode(@Body() dto: ForgotPasswordDto): Promise<void> {
		return this.resetService.requestResetCode(dto.email);
	}

	/** Ends all of the user's sessions. */
	@Public()
	@RateLimit("anonymous", "resetAttempt")
	@Post("reset")
	@HttpCode(HttpStatus.NO_CONTENT)
	resetPassword(@Body() dto: ResetPasswordDto): Promise<void> {
		return this.resetService.resetPassword(dto);
	}
}
