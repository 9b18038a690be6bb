import { ApiProperty } from "@nestjs/swagger";
import { UserStatisticsResponse } from "../../statistics/models/user-statistics.response";
import {
	PAYMENT_STATUSES,
	type PaymentStatus,
	PLATFORMS,
	type Platform,
	USER_ROLES,
	USER_STATUSES,
	type UserRole,
	type UserStatus,
} from "../user.table";

export class SocialAccountResponse {
	id: string;
	userId: string;

	@ApiProperty({ enum: PLATFORMS, enumName: "Platform" })
	platform: Platform;

	handle: string;
	/** Self-reported. */
	followers: number;
	profileUrl: string;
}

export class UserSummaryResponse {
	id: string;
	fullName: string;
	photoUrl: string | null;
}

class BaseProfileResponse extends UserSummaryResponse {
	@ApiProperty({ enum: USER_ROLES, enumName: "UserRole" })
	role: UserRole;

	bio: string | null;
	socialAccounts: SocialAccountResponse[];
	userStatistics: UserStatisticsResponse;
	createdAt: Date;
}

/** What other users see. */
export class ProfileResponse extends BaseProfileResponse {
	/** Whether the viewer has blocked this user. */
	isBlocked: boolean;
}

/** What only the user sees. */
export class UserResponse extends BaseProfileResponse {
	email: string;
	mobile: string;
	photoId: string | null;
	mailEnabled: boolean;
	termsAcceptedAt: Date;

	@ApiProperty({ enum: PAYMENT_STATUSES, enumName: "PaymentStatus" })
	paymentStatus: PaymentStatus;

	@ApiProperty({ enum: USER_STATUSES, enumName: "UserStatus" })
	status: UserStatus;
}
