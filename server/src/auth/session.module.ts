import { createSecretKey } from "node:crypto";
import { Module } from "@nestjs/common";
import { APP_GUARD } from "@nestjs/core";
import { JwtModule } from "@nestjs/jwt";
import { Settings } from "../settings/settings";
import { AuthGuard } from "./auth.guard";
import { SessionService } from "./session.service";

@Module({
	imports: [
		JwtModule.registerAsync({
			inject: [Settings],
			useFactory: (settings: Settings) => ({
				// A string secret would be parsed again on every call.
				secret: createSecretKey(settings.signingSecret, "utf8"),
				verifyOptions: { algorithms: ["HS256"] },
			}),
		}),
	],
	providers: [SessionService, { provide: APP_GUARD, useClass: AuthGuard }],
	exports: [SessionService],
})
export class SessionModule {}
