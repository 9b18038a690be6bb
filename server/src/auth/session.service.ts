import { createHash, randomBytes, randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { JwtService } from "@nestjs/jwt";
import { and, eq, ne, sql } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { SECOND_MS } from "../clock/durations";
import { Database, type Executor } from "../database/database";
import { users } from "../user/user.table";
import type { AuthenticatedUser } from "./auth.decorators";
import { InvalidTokenException, SuspendedException } from "./auth.exceptions";
import type { TokensResponse } from "./models/tokens.response";
import { sessions } from "./session.table";

const ACCESS_TOKEN_LIFETIME_SEC = 15 * 60;
export const SESSION_IDLE_DAYS = 90;

type AccessClaims = { sid: string; exp: number };

@Injectable()
export class SessionService {
	private readonly sessionUserQuery;

	constructor(
		private readonly database: Database,
		private readonly jwtService: JwtService,
		private readonly clock: Clock,
	) {
		this.sessionUserQuery = database
			.select({ id: users.id, role: users.role, status: users.status })
			.from(sessions)
			.innerJoin(users, eq(users.id, sessions.userId))
			.where(eq(sessions.id, sql.placeholder("sessionId")))
			.prepare("session_user");
	}

	async createSession(userId: string, executor: Executor = this.database) {
		const id = randomUUID();
		const now = this.clock.now();
		const tokens = this.issueTokens(id);
		await executor.insert(sessions).values({
			id,
			userId,
			tokenHash: hashToken(tokens.refreshToken),
			createdAt: now,
			refreshedAt: now,
		});
		return tokens;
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

	private issueTokens(sessionId: string): TokensResponse {
		const iat = this.getUnixTime();
		const exp = iat + ACCESS_TOKEN_LIFETIME_SEC;
		return {
			accessToken: this.jwtService.sign({ sid: sessionId, iat, exp }),
			refreshToken: `${sessionId}.${randomBytes(32).toString("base64url")}`,
		};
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
