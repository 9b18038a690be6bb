import type { RequestEventType } from "../request/request.constants";

export type MailFacts = {
	/** The other user's name. */
	name: string;
	/** The song's title in quotation marks. */
	song: string;
	isOwner: boolean;
};

export type MailText = [subject: string, ...paragraphs: string[]];

/** The mail for an unread event. It names no amount and quotes no message. */
export function getEventText(
	type: RequestEventType,
	{ name, song, isOwner }: MailFacts,
): MailText {
	const texts: Record<RequestEventType, MailText> = {
		offer_created: ["You have a new offer", `${name} wants to use ${song}.`],
		offer_countered: [
			"You have a counter-offer",
			`${name} proposed another amount for ${song}.`,
		],
		offer_revised: [
			"An offer was revised",
			`${name} changed their offer for ${song}.`,
		],
		offer_accepted: [
			"Your offer was accepted",
			`${name} accepted your offer for ${song}. Post it, then send your links.`,
		],
		counter_accepted: [
			"Your counter-offer was accepted",
			`${name} accepted your amount for ${song}.`,
		],
		offer_rejected: [
			"Your offer was not accepted",
			`${name} turned down your offer for ${song}.`,
		],
		offer_expired: [
			"An offer expired",
			`The offer between you and ${name} for ${song} went unanswered.`,
		],
		song_removed: [
			"A song was removed",
			`${song} is no longer on Cuebird, so your offer was closed.`,
		],
		request_withdrawn: [
			"A request was withdrawn",
			`${name} withdrew their request for ${song}.`,
		],
		delivery_overdue: [
			"A delivery date has passed",
			isOwner
				? `${name} has not sent proof for ${song}. You can give them more time or cancel the deal.`
				: `Your proof for ${song} is late. Send it soon: ${name} can now cancel the deal.`,
		],
		delivery_extended: [
			"You have more time",
			`${name} moved the delivery date for ${song}.`,
		],
		delivery_cancelled: [
			"A deal was cancelled",
			`${name} cancelled the deal for ${song} after its delivery date passed.`,
		],
		proof_submitted: [
			"A proof is ready for review",
			`${name} sent their links for ${song}.`,
		],
		proof_approved: [
			"Your proof was approved",
			`${name} approved your proof for ${song}.`,
		],
		proof_auto_approved: [
			"A proof was approved automatically",
			`The review time for your deal with ${name} for ${song} ran out, so the proof was approved.`,
		],
		proof_declined: [
			"Your proof was declined",
			`${name} declined your proof for ${song}. See the reason and what you can do next.`,
		],
		review_overdue: [
			"A review is overdue",
			isOwner
				? `Please review the proof from ${name} for ${song}. Otherwise we will decide on it.`
				: `${name} has not reviewed your proof for ${song} in time, so we will look at it.`,
		],
		budget_needed: [
			"A song needs more budget",
			`${name} wants to send a new proof for ${song}, but the remaining budget no longer covers their deal.`,
		],
		request_closed: [
			"A declined request was closed",
			`The time to answer the decline for ${song} has run out.`,
		],
		dispute_opened: [
			"A decline was disputed",
			`${name} asked us to look at the declined proof for ${song}. We will tell you both what we decide.`,
		],
		administrator_approved: [
			"We approved a deal",
			`We looked at your deal with ${name} for ${song} and approved it for payment.`,
		],
		administrator_cancelled: [
			"We cancelled a deal",
			`We looked at your deal with ${name} for ${song} and cancelled it. Nothing is charged or paid.`,
		],
		payout_sent: isOwner
			? ["Your payment went through", `You paid ${name} for using ${song}.`]
			: [
					"You have been paid",
					`Your payout from ${name} for ${song} is on its way.`,
				],
		payment_failed: [
			"A payment did not go through",
			`The payment for your deal with ${name} for ${song} failed. See why, and what happens next.`,
		],
		payment_overdue: [
			"A payment is overdue",
			`${name} is still waiting to be paid for ${song}. You cannot accept or counter offers until it is settled.`,
		],
	};
	return texts[type];
}
