import { randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { Database } from "../database/database";
import { getViolatedConstraint } from "../database/database-errors";
import { FieldErrorsException } from "../exceptions/api-exception";
import { UserService } from "../user/user.service";
import { USER_EMAIL_INDEX, type User, users } from "../user/user.table";
import {
	InvalidCredentialsException,
	SuspendedException,
} from "./auth.exceptions";
import { SignInDto, SignUpDto } from "./models/auth.dto";
import { SessionResponse } from "./models/tokens.response";
import { hashPassword, verifyPassword } from "./password";
import { SessionService } from "./session.service";

@Injectable()
export class AuthService {
	/** Verified for an unknown email, so that the refusal takes equally long. */
	private readonly placeholderHash = hashPassword(randomUUID());

	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly sessionService: SessionService,
		private readonly userService: UserService,
	) {}

	async signUp(dto: SignUpDto): Promise<SessionResponse> {
		const { role, fullName, mobile, email } = dto;
		const passwordHash = await hashPassword(dto.password);
		const now = this.clock.now();
		try {
			const [user] = await this.database
				.insert(users)
				.values({
					role,
					fullName,
					mobile,
					email,
					passwordHash,
					termsAcceptedAt: now,
					createdAt: now,
				})
				.returning();
			return await this.startSession(user.id, passwordHash);
		} catch (error) {
			if (getViolatedConstraint(error) === USER_EMAIL_INDEX) {
				throw new FieldErrorsException({ email: "email_taken" });
			}
			throw error;
		}
	}

	async signIn(dto: SignInDto): Promise<SessionResponse> {
		const user = await this.verifyCredentials(dto);
		return this.startSession(user.id, user.passwordHash);
	}

	async verifyCredentials({ email, password }: SignInDto): Promise<User> {
		const user = await this.userService.findUserByEmail(email);
		const passwordHash = user?.passwordHash ?? (await this.placeholderHash);
		if (!(await verifyPassword(passwordHash, password)) || !user) {
			throw new InvalidCredentialsException();
		}
		if (user.status === "suspended") {
			throw new SuspendedException(user.id);
		}
		return user;
	}

	private async startSession(userId: string, verifiedHash: string) {
		const tokens = await this.database.transaction(async (transaction) => {
			// The lock keeps a sign-in that races a password change from leaving a
			// session that the change did not end.
			const [user] = await transaction
				.select({ id: users.id })
				.from(users)
				.where(and(eq(users.id, userId), eq(users.passwordHash, verifiedHash)))
				.for("share");
			if (!user) {
				throw new InvalidCredentialsException();
			}
			return this.sessionService.createSession(userId, transaction);
		});
		return { ...tokens, user: await this.userService.getUser(userId) };
	}
}
