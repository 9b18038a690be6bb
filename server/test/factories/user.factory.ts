import { randomUUID } from "node:crypto";
import { hashPassword } from "../../src/auth/password";
import { SessionService } from "../../src/auth/session.service";
import { socialAccounts, type User, users } from "../../src/user/user.table";
import type { TestApp } from "../setup-app";

export const TEST_PASSWORD = "correct-horse-1";

const passwordHash = hashPassword(TEST_PASSWORD);

export type TestUser = User & { sessionId: string; refreshToken: string };

/** A signed-in user: pass it to `app.request()`. */
export async function createUser(
	app: TestApp,
	overrides: Partial<User> = {},
): Promise<TestUser> {
	const now = app.clock.now();
	const [user] = await app.database
		.insert(users)
		.values({
			role: "influencer",
			fullName: "Test User",
			mobile: "+14155550123",
			email: `${randomUUID()}@example.com`,
			passwordHash: await passwordHash,
			termsAcceptedAt: now,
			createdAt: now,
			...overrides,
		})
		.returning();
	return createSession(app, user);
}

/** The same user on another device. */
export async function createSession(app: TestApp, user: User) {
	const sessionService = app.get(SessionService);
	const tokens = await sessionService.createSession(user.id);
	const { sessionId } = await sessionService.authenticate(tokens.accessToken);
	return { ...user, sessionId, refreshToken: tokens.refreshToken };
}

export function createOwner(app: TestApp, overrides?: Partial<User>) {
	return createUser(app, {
		role: "owner",
		fullName: "Olivia Owner",
		paymentStatus: "active",
		...overrides,
	});
}

export function createInfluencer(app: TestApp, overrides?: Partial<User>) {
	return createUser(app, {
		role: "influencer",
		fullName: "Ivan Influencer",
		paymentStatus: "active",
		...overrides,
	});
}

export async function createSocialAccount(
	app: TestApp,
	user: User,
	overrides: Partial<typeof socialAccounts.$inferInsert> = {},
): Promise<void> {
	await app.database.insert(socialAccounts).values({
		userId: user.id,
		position: 0,
		platform: "tiktok",
		handle: "ivan",
		followers: 12_500,
		profileUrl: "https://www.tiktok.com/@ivan",
		...overrides,
	});
}

export async function suspendUser(app: TestApp, user: User): Promise<void> {
	await app.query("UPDATE users SET status = 'suspended' WHERE id = $1", [
		user.id,
	]);
}

export async function reinstateUser(app: TestApp, user: User): Promise<void> {
	await app.query("UPDATE users SET status = 'active' WHERE id = $1", [
		user.id,
	]);
}
