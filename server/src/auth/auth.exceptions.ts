import { HttpStatus } from "@nestjs/common";
import { ApiException } from "../exceptions/api-exception";
import type { UserRole } from "../user/user.table";

export class InvalidTokenException extends ApiException {
	constructor(tokenName: "accessToken" | "refreshToken") {
		super(
			HttpStatus.UNAUTHORIZED,
			"unauthorized",
			`${tokenName} is missing, expired or revoked`,
		);
	}
}

export class InvalidCredentialsException extends ApiException {
	constructor() {
		super(
			HttpStatus.UNAUTHORIZED,
			"invalid_credentials",
			"email and password match no account",
		);
	}
}

export class SuspendedException extends ApiException {
	constructor(userId: string) {
		super(HttpStatus.FORBIDDEN, "suspended", `userId=${userId} is suspended`);
	}
}

export class WrongRoleException extends ApiException {
	constructor(role: UserRole, allowedRoles: UserRole[]) {
		super(
			HttpStatus.FORBIDDEN,
			"wrong_role",
			`role=${role} is not in allowedRoles=${allowedRoles.join(",")}`,
		);
	}
}
