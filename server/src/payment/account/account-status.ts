import type { PaymentStatus } from "../../user/user.table";
import type {
	PayoutAccountState,
	SavedCard,
} from "../provider/payment-provider";

/** A card is valid through the last day of its expiry month. */
export function getCardStatus(
	card: SavedCard | null,
	now: Date,
): PaymentStatus {
	if (!card) {
		return "pending";
	}
	// Date.UTC counts months from 0, so this is the start of the next month.
	const expiryTime = Date.UTC(card.expiryYear, card.expiryMonth);
	return now.getTime() < expiryTime ? "active" : "restricted";
}

export function getPayoutStatus(
	state: PayoutAccountState,
	activatedAt: Date | null,
): PaymentStatus {
	if (state === "incomplete") {
		return activatedAt ? "restricted" : "pending";
	}
	return state;
}
