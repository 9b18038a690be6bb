import type { DemoDeal } from "./demo-deal";

export const OPEN_DEALS: DemoDeal[] = [
	{
		song: "Deep End",
		influencer: "theo",
		amountCents: 60_000,
		daysAgo: 2,
		note: "A full first-listen reaction on YouTube, plus a Short.",
		steps: [],
	},
	{
		song: "Deep End",
		influencer: "priya",
		amountCents: 16_000,
		daysAgo: 0.3,
		note: "I have a sunrise swim in Lisbon that needs this song.",
		steps: [],
	},
	{
		song: "Long Way Home",
		influencer: "kofi",
		amountCents: 5_000,
		daysAgo: 1,
		note: "A night skate through the city, cut to the chorus.",
		steps: [],
	},
	// Exceeds the remaining budget.
	{
		song: "Small Hours",
		influencer: "theo",
		amountCents: 65_000,
		daysAgo: 4,
		steps: [],
	},
	{
		song: "Stairwell Étude",
		influencer: "influencer",
		amountCents: 8_000,
		daysAgo: 1.5,
		note: "For a slow rehearsal-room piece.",
		steps: [],
	},
	{
		song: "Deep End",
		influencer: "influencer",
		amountCents: 30_000,
		daysAgo: 2.5,
		note: "Original choreography on both accounts.",
		steps: [{ daysAgo: 0.5, action: "counter", amountCents: 26_000 }],
	},
	{
		song: "Small Hours",
		influencer: "influencer",
		amountCents: 15_000,
		daysAgo: 5,
		steps: [
			{ daysAgo: 4.5, action: "counter", amountCents: 12_000 },
			{ daysAgo: 4, action: "accept_counter", amountCents: 12_000 },
		],
	},
	// Past its delivery date.
	{
		song: "Afterimage",
		influencer: "theo",
		amountCents: 35_000,
		daysAgo: 9,
		steps: [{ daysAgo: 7, action: "accept" }],
	},
	{
		song: "Slow Eclipse",
		influencer: "influencer",
		amountCents: 22_000,
		daysAgo: 6,
		steps: [
			{ daysAgo: 5, action: "accept" },
			{
				daysAgo: 0.2,
				action: "submit_proof",
				urls: [
					"https://www.tiktok.com/@jadelin.moves/video/7300000000000000107",
					"https://www.instagram.com/reel/DemoReel001/",
				],
			},
		],
	},
	// Flagged for its handle, so it is left to the administrator when overdue.
	{
		song: "Afterimage",
		influencer: "kofi",
		amountCents: 6_000,
		daysAgo: 8,
		steps: [
			{ daysAgo: 7, action: "accept" },
			{
				daysAgo: 3.5,
				action: "submit_proof",
				urls: [
					"https://www.tiktok.com/@kofi.second/video/7300000000000000108",
					"https://vm.tiktok.com/ZMdemo001/",
				],
			},
		],
	},
	{
		song: "Top Floor",
		influencer: "influencer",
		amountCents: 28_000,
		daysAgo: 7,
		steps: [
			{ daysAgo: 6, action: "accept" },
			{
				daysAgo: 2,
				action: "submit_proof",
				urls: [
					"https://www.tiktok.com/@jadelin.moves/video/7300000000000000109",
				],
			},
			{
				daysAgo: 1,
				action: "decline",
				reason: "The verse is cut off halfway. Could you post it in full?",
			},
		],
	},
	{
		song: "Top Floor",
		influencer: "theo",
		amountCents: 50_000,
		daysAgo: 14,
		steps: [
			{ daysAgo: 13, action: "accept" },
			{
				daysAgo: 10,
				action: "submit_proof",
				urls: ["https://www.tiktok.com/@theohearsit/video/7300000000000000110"],
			},
			{
				daysAgo: 9,
				action: "decline",
				reason: "The song is not named in the caption.",
			},
			{
				daysAgo: 7,
				action: "submit_proof",
				urls: ["https://www.tiktok.com/@theohearsit/video/7300000000000000111"],
			},
			{
				daysAgo: 5,
				action: "decline",
				reason: "The music is too quiet under your voice.",
			},
			{
				daysAgo: 3,
				action: "dispute",
				description:
					"I reposted with the caption as asked. The brief says nothing about volume.",
			},
		],
	},
	{
		song: "Slow Eclipse",
		influencer: "priya",
		amountCents: 13_000,
		daysAgo: 8,
		steps: [
			{ daysAgo: 7, action: "accept" },
			{
				daysAgo: 2,
				action: "submit_proof",
				urls: [
					"https://www.tiktok.com/@priya.enroute/video/7300000000000000112",
				],
			},
			{ daysAgo: 1, action: "approve", failure: "card_declined" },
		],
	},
	{
		song: "Naranja Dulce",
		influencer: "priya",
		amountCents: 20_000,
		daysAgo: 12,
		steps: [
			{ daysAgo: 11, action: "accept" },
			{
				daysAgo: 6,
				action: "submit_proof",
				urls: [
					"https://www.tiktok.com/@priya.enroute/video/7300000000000000113",
				],
			},
			{ daysAgo: 5, action: "approve", failure: "card_declined" },
		],
	},
	{
		song: "Harmattan",
		influencer: "priya",
		amountCents: 11_000,
		daysAgo: 6,
		steps: [
			{ daysAgo: 5, action: "accept" },
			{
				daysAgo: 1,
				action: "submit_proof",
				urls: [
					"https://www.tiktok.com/@priya.enroute/video/7300000000000000114",
				],
			},
			{ daysAgo: 0.1, action: "approve", failure: "missing_transfer" },
		],
	},
];
