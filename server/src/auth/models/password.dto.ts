import { IsText } from "../../validation/validation.decorators";
import {
	IsEmailAddress,
	IsNewPassword,
	IsPassword,
} from "./credential.decorators";

export const RESET_CODE_LENGTH = 6;

export class ChangePasswordDto {
	@IsPassword()
	currentPassword: string;

	@IsNewPassword()
	newPassword: string;
}

export class ForgotPasswordDto {
	@IsEmailAddress()
	email: string;
}

export class ResetPasswordDto extends ForgotPasswordDto {
	/** The digits from the mail. */
	@IsText({ minLength: RESET_CODE_LENGTH, maxLength: RESET_CODE_LENGTH })
	code: string;

	@IsNewPassword()
	newPassword: string;
}
