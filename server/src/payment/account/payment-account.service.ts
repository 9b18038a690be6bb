import { Injectable } from "@nestjs/common";
import { and, eq, isNull, ne } from "drizzle-orm";
import { Clock } from "../../clock/clock";
import { Database } from "../../database/database";
import { FieldErrorsException } from "../../exceptions/api-exception";
import { Settings } from "../../settings/settings";
import { type PaymentStatus, type User, users } from "../../user/user.table";
import { lockUsers } from "../../user-lock/lock-users";
import { PaymentProvider, type SavedCard } from "../provider/payment-provider";
import { getCardStatus, getPayoutStatus } from "./account-status";
import {
	type PaymentAccountRow,
	paymentAccounts,
} from "./payment-account.table";

type Account = PaymentAccountRow & { providerId: string };

type AccountState = {
	providerId: string | null;
	paymentStatus: PaymentStatus;
	country: string | null;
	card: SavedCard | null;
};

@Injectable()
export class PaymentAccountService {
	constructor(
		private readonly database: Database,
		private readonly provider: PaymentProvider,
		private readonly settings: Settings,
		private readonly clock: Clock,
	) {}

	/** Returns the URL of the provider's hosted page. */
	async startOnboarding(userId: string, country?: string): Promise<string> {
		const { user, account: existingAccount } = await this.findAccount(userId);
		const account =
			existingAccount ?? (await this.createAccount(user, country));
		const baseUrl = `${this.settings.publicUrl}/payment-account`;
		const returnUrl = `${baseUrl}/return`;
		if (user.role === "owner") {
			return this.startCardSetup(account, returnUrl);
		}
		return this.provider.createPayoutOnboardingUrl(account.providerId, {
			returnUrl,
			refreshUrl: `${baseUrl}/expired`,
		});
	}

	/** Reads the account from the provider and stores its status. */
	async refreshAccount(userId: string): Promise<AccountState> {
		const { user, account } = await this.findAccount(userId);
		if (!account) {
			const { paymentStatus } = user;
			return { providerId: null, paymentStatus, country: null, card: null };
		}
		const { providerId, country } = account;
		const isOwner = user.role === "owner";
		const card = isOwner ? await this.readCard(account) : null;
		const paymentStatus = isOwner
			? getCardStatus(card, this.clock.now())
			: await this.readPayoutStatus(account);
		await this.database
			.update(users)
			.set({ paymentStatus })
			.where(
				and(
					eq(users.id, userId),
					eq(users.paymentAccountId, providerId),
					ne(users.paymentStatus, paymentStatus),
				),
			);
		return { providerId, paymentStatus, country, card };
	}

	private async findAccount(userId: string) {
		const [{ user, setup }] = await this.database
			.select({ user: users, setup: paymentAccounts })
			.from(users)
			.leftJoin(paymentAccounts, eq(paymentAccounts.userId, users.id))
			.where(eq(users.id, userId));
		const providerId = user.paymentAccountId;
		const account = setup && providerId ? { ...setup, providerId } : null;
		return { user, account };
	}

	/** Of two concurrent calls the first one wins; the other's account stays empty. */
	private async createAccount(user: User, requestedCountry?: string) {
		const { email, fullName } = user;
		const country =
			user.role === "owner" ? null : this.validateCountry(requestedCountry);
		const paymentAccountId = country
			? await this.provider.createPayoutAccount({ email, country })
			: await this.provider.createCustomer({ email, name: fullName });
		await this.database.transaction(async (transaction) => {
			await lockUsers(transaction, [user.id]);
			const { rowCount } = await transaction
				.insert(paymentAccounts)
				.values({ userId: user.id, country })
				.onConflictDoNothing();
			if (rowCount) {
				await transaction
					.update(users)
					.set({ paymentAccountId, paymentStatus: "pending" })
					.where(eq(users.id, user.id));
			}
		});
		const { account } = await this.findAccount(user.id);
		if (!account) {
			throw new Error(
				`userId=${user.id} has setup state but no paymentAccountId`,
			);
		}
		return account;
	}

	private validateCountry(country?: string): string {
		if (!country || !this.settings.payoutCountries.includes(country)) {
			throw new FieldErrorsException({
				country: country ? "invalid" : "required",
			});
		}
		return country;
	}

	private async startCardSetup(
		account: Account,
		returnUrl: string,
	): Promise<string> {
		// One setup is open at a time, so a card saved in an older tab is not lost.
		const pendingSetup = await this.readPendingCardSetup(account);
		if (pendingSetup?.state === "open") {
			return pendingSetup.url;
		}
		const { id, url } = await this.provider.createCardSetup(
			account.providerId,
			{ currency: this.settings.currency, returnUrl },
		);
		const { rowCount } = await this.database
			.update(paymentAccounts)
			.set({ pendingCardSetupId: id })
			.where(
				and(
					eq(paymentAccounts.userId, account.userId),
					isNull(paymentAccounts.pendingCardSetupId),
				),
			);
		return rowCount ? url : this.startOnboarding(account.userId);
	}

	/** A completed setup becomes the current one, and an expired one is dropped. */
	private async readPendingCardSetup(account: Account) {
		const { userId, providerId, pendingCardSetupId: setupId } = account;
		if (!setupId) {
			return null;
		}
		const setup = await this.provider.getCardSetup(providerId, setupId);
		if (setup.state !== "open") {
			await this.database
				.update(paymentAccounts)
				.set({
					pendingCardSetupId: null,
					...(setup.state === "complete" && { cardSetupId: setupId }),
				})
				.where(
					and(
						eq(paymentAccounts.userId, userId),
						eq(paymentAccounts.pendingCardSetupId, setupId),
					),
				);
		}
		return setup;
	}

	// The card is read each time, because the provider renews its expiry date.
	private async readCard(account: Account): Promise<SavedCard | null> {
		const { providerId, cardSetupId } = account;
		let setup = await this.readPendingCardSetup(account);
		if (setup?.state !== "complete" && cardSetupId) {
			setup = await this.provider.getCardSetup(providerId, cardSetupId);
		}
		return setup?.state === "complete" ? setup.card : null;
	}

	private async readPayoutStatus(account: Account): Promise<PaymentStatus> {
		const { userId, providerId, activatedAt } = account;
		const state = await this.provider.getPayoutAccountState(providerId);
		if (state === "active" && !activatedAt) {
			await this.database
				.update(paymentAccounts)
				.set({ activatedAt: this.clock.now() })
				.where(eq(paymentAccounts.userId, userId));
		}
		return getPayoutStatus(state, activatedAt);
	}
}
