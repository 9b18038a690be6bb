import { Equals, Matches } from "class-validator";
import { IsFullName } from "../../user/models/update-user.dto";
import { IsOneOf, IsText } from "../../validation/validation.decorators";
import {
	IsEmailAddress,
	IsNewPassword,
	IsPassword,
} from "./credential.decorators";

const SIGN_UP_ROLES = ["owner", "influencer"] as const;

export class SignUpDto {
	@IsOneOf(SIGN_UP_ROLES, "SignUpRole")
	role: (typeof SIGN_UP_ROLES)[number];

	@IsFullName()
	fullName: string;

	/** E.164, with 8 to 15 digits. */
	@Matches(/^\+[1-9]\d{7,14}$/)
	mobile: string;

	@IsEmailAddress()
	email: string;

	@IsNewPassword()
	password: string;

	@Equals(true, { message: "required" })
	termsAccepted: boolean;
}

export class SignInDto {
	@IsEmailAddress()
	email: string;

	@IsPassword()
	password: string;
}

export class RefreshTokenDto {
	@IsText({ minLength: 1, maxLength: 200 })
	refreshToken: string;
}
