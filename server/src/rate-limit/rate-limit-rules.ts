import { DAY_MS, HOUR_MS, MINUTE_MS } from "../clock/durations";

type RateLimitSubject = "user" | "address" | "email";

export type RateLimitRule = {
	count: number;
	windowMs: number;
	per: RateLimitSubject[];
	/** RATE_LIMIT_MULTIPLIER does not apply. */
	isFixed?: true;
};

/**
 * A limit that names an email also names the address, so that a stranger uses
 * up only their own allowance.
 */
export const RATE_LIMIT_RULES = {
	anonymous: { count: 300, windowMs: 15 * MINUTE_MS, per: ["address"] },
	signUp: { count: 30, windowMs: HOUR_MS, per: ["address"] },
	signIn: {
		count: 15,
		windowMs: 15 * MINUTE_MS,
		per: ["email", "address"],
		isFixed: true,
	},
	resetRequest: { count: 6, windowMs: DAY_MS, per: ["email", "address"] },
	shortResetCode: { count: 3, windowMs: DAY_MS, per: ["user"] },
	resetAttempt: { count: 15, windowMs: HOUR_MS, per: ["email", "address"] },
	passwordCheck: { count: 15, windowMs: 15 * MINUTE_MS, per: ["user"] },
	upload: { count: 200, windowMs: HOUR_MS, per: ["user"] },
	offer: { count: 100, windowMs: HOUR_MS, per: ["user"] },
	paymentProvider: { count: 120, windowMs: 15 * MINUTE_MS, per: ["user"] },
	message: { count: 120, windowMs: MINUTE_MS, per: ["user"] },
	report: { count: 20, windowMs: HOUR_MS, per: ["user"] },
} satisfies Record<string, RateLimitRule>;

export type RateLimitName = keyof typeof RATE_LIMIT_RULES;
