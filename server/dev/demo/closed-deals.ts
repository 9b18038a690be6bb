import type { DemoDeal } from "./demo-deal";

export const CLOSED_DEALS: DemoDeal[] = [
	{
		song: "Long Way Home",
		influencer: "influencer",
		amountCents: 24_000,
		daysAgo: 28,
		note: "I am driving home this weekend, so the timing is perfect.",
		steps: [
			{ daysAgo: 27, action: "accept" },
			{
				daysAgo: 24,
				action: "submit_proof",
				urls: [
					"https://www.tiktok.com/@jadelin.moves/video/7300000000000000101",
				],
			},
			{ daysAgo: 23.5, action: "approve" },
		],
	},
	{
		song: "Top Floor",
		influencer: "influencer",
		amountCents: 32_000,
		daysAgo: 24,
		steps: [
			{ daysAgo: 23, action: "accept" },
			{
				daysAgo: 20,
				action: "submit_proof",
				urls: [
					"https://www.tiktok.com/@jadelin.moves/video/7300000000000000102",
				],
			},
			{ daysAgo: 19.5, action: "approve" },
		],
	},
	{
		song: "Naranja Dulce",
		influencer: "influencer",
		amountCents: 18_000,
		daysAgo: 21,
		steps: [
			{ daysAgo: 20, action: "accept" },
			{
				daysAgo: 17,
				action: "submit_proof",
				urls: [
					"https://www.tiktok.com/@jadelin.moves/video/7300000000000000103",
				],
			},
			{ daysAgo: 16.5, action: "approve" },
		],
	},
	{
		song: "Slow Eclipse",
		influencer: "theo",
		amountCents: 45_000,
		daysAgo: 26,
		steps: [
			{ daysAgo: 25, action: "accept" },
			{
				daysAgo: 22,
				action: "submit_proof",
				urls: ["https://www.tiktok.com/@theohearsit/video/7300000000000000104"],
			},
			{ daysAgo: 21.5, action: "approve" },
		],
	},
	{
		song: "Long Way Home",
		influencer: "priya",
		amountCents: 15_000,
		daysAgo: 15,
		steps: [
			{ daysAgo: 14, action: "accept" },
			{
				daysAgo: 11,
				action: "submit_proof",
				urls: [
					"https://www.tiktok.com/@priya.enroute/video/7300000000000000105",
				],
			},
			{ daysAgo: 10.5, action: "approve" },
		],
	},
	// Approved automatically: the owner never reviews it.
	{
		song: "Harmattan",
		influencer: "influencer",
		amountCents: 14_000,
		daysAgo: 11,
		steps: [
			{ daysAgo: 10, action: "accept" },
			{
				daysAgo: 8,
				action: "submit_proof",
				urls: [
					"https://www.tiktok.com/@jadelin.moves/video/7300000000000000106",
				],
			},
		],
	},
	{
		song: "Afterimage",
		influencer: "influencer",
		amountCents: 40_000,
		daysAgo: 19,
		steps: [{ daysAgo: 18, action: "reject" }],
	},
	{
		song: "Two Lane",
		influencer: "influencer",
		amountCents: 9_000,
		daysAgo: 14,
		steps: [
			{ daysAgo: 13, action: "accept" },
			{ daysAgo: 12, action: "withdraw" },
		],
	},
	// Expires unanswered.
	{
		song: "Third Set",
		influencer: "priya",
		amountCents: 6_000,
		daysAgo: 20,
		steps: [],
	},
];
