import { Injectable } from "@nestjs/common";
import { and, eq, isNull } from "drizzle-orm";
import { Database, type Transaction } from "../database/database";
import { FieldErrorsException } from "../exceptions/api-exception";
import { users } from "../user/user.table";
import { lockUsers } from "../user-lock/lock-users";
import type { AuthenticatedUser } from "./auth.decorators";
import { InvalidTokenException } from "./auth.exceptions";
import { ChangePasswordDto } from "./models/password.dto";
import { hashPassword, verifyPassword } from "./password";
import { SessionService } from "./session.service";
import { resetCodes } from "./session.table";

@Injectable()
export class PasswordService {
	constructor(
		private readonly database: Database,
		private readonly sessionService: SessionService,
	) {}

	/** @throws FieldErrorsException with `wrong_password` on `field`. */
	async confirmPassword(userId: string, password: string, field: string) {
		const [user] = await this.database
			.select({ passwordHash: users.passwordHash })
			.from(users)
			.where(and(eq(users.id, userId), isNull(users.deletedAt)));
		if (!user) {
			throw new InvalidTokenException("accessToken");
		}
		if (!(await verifyPassword(user.passwordHash, password))) {
			throw new FieldErrorsException({ [field]: "wrong_password" });
		}
	}

	async changePassword(user: AuthenticatedUser, dto: ChangePasswordDto) {
		await this.confirmPassword(user.id, dto.currentPassword, "currentPassword");
		const passwordHash = await hashPassword(dto.newPassword);
		await this.database.transaction(async (transaction) => {
			await lockUsers(transaction, [user.id]);
			await this.replaceCredentials(
				transaction,
				user.id,
				passwordHash,
				user.sessionId,
			);
		});
	}

	/** Sets the password, voids any reset code and ends the other sessions. */
	async replaceCredentials(
		transaction: Transaction,
		userId: string,
		passwordHash: string,
		keptSessionId?: string,
	): Promise<void> {
		await transaction.delete(resetCodes).where(eq(resetCodes.userId, userId));
		await transaction
			.update(users)
			.set({ passwordHash })
			.where(eq(users.id, userId));
		await this.sessionService.endSessions(transaction, userId, keptSessionId);
	}
}
