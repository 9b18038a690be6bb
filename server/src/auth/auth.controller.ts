import { Body, Controller, HttpCode, HttpStatus, Post } from "@nestjs/common";
import { RateLimit } from "../rate-limit/rate-limit.guard";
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
	signIn(@Body() dto: SignInDto): Promise<SessionResponse> {
		return this.authService.signIn(dto);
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
