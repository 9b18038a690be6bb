import { UserResponse } from "../../user/models/user.response";

export class TokensResponse {
	/** A Bearer token that lasts 15 minutes. */
	accessToken: string;
	/** Replaces the previous one. */
	refreshToken: string;
}

export class SessionResponse extends TokensResponse {
	user: UserResponse;
}
