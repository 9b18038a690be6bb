import { DAY_MS, HOUR_MS, MINUTE_MS } from "../clock/durations";

export type RateLimitSubject = "user" | "address" | "email";

type RateLimitRule = {
	count: number;
	windowMs: number;
	per: RateLimitSubject[];
};

/**
 * A limit that names an email also names the address, so that a stranger uses
 * up only their own allowance. `resetMail` is the exception: it bounds the
 * guesses at an account's codes, and one address cannot reach it.
 */
export const RATE_LIMIT_RULES = {
	anonymous: { count: 300, windowMs: 15 * MINUTE_MS, per: ["address"] },
	signUp: { count: 30, windowMs: HOUR_MS, per: ["address"] },
	signIn: { count: 15, windowMs: 15 * MINUTE_MS, per: ["email", "address"] },
	resetRequest: { count: 6, windowMs: DAY_MS, per: ["email", "address"] },
	resetMail: { count: 20, windowMs: DAY_MS, per: ["email"] },
	resetAttempt: { count: 15, windowMs: HOUR_MS, per: ["email", "address"] },
	passwordCheck: { count: 15, windowMs: 15 * MINUTE_MS, per: ["user"] },
	upload: { count: 200, windowMs: HOUR_MS, per: ["user"] },
	offer: { count: 100, windowMs: HOUR_MS, per: ["user"] },
	message: { count: 120, windowMs: MINUTE_MS, per: ["user"] },
	report: { count: 20, windowMs: HOUR_MS, per: ["user"] },
} satisfies Record<string, RateLimitRule>;

export type RateLimitName = keyof typeof RATE_LIMIT_RULES;
