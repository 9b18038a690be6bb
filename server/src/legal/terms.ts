import type { Settings } from "../settings/settings";
import type { LegalDocumentResponse } from "./models/legal.response";

export function getTerms(settings: Settings): LegalDocumentResponse {
	const { operatorName, operatorEmail, currency } = settings;
	const minimumFee = new Intl.NumberFormat("en", {
		style: "currency",
		currency,
	}).format(settings.minimumFeeCents / 100);
	return {
		title: "Terms and Conditions",
		updatedOn: "2027-01-11",
		sections: [
			{
				heading: "What Cuebird is",
				paragraphs: [
					`Cuebird is a marketplace where song owners pay influencers to use their songs in posts. It is run by ${operatorName} (“we”). By creating an account you agree to these terms.`,
					"A deal is between the song owner and the influencer. We provide the marketplace, keep the record and arrange the payment. We do not promise any number of offers, views or streams.",
				],
			},
			{
				heading: "Your account",
				paragraphs: [
					"You must be at least 18. If you act for a label or another business, you must be allowed to make agreements for it.",
					"Give true details and keep your password to yourself. You are responsible for what is done with your account. Follower counts are reported by each influencer, and we do not verify them.",
				],
			},
			{
				heading: "Songs and rights",
				paragraphs: [
					"By uploading a song you confirm that you control the rights to its recording, composition and cover, and may license them for use in posts. You keep those rights. You allow us to store the song and play it to influencers: any signed-in influencer can hear an active song in full, and one whose offer you accept can download it.",
					"Accepting an offer gives that influencer a non-exclusive license to use the song in their posts for the deal. Either of you can share the license page, which names the song and both of you. The license is void if the deal ends unpaid.",
					"Influencers may not use or pass on a song in any other way.",
				],
			},
			{
				heading: "Offers and deals",
				paragraphs: [
					"An influencer offers an amount. The owner accepts it, rejects it or proposes another. Once both sides agree on an amount, it is set aside from the song's budget, and the song's requirements as they stood at the offer apply. A budget is a spending limit: we hold no money for it.",
					"The influencer posts and submits the links as proof, and can withdraw until then. The owner approves the proof, or declines it with a reason. Owners must approve a proof that meets the agreed requirements. A declined proof can be resubmitted once.",
					"Posts must be the influencer's own, be clearly labelled as advertising, and follow the law and the platform's rules. An influencer may not claim payment for the same post twice on one song.",
				],
			},
			{
				heading: "Deadlines",
				paragraphs: [
					`An offer that gets no answer expires after ${settings.offerExpiryDays} days. If the influencer misses the delivery date, the owner can extend it or cancel the deal.`,
					`A proof that the owner has not reviewed within ${settings.proofReviewHours} hours is approved, and the owner's card is charged. This happens only if we have sent the owner a reminder and every link is a recognized post or short link with no warning. We review any other overdue proof ourselves.`,
					`After a decline, the influencer has ${settings.declineResponseDays} days to resubmit. If the resubmission is used up or no longer fits the budget, they can open a dispute in that time instead. Otherwise the deal ends unpaid.`,
					`An owner whose missing or refused card has held up a payment for ${settings.paymentOverdueHours} hours cannot accept or counter offers until it is paid. Deadlines pause while either account is suspended.`,
				],
			},
			{
				heading: "Payments and fees",
				paragraphs: [
					`Amounts are in ${currency}. The influencer receives the full agreed amount. The owner pays a service fee on top of it and outside the budget: ${settings.feePercent}% of the amount, and at least ${minimumFee}. The fee is fixed when the offer is accepted.`,
					"Our payment provider holds cards and bank details under its own terms. Owners authorize us to charge their saved card when a proof is approved, whether by them, by the deadline above or by our decision on a dispute. If a charge fails, the amount is still owed.",
					"You are responsible for your own taxes. A statement of each year's payments is in My Profile.",
				],
			},
			{
				heading: "Disputes",
				paragraphs: [
					"If a deal is disputed, overdue, held up by a failed payment or frozen by a suspension, we can look at its requirements, proof and messages, and either pay it or cancel it. If we pay it and the song's budget falls short, we raise the budget by the difference. Our decision settles the deal on Cuebird and does not take away your legal rights.",
				],
			},
			{
				heading: "Conduct and safety",
				paragraphs: [
					"We do not tolerate harassment, hate, sexual or illegal content, spam, fake proof, bought engagement, impersonation, or material that infringes someone's rights.",
					`You can block anyone. A block stops messages and new offers both ways, and deals under way can still finish. Report a song, person, deal or chat with Report an Issue. Rights holders without an account can write to ${operatorEmail}.`,
					"We may remove a song or suspend an account that breaks these terms. While an account is suspended it cannot sign in, its songs are hidden and its open deals are frozen. Write to us to appeal.",
				],
			},
			{
				heading: "Ending your account",
				paragraphs: [
					`You can delete your account in My Profile or at ${settings.publicUrl}/delete-account once you have no open deals. Licenses for paid deals stay valid, and the other side keeps its payment history. Your conversations are deleted for both sides.`,
				],
			},
			{
				heading: "Liability",
				paragraphs: [
					"Cuebird is provided as it is, and may sometimes be unavailable. As far as the law allows, we are not liable for what other users or social platforms do, or for indirect losses, and our liability for a deal is limited to its amount and fee. Nothing here limits rights that the law does not let you give up.",
				],
			},
			{
				heading: "Changes and contact",
				paragraphs: [
					`When these terms change, we update this text and its date. A change never alters the amount or fee of an accepted deal. Questions go to ${operatorEmail}.`,
				],
			},
		],
	};
}
