import { randomInt } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { and, eq, gt, isNull, lt, sql } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { addMilliseconds, MINUTE_MS } from "../clock/durations";
import { Database, type Transaction } from "../database/database";
import { FieldErrorsException } from "../exceptions/api-exception";
import { enqueueJob } from "../job/enqueue-job";
import { JobTask } from "../job/job-task.decorator";
import { MailService } from "../mail/mail.service";
import { Settings } from "../settings/settings";
import { createSignature } from "../signature/signature";
import { UserService } from "../user/user.service";
import { users } from "../user/user.table";
import { RESET_CODE_LENGTH, ResetPasswordDto } from "./models/password.dto";
import { hashPassword } from "./password";
import { PasswordService } from "./password.service";
import { resetCodes } from "./session.table";

const SEND_RESET_CODE = "send_reset_code";
const CODE_LIFETIME_MINUTES = 15;
const MAXIMUM_ATTEMPT_COUNT = 5;

@Injectable()
export class PasswordResetService {
	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly settings: Settings,
		private readonly mailService: MailService,
		private readonly passwordService: PasswordService,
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
		const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(
			RESET_CODE_LENGTH,
			"0",
		);
		const values = {
			codeHash: this.hashCode(userId, code),
			attemptCount: 0,
			expiresAt: addMilliseconds(
				this.clock.now(),
				CODE_LIFETIME_MINUTES * MINUTE_MS,
			),
		};
		await this.database
			.insert(resetCodes)
			.values({ userId, ...values })
			.onConflictDoUpdate({ target: resetCodes.userId, set: values });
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

	/** The update locks the row, so concurrent attempts are counted in turn. */
	private async attemptCode(
		transaction: Transaction,
		userId: string,
		code: string,
	) {
		const [resetCode] = await transaction
			.update(resetCodes)
			.set({ attemptCount: sql`${resetCodes.attemptCount} + 1` })
			.where(
				and(
					eq(resetCodes.userId, userId),
					lt(resetCodes.attemptCount, MAXIMUM_ATTEMPT_COUNT),
					gt(resetCodes.expiresAt, this.clock.now()),
				),
			)
			.returning();
		return resetCode?.codeHash === this.hashCode(userId, code);
	}

	// Keyed, because a plain hash of six digits is reversed by trying them all.
	private hashCode(userId: string, code: string): string {
		return createSignature(
			this.settings.signingSecret,
			`reset:${userId}:${code}`,
		);
	}
}
