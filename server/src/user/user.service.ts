import { Injectable } from "@nestjs/common";
import { and, eq, isNull, sql } from "drizzle-orm";
import { hasBlocked } from "../block/block.queries";
import { Database, type Transaction } from "../database/database";
import {
	FieldErrorsException,
	RecordNotFoundException,
} from "../exceptions/api-exception";
import { MediaService } from "../media/media.service";
import { MediaUrlService } from "../media/media-url.service";
import {
	selectStatisticsTotals,
	toUserStatistics,
} from "../statistics/user-statistics";
import { userTotals } from "../statistics/user-totals.table";
import { lockUsers } from "../user-lock/lock-users";
import { SocialAccountDto, UpdateUserDto } from "./models/update-user.dto";
import { ProfileResponse, UserResponse } from "./models/user.response";
import { selectSocialAccounts } from "./social-account.queries";
import { socialAccounts, type User, users } from "./user.table";

const PUBLIC_FIELDS = {
	id: users.id,
	role: users.role,
	fullName: users.fullName,
	photoId: users.photoId,
	bio: users.bio,
	socialAccounts: selectSocialAccounts(users.id),
	totals: selectStatisticsTotals(userTotals),
	createdAt: users.createdAt,
};

@Injectable()
export class UserService {
	constructor(
		private readonly database: Database,
		private readonly mediaService: MediaService,
		private readonly mediaUrls: MediaUrlService,
	) {}

	async findUserByEmail(email: string): Promise<User | undefined> {
		const [user] = await this.database
			.select()
			.from(users)
			.where(
				and(
					sql`lower(${users.email}) = lower(${email})`,
					isNull(users.deletedAt),
				),
			);
		return user;
	}

	async getUser(id: string): Promise<UserResponse> {
		const [{ totals, ...user }] = await this.database
			.select({
				...PUBLIC_FIELDS,
				email: users.email,
				mobile: users.mobile,
				mailEnabled: users.mailEnabled,
				termsAcceptedAt: users.termsAcceptedAt,
				paymentStatus: users.paymentStatus,
				status: users.status,
			})
			.from(users)
			.leftJoin(userTotals, eq(userTotals.userId, users.id))
			.where(eq(users.id, id));
		return {
			...user,
			userStatistics: toUserStatistics(user.role, totals),
			photoUrl: this.mediaUrls.getImageUrl(user.photoId),
		};
	}

	async getProfile(viewerId: string, id: string): Promise<ProfileResponse> {
		const [row] = await this.database
			.select({ ...PUBLIC_FIELDS, isBlocked: hasBlocked(viewerId, id) })
			.from(users)
			.leftJoin(userTotals, eq(userTotals.userId, users.id))
			.where(and(eq(users.id, id), isNull(users.deletedAt)));
		if (!row) {
			throw new RecordNotFoundException("user", id);
		}
		const { photoId, totals, ...profile } = row;
		return {
			...profile,
			userStatistics: toUserStatistics(profile.role, totals),
			photoUrl: this.mediaUrls.getImageUrl(photoId),
		};
	}

	async updateUser(userId: string, dto: UpdateUserDto): Promise<UserResponse> {
		const { socialAccounts: accounts, ...fields } = dto;
		await this.database.transaction(async (transaction) => {
			// The lock also orders concurrent edits of the social accounts.
			const [user] = await lockUsers(transaction, [userId]);
			if (dto.photoId) {
				await this.mediaService.getOwnUpload(transaction, {
					id: dto.photoId,
					userId,
					kind: "photo",
				});
			}
			const { bio = user.bio } = dto;
			await transaction
				.update(users)
				.set({ ...fields, bio: bio || null })
				.where(eq(users.id, userId));
			if (accounts) {
				await replaceSocialAccounts(transaction, userId, accounts);
			}
		});
		return this.getUser(userId);
	}
}

async function replaceSocialAccounts(
	transaction: Transaction,
	userId: string,
	accounts: SocialAccountDto[],
): Promise<void> {
	// "other" covers many sites, so there the link identifies the account.
	const keys = accounts.map(({ platform, handle, profileUrl }) =>
		platform === "other" ? profileUrl : `${platform} ${handle.toLowerCase()}`,
	);
	const index = keys.findIndex((key, position) => keys.indexOf(key) < position);
	if (index !== -1) {
		throw new FieldErrorsException({
			[`socialAccounts.${index}.handle`]: "duplicate",
		});
	}
	await transaction
		.delete(socialAccounts)
		.where(eq(socialAccounts.userId, userId));
	if (accounts.length > 0) {
		await transaction
			.insert(socialAccounts)
			.values(
				accounts.map((account, position) => ({ ...account, userId, position })),
			);
	}
}
