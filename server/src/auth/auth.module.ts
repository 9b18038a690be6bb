import { Module } from "@nestjs/common";
import { MailModule } from "../mail/mail.module";
import { UserModule } from "../user/user.module";
import { AuthController } from "./auth.controller";
import { AuthService } from "./auth.service";
import { PasswordController } from "./password.controller";
import { PasswordService } from "./password.service";
import { PasswordResetService } from "./password-reset.service";
import { SessionModule } from "./session.module";

@Module({
	imports: [SessionModule, UserModule, MailModule],
	controllers: [AuthController, PasswordController],
	providers: [AuthService, PasswordService, PasswordResetService],
	exports: [AuthService, PasswordService],
})
export class AuthModule {}
