import type { DemoSongTitle } from "./demo-songs";
import type { DemoUserKey } from "./demo-users";

export type DemoStep = { daysAgo: number } & (
	| { action: "accept" }
	| { action: "reject" }
	| { action: "withdraw" }
	| { action: "counter" | "accept_counter"; amountCents: number }
	| { action: "submit_proof"; urls: string[] }
	| { action: "approve"; failure?: "card_declined" | "missing_transfer" }
	| { action: "decline"; reason: string }
	| { action: "dispute"; description: string }
);

/** An offer, and what each side does next. Deadlines fire in between. */
export type DemoDeal = {
	song: DemoSongTitle;
	influencer: DemoUserKey;
	amountCents: number;
	daysAgo: number;
	note?: string;
	steps: DemoStep[];
};
