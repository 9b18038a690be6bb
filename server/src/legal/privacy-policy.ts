import { SESSION_IDLE_DAYS } from "../auth/session.service";
import type { Settings } from "../settings/settings";
import type { LegalDocumentResponse } from "./models/legal.response";

export function getPrivacyPolicy(settings: Settings): LegalDocumentResponse {
	const { operatorName, operatorEmail, publicUrl } = settings;
	return {
		title: "Privacy Policy",
		updatedOn: "2027-01-11",
		sections: [
			{
				heading: "Who is responsible",
				paragraphs: [
					`${operatorName} (“we”) runs Cuebird and is responsible for your personal data. You can reach us at ${operatorEmail}. Cuebird shows no advertising, contains no analytics or tracking, and we do not sell your data.`,
				],
			},
			{
				heading: "What we keep",
				paragraphs: [
					"Your account: your role, name, email address, mobile number, a salted hash of your password, and when you accepted the terms. If you add them, also your photo, bio and social accounts.",
					"What you do here: songs and covers, offers, proof links, messages, notifications, blocks, reports, and the amount and date of each payment. We remove location and camera details from images. Audio is stored as you upload it, with its tags.",
					"For payments: your account's reference and status at our payment provider, and an influencer's payout country. We read the brand, last four digits and expiry date of an owner's card from the provider, to show and check them. Full card numbers, bank details and identity documents go straight to the provider.",
					"To limit abuse, we count attempts under a hash of your IP address or email address, for about a day at most.",
				],
			},
			{
				heading: "Why we use it",
				paragraphs: [
					"We use this data to provide the marketplace that you signed up for, to keep it safe and settle disputes, and to keep the payment records that the law requires.",
					"We email you password reset codes, a reminder before each deadline, and deal updates that you have not seen in the app. You can turn off deal updates in My Profile. Emails contain no amounts or message text.",
				],
			},
			{
				heading: "Who sees it",
				paragraphs: [
					"Other users see your name, photo, bio, social accounts, statistics from your deals, and whether an owner's payment is set up. They never see your email address, mobile number or payment details. Any signed-in influencer can hear an active song and see its budget.",
					"Offers, proof and messages are shared only with the other person. Messages are not end-to-end encrypted: our administrators can read them, and do so to handle a report or a dispute.",
					"Anyone who is given a license link sees the song, both names, the platforms and the date, without amounts or contact details.",
					"Our payment provider receives your name, email address and the details of each payment. Our hosting and email providers process data on our behalf. We disclose data to authorities when the law requires it.",
				],
			},
			{
				heading: "On your phone",
				paragraphs: [
					"The app keeps your sign-in, recently viewed lists and unsent messages on your phone. It reads only the photos and files that you pick, reads the clipboard only when you paste, and shows notifications only if you allow them.",
				],
			},
			{
				heading: "How long we keep it",
				paragraphs: [
					`We keep your data while you have an account, also a song that you delete. An upload that you never use is deleted after about a day, and a sign-in ends after ${SESSION_IDLE_DAYS} days without use.`,
				],
			},
			{
				heading: "Deleting your account",
				paragraphs: [
					`Delete your account in My Profile or at ${publicUrl}/delete-account. Open deals must end first. If your account is suspended, write to us instead.`,
					"Deletion erases your name, contact details, profile, audio and images, your reports, and the proof links that you sent. Your name is removed from licenses. The song title, amount and date of each deal stay in the other person's history under “Deleted user”. Reports that others made about you stay, without your name or contact details.",
					"Deletion also erases your conversations, and the notes and decline reasons on your deals, for both people and whoever wrote them. In the same way, you lose these when the other person deletes their account.",
					"Copies in our backups go when those backups expire. The payment provider keeps its own records under its own policy.",
				],
			},
			{
				heading: "Your rights",
				paragraphs: [
					`You can edit your profile and export your payments in the app. Write to ${operatorEmail} for a copy of your data, to correct it, or to object to or restrict its use. You can also complain to your data protection authority. Cuebird is not for anyone under 18.`,
					"When this policy changes, we update this text and its date.",
				],
			},
		],
	};
}
