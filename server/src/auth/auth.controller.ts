import {
	Body,
	Controller,
	HttpCode,
	HttpStatus,
	Post,
	Req,
} from "@nestjs/common";
import type { Request } from "express";
import { getLimitSubject, RateLimit } from "../rate-limit/rate-limit.guard";
import { RateLimitService } from "../rate-limit/rate-limit.service";
import { Public } from "./auth.decorators";
import { AuthService } from "./auth.service";
import { RefreshTokenDto, SignInDto, SignUpDto } from "./models/auth.dto";
import { SessionResponse, TokensResponse } from "./models/tokens.response";
import { SessionService } from "./session.service";

@Controller("auth")
export class AuthController {
	constructor(
		private readonly authService: AuthService,
		private readonly sessionService: SessionService,
		private readonly rateLimitService: RateLimitService,
	) {}

	@Public()
	@RateLimit("signUp")
	@Post("signup")
	signUp(@Body() dto: SignUpDto): Promise<SessionResponse> {
		return this.authService.signUp(dto);
	}

	@Public()
	@RateLimit("anonymous", "signIn")
	@Post("signin")
	@HttpCode(HttpStatus.OK)
	async signIn(
		@Body() dto: SignInDto,
		@Req() request: Request,
	): Promise<SessionResponse> {
		const session = await this.authService.signIn(dto);
		// The limit is on guesses, so the right password restores it.
		await this.rateLimitService.resetLimit(
			"signIn",
			getLimitSubject("signIn", request),
		);
		return session;
	}

	@Public()
	@Post("refresh")
	@HttpCode(HttpStatus.OK)
	refreshSession(@Body() dto: RefreshTokenDto): Promise<TokensResponse> {
		return this.sessionService.refreshSession(dto.refreshToken);
	}

	@Public()
	@Post("signout")
	@HttpCode(HttpStatus.NO_CONTENT)
	signOut(@Body() dto: RefreshTokenDto): Promise<void> {
		return this.sessionService.endSession(dto.refreshToken);
	}
}
