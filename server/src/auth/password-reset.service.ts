import { randomInt } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { and, eq, gt, isNotNull, isNull, lte, or, sql } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { addMilliseconds, MINUTE_MS } from "../clock/durations";
import { Database, type Transaction } from "../database/database";
import { FieldErrorsException } from "../exceptions/api-exception";
import { enqueueJob } from "../job/enqueue-job";
import { JobTask } from "../job/job-task.decorator";
import { MailService } from "../mail/mail.service";
import { RateLimitService } from "../rate-limit/rate-limit.service";
import { Settings } from "../settings/settings";
import { createSignature } from "../signature/signature";
import { UserService } from "../user/user.service";
import { users } from "../user/user.table";
import { lockUsers } from "../user-lock/lock-users";
import {
	LONG_CODE_LENGTH,
	ResetPasswordDto,
	SHORT_CODE_LENGTH,
} from "./models/password.dto";
import { hashPassword } from "./password";
import { PasswordService } from "./password.service";
import { resetCodes } from "./session.table";

const SEND_RESET_CODE = "send_reset_code";
const CODE_LIFETIME_MINUTES = 15;
const MAXIMUM_ATTEMPT_COUNT = 5;

function createCode(length: number): string {
	return Array.from({ length }, () => randomInt(10)).join("");
}

/**
 * A short code can be guessed, so an account gets few of them, with few
 * attempts each. A stranger can use those up, so the later codes are long:
 * they need no limit per account, and only expiry or a new password voids them.
 */
@Injectable()
export class PasswordResetService {
	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly settings: Settings,
		private readonly mailService: MailService,
		private readonly passwordService: PasswordService,
		private readonly rateLimitService: RateLimitService,
		private readonly userService: UserService,
	) {}

	async requestResetCode(email: string): Promise<void> {
		const user = await this.userService.findUserByEmail(email);
		if (user) {
			const jobKey = `${SEND_RESET_CODE}:${user.id}`;
			await enqueueJob(
				this.database,
				SEND_RESET_CODE,
				{ userId: user.id },
				{ jobKey },
			);
		}
	}

	/**
	 * The code is made here, so that the queue never holds it and a mail outage
	 * does not use up its lifetime.
	 */
	@JobTask(SEND_RESET_CODE)
	async sendResetCode({ userId }: { userId: string }): Promise<void> {
		const [user] = await this.database
			.select()
			.from(users)
			.where(and(eq(users.id, userId), isNull(users.deletedAt)));
		if (!user) {
			return;
		}
		const code = await this.issueCode(userId);
		await this.mailService.sendMail(user.email, {
			subject: "Reset your Cuebird password",
			paragraphs: [
				`Enter this code in the app to choose a new password. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
			],
			code,
			footnote:
				"If you did not ask for this, ignore this email: your password stays as it is. Never share the code with anyone.",
		});
	}

	async resetPassword({ email, code, newPassword }: ResetPasswordDto) {
		const user = await this.userService.findUserByEmail(email);
		const passwordHash = await hashPassword(newPassword);
		const isReset = await this.database.transaction(async (transaction) => {
			if (!user || !(await this.attemptCode(transaction, user.id, code))) {
				return false;
			}
			await this.passwordService.replaceCredentials(
				transaction,
				user.id,
				passwordHash,
			);
			return true;
		});
		// Thrown outside the transaction, so that the attempt is counted.
		if (!isReset) {
			throw new FieldErrorsException({ code: "code_invalid" });
		}
	}

	private async issueCode(userId: string): Promise<string> {
		const isShort = await this.rateLimitService.consumeIfAvailable(
			"shortResetCode",
			userId,
		);
		const code = createCode(isShort ? SHORT_CODE_LENGTH : LONG_CODE_LENGTH);
		const now = this.clock.now();
		await this.database.transaction(async (transaction) => {
			await lockUsers(transaction, [userId]);
			await transaction
				.delete(resetCodes)
				.where(
					and(
						eq(resetCodes.userId, userId),
						or(
							isNotNull(resetCodes.attemptCount),
							lte(resetCodes.expiresAt, now),
						),
					),
				);
			await transaction.insert(resetCodes).values({
				userId,
				codeHash: this.hashCode(userId, code),
				attemptCount: isShort ? 0 : null,
				expiresAt: addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
			});
		});
		return code;
	}

	private async attemptCode(
		transaction: Transaction,
		userId: string,
		code: string,
	): Promise<boolean> {
		// The lock also counts concurrent attempts in turn.
		await lockUsers(transaction, [userId]);
		const isUserCode = eq(resetCodes.userId, userId);
		await transaction
			.update(resetCodes)
			.set({ attemptCount: sql`${resetCodes.attemptCount} + 1` })
			.where(and(isUserCode, isNotNull(resetCodes.attemptCount)));
		const matchCount = await transaction.$count(
			resetCodes,
			and(
				isUserCode,
				eq(resetCodes.codeHash, this.hashCode(userId, code)),
				gt(resetCodes.expiresAt, this.clock.now()),
				or(
					isNull(resetCodes.attemptCount),
					lte(resetCodes.attemptCount, MAXIMUM_ATTEMPT_COUNT),
				),
			),
		);
		return matchCount > 0;
	}

	// Keyed, because a plain hash of six digits is reversed by trying them all.
	private hashCode(userId: string, code: string): string {
		return createSignature(
			this.settings.signingSecret,
			`reset:${userId}:${code}`,
		);
	}
}
