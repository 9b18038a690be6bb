import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timeColumn } from "../../database/columns";
import { users } from "../../user/user.table";

/** Setup state. The provider's account ID and the status are on the user. */
export const paymentAccounts = pgTable("payment_accounts", {
	userId: uuid()
		.primaryKey()
		.references(() => users.id),
	/** An influencer's country, which the provider does not let them change. */
	country: text(),
	/** Tells a newly restricted payout account from an unfinished one. */
	activatedAt: timeColumn(),
	/** The hosted setup that saved the owner's current card. */
	cardSetupId: text(),
	/** A hosted setup that replaces the current card once it completes. */
	pendingCardSetupId: text(),
});

export type PaymentAccountRow = typeof paymentAccounts.$inferSelect;
