import { createHash, randomBytes } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { JwtService } from "@nestjs/jwt";
import { and, eq, inArray, lt, ne } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { addMilliseconds, DAY_MS, SECOND_MS } from "../clock/durations";
import { Database, type Executor } from "../database/database";
import { JobTask } from "../job/job-task.decorator";
import { users } from "../user/user.table";
import type { AuthenticatedUser } from "./auth.decorators";
import { InvalidTokenException, SuspendedException } from "./auth.exceptions";
import type { TokensResponse } from "./models/tokens.response";
import { selectSessionUser } from "./session.queries";
import { refreshTokens, sessions } from "./session.table";

const ACCESS_TOKEN_LIFETIME_SEC = 15 * 60;
export const SESSION_IDLE_DAYS = 90;
/** How long an exchanged refresh token is kept, to detect its reuse. */
const EXCHANGED_TOKEN_RETENTION_MS = 7 * DAY_MS;

type AccessClaims = { sid: string; exp: number };

@Injectable()
export class SessionService {
	private readonly sessionUserQuery;

	constructor(
		private readonly database: Database,
		private readonly jwtService: JwtService,
		private readonly clock: Clock,
	) {
		this.sessionUserQuery = selectSessionUser(database).prepare("session_user");
	}

	async createSession(userId: string, executor: Executor = this.database) {
		const now = this.clock.now();
		const [session] = await executor
			.insert(sessions)
			.values({ userId, createdAt: now, refreshedAt: now })
			.returning();
		return this.issueTokens(executor, session.id, null);
	}

	/**
	 * A token can be exchanged until one of its successors is, because a
	 * response may be lost. Any later use shows theft, and ends the session.
	 */
	async refreshSession(refreshToken: string): Promise<TokensResponse> {
		const tokenHash = hashToken(refreshToken);
		const tokens = await this.database.transaction(async (transaction) => {
			const [row] = await transaction
				.select({
					session: sessions,
					token: refreshTokens,
					status: users.status,
				})
				.from(refreshTokens)
				.innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
				.innerJoin(users, eq(users.id, sessions.userId))
				.where(eq(refreshTokens.tokenHash, tokenHash))
				.for("update", { of: sessions });
			if (!row) {
				return undefined;
			}
			const { session, token, status } = row;
			if (![tokenHash, token.parentHash].includes(session.previousTokenHash)) {
				await transaction.delete(sessions).where(eq(sessions.id, session.id));
				return undefined;
			}
			if (status === "suspended") {
				throw new SuspendedException(session.userId);
			}
			await this.recordTokenExchange(transaction, session.id, tokenHash);
			return this.issueTokens(transaction, session.id, tokenHash);
		});
		// Thrown outside the transaction, so that a revocation is committed.
		if (!tokens) {
			throw new InvalidTokenException("refreshToken");
		}
		return tokens;
	}

	async endSession(refreshToken: string): Promise<void> {
		const sessionIds = this.database
			.select({ id: refreshTokens.sessionId })
			.from(refreshTokens)
			.where(eq(refreshTokens.tokenHash, hashToken(refreshToken)));
		await this.database
			.delete(sessions)
			.where(inArray(sessions.id, sessionIds));
	}

	/** Reads the database on every call, so that a revocation acts at once. */
	async authenticate(
		accessToken: string,
	): Promise<AuthenticatedUser & { expiresAt: Date }> {
		const { sid: sessionId, exp } = this.verifyAccessToken(accessToken);
		const [user] = await this.sessionUserQuery.execute({ sessionId });
		if (!user) {
			throw new InvalidTokenException("accessToken");
		}
		if (user.status === "suspended") {
			throw new SuspendedException(user.id);
		}
		const expiresAt = new Date(exp * SECOND_MS);
		return { id: user.id, role: user.role, sessionId, expiresAt };
	}

	/** Ends all of the user's sessions except `keptSessionId`. */
	async endSessions(
		executor: Executor,
		userId: string,
		keptSessionId?: string,
	) {
		await executor
			.delete(sessions)
			.where(
				and(
					eq(sessions.userId, userId),
					keptSessionId ? ne(sessions.id, keptSessionId) : undefined,
				),
			);
	}

	@JobTask("end_idle_sessions", { cron: "10 3 * * *" })
	async endIdleSessions(): Promise<void> {
		const cutoff = addMilliseconds(
			this.clock.now(),
			-SESSION_IDLE_DAYS * DAY_MS,
		);
		await this.database
			.delete(sessions)
			.where(lt(sessions.refreshedAt, cutoff));
	}

	private async recordTokenExchange(
		executor: Executor,
		sessionId: string,
		tokenHash: string,
	) {
		const now = this.clock.now();
		await executor
			.update(sessions)
			.set({ previousTokenHash: tokenHash, refreshedAt: now })
			.where(eq(sessions.id, sessionId));
		const cutoff = addMilliseconds(now, -EXCHANGED_TOKEN_RETENTION_MS);
		await executor
			.delete(refreshTokens)
			.where(
				and(
					eq(refreshTokens.sessionId, sessionId),
					lt(refreshTokens.createdAt, cutoff),
					ne(refreshTokens.tokenHash, tokenHash),
				),
			);
	}

	private async issueTokens(
		executor: Executor,
		sessionId: string,
		parentHash: string | null,
	): Promise<TokensResponse> {
		const refreshToken = randomBytes(32).toString("base64url");
		await executor.insert(refreshTokens).values({
			tokenHash: hashToken(refreshToken),
			sessionId,
			parentHash,
			createdAt: this.clock.now(),
		});
		const iat = this.getUnixTime();
		const exp = iat + ACCESS_TOKEN_LIFETIME_SEC;
		const accessToken = this.jwtService.sign({ sid: sessionId, iat, exp });
		return { accessToken, refreshToken };
	}

	private verifyAccessToken(accessToken: string): AccessClaims {
		try {
			const clockTimestamp = this.getUnixTime();
			return this.jwtService.verify(accessToken, { clockTimestamp });
		} catch {
			throw new InvalidTokenException("accessToken");
		}
	}

	private getUnixTime(): number {
		return Math.floor(this.clock.now().getTime() / SECOND_MS);
	}
}

function hashToken(token: string): string {
	return createHash("sha256").update(token).digest("base64url");
}
