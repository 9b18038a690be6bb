import { randomBytes } from "node:crypto";
import {
	existsSync,
	mkdirSync,
	readFileSync,
	renameSync,
	writeFileSync,
} from "node:fs";
import { dirname } from "node:path";

export type PayoutOutcome = "active" | "pending" | "restricted";
export type CardOutcome =
	PayoutOutcome | "card_declined" | "authentication_required" | "timeout";
export type AuthenticationOutcome = "succeeded" | "failed";

export type Account = { id: string; email: string; outcome: PayoutOutcome };

type AccountLink = {
	accountId: string;
	returnUrl: string;
	refreshUrl: string;
	expiresAtMs: number;
	isUsed: boolean;
};

export type Card = { id: string; customerId: string; outcome: CardOutcome };

export type CheckoutSession = {
	id: string;
	url: string;
	customerId: string;
	successUrl: string;
	cancelUrl: string;
	cardId: string | null;
};

export type Intent = {
	id: string;
	status:
		| "requires_payment_method"
		| "requires_action"
		| "succeeded"
		| "canceled";
	requestId: string;
	customerId: string;
	currency: string;
	amount: number;
	destination: string;
	transferAmount: number;
	chargeId: string | null;
	authentication: { url: string; returnUrl: string } | null;
};

type Charge = {
	id: string;
	requestId: string;
	customerId: string;
	amount: number;
	transferId: string | null;
	isRefunded: boolean;
};

type Transfer = {
	id: string;
	requestId: string;
	destination: string;
	amount: number;
};

type StoredReply = { fingerprint: string; status: number; body: object };

export type State = {
	accounts: Record<string, Account>;
	accountLinks: Record<string, AccountLink>;
	customers: Record<string, { id: string; email: string }>;
	cards: Record<string, Card>;
	checkoutSessions: Record<string, CheckoutSession>;
	intents: Record<string, Intent>;
	charges: Record<string, Charge>;
	transfers: Record<string, Transfer>;
	idempotentReplies: Record<string, StoredReply>;
};

export function createId(prefix: string): string {
	return `${prefix}_${randomBytes(12).toString("hex")}`;
}

export function loadState(stateFile?: string): State {
	if (stateFile && existsSync(stateFile)) {
		return JSON.parse(readFileSync(stateFile, "utf8"));
	}
	return {
		accounts: {},
		accountLinks: {},
		customers: {},
		cards: {},
		checkoutSessions: {},
		intents: {},
		charges: {},
		transfers: {},
		idempotentReplies: {},
	};
}

/** Replaces the file atomically, so that a killed process cannot truncate it. */
export function saveState(state: State, stateFile?: string): void {
	if (!stateFile) return;
	mkdirSync(dirname(stateFile), { recursive: true });
	writeFileSync(`${stateFile}.tmp`, JSON.stringify(state));
	renameSync(`${stateFile}.tmp`, stateFile);
}
