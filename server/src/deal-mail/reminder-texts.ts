import { HOUR_MS } from "../clock/durations";
import type { RequestState } from "../request/transition/transition";
import { canDispute } from "../request/transition/transition-conditions";
import type { MailFacts, MailText } from "./event-texts";

/** A duration, because the recipient's time zone is unknown. Rounded down. */
function formatTimeLeft(milliseconds: number): string {
	const hours = Math.floor(milliseconds / HOUR_MS);
	if (hours < 1) return "less than an hour";
	return hours === 1 ? "1 hour" : `${hours} hours`;
}

/** The mail to the user whose turn it is, saying what silence leads to. */
export function getReminderText(
	state: RequestState,
	timeLeftMs: number,
	{ name, song, isOwner }: MailFacts,
): MailText {
	const timeLeft = formatTimeLeft(timeLeftMs);
	switch (state.request.status) {
		case "offered":
			return [
				"An offer expires soon",
				`You have ${timeLeft} to answer the ${isOwner ? "offer" : "counter-offer"} from ${name} for ${song}.`,
			];
		case "accepted":
			return [
				"Your proof is due soon",
				`You have ${timeLeft} to post with ${song} and send your links.`,
				`After that, ${name} can cancel the deal.`,
			];
		case "proof_submitted":
			return [
				"A proof is waiting for your review",
				`You have ${timeLeft} to review the proof from ${name} for ${song}.`,
				state.isAutoApprovable
					? "After that, it is approved automatically and your card is charged."
					: "After that, we will decide on it for you.",
			];
		case "declined":
			return [
				"A declined request closes soon",
				`You have ${timeLeft} to ${canDispute(state) ? "dispute the decline" : "send a new proof"} for ${song}.`,
				"After that, the request closes unpaid.",
			];
		case "payment_failed":
			return [
				"A payment needs your attention",
				`You have ${timeLeft} to complete the payment to ${name} for ${song}.`,
				"After that, you cannot accept or counter offers until it is settled.",
			];
		default:
			throw new Error(`status=${state.request.status} has no deadline`);
	}
}
