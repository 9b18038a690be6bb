import { IsText } from "../../validation/validation.decorators";
import {
	IsEmailAddress,
	IsNewPassword,
	IsPassword,
} from "./credential.decorators";

export const SHORT_CODE_LENGTH = 6;
export const LONG_CODE_LENGTH = 16;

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
	/** The digits from the mail: `minLength` or `maxLength` of them. */
	@IsText({ minLength: SHORT_CODE_LENGTH, maxLength: LONG_CODE_LENGTH })
	code: string;

	@IsNewPassword()
	newPassword: string;
}
