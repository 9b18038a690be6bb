import type { SocialAccountDto } from "../../src/user/models/update-user.dto";

export const DEMO_PASSWORD = "cuebird-demo-1";

export type DemoUser = {
	role: "owner" | "influencer";
	fullName: string;
	/** Printed beside the login. */
	description: string;
	hasPaymentAccount: boolean;
	bio: string;
	socialAccounts?: SocialAccountDto[];
};

const PROFILE_URL_PREFIXES = {
	tiktok: "https://www.tiktok.com/@",
	instagram: "https://www.instagram.com/",
	youtube: "https://www.youtube.com/@",
};

function createSocialAccount(
	platform: keyof typeof PROFILE_URL_PREFIXES,
	handle: string,
	followers: number,
): SocialAccountDto {
	const profileUrl = PROFILE_URL_PREFIXES[platform] + handle;
	return { platform, handle, followers, profileUrl };
}

/** Keyed by the local part of the email address. */
export const DEMO_USERS = {
	owner: {
		role: "owner",
		fullName: "Northlight Records",
		description: "label with offers, proofs and a failed payment waiting",
		hasPaymentAccount: true,
		bio: "Independent label. Pop, R&B and late-night electronics.",
	},
	dax: {
		role: "owner",
		fullName: "Dax Okoro",
		description: "artist with a disputed deal",
		hasPaymentAccount: true,
		bio: "Rapper and producer, between Lagos and London.",
	},
	lucia: {
		role: "owner",
		fullName: "Lucía Ferrer",
		description: "manager with an overdue payment",
		hasPaymentAccount: true,
		bio: "I manage songwriters who tour more than they post.",
	},
	elin: {
		role: "owner",
		fullName: "Elin Sato",
		description: "artist who has not set up payment",
		hasPaymentAccount: false,
		bio: "Pianist. I also release my friends' records.",
	},
	influencer: {
		role: "influencer",
		fullName: "Jade Lin",
		description: "creator with earnings and deals at every stage",
		hasPaymentAccount: true,
		bio: "Dance and day-in-the-life videos. I post when I say I will.",
		socialAccounts: [
			createSocialAccount("tiktok", "jadelin.moves", 248_000),
			createSocialAccount("instagram", "jadelin.moves", 61_400),
		],
	},
	theo: {
		role: "influencer",
		fullName: "Theo Marsh",
		description: "creator with a dispute and a late delivery",
		hasPaymentAccount: true,
		bio: "First-listen reactions from a session drummer.",
		socialAccounts: [
			createSocialAccount("youtube", "theohearsit", 1_200_000),
			createSocialAccount("tiktok", "theohearsit", 390_000),
		],
	},
	priya: {
		role: "influencer",
		fullName: "Priya Nair",
		description: "creator with open offers",
		hasPaymentAccount: true,
		bio: "Slow travel, trains and small kitchens.",
		socialAccounts: [
			createSocialAccount("instagram", "priya.enroute", 87_300),
			createSocialAccount("tiktok", "priya.enroute", 32_100),
		],
	},
	kofi: {
		role: "influencer",
		fullName: "Kofi Mensah",
		description: "newcomer with a flagged proof",
		hasPaymentAccount: true,
		bio: "Skate clips, cut to the beat.",
		socialAccounts: [createSocialAccount("tiktok", "kofi.rolls", 12_500)],
	},
	sofia: {
		role: "influencer",
		fullName: "Sofia Reyes",
		description: "creator who has not set up payouts",
		hasPaymentAccount: false,
		bio: "Sketchbook tours and studio playlists.",
	},
} satisfies Record<string, DemoUser>;

export type DemoUserKey = keyof typeof DEMO_USERS;

export const getDemoEmail = (key: string) => `${key}@cuebird.example`;

export function formatDemoLogins(): string {
	const lines = Object.entries(DEMO_USERS).map(
		([key, { fullName, description }]) =>
			`  ${getDemoEmail(key).padEnd(28)}${fullName}: ${description}`,
	);
	return [`Test logins (password ${DEMO_PASSWORD})`, ...lines].join("\n");
}
