import type { ContentRequirementsDto } from "../../src/song/models/content-requirements.dto";
import type { DEMO_TRACKS } from "../media/demo-tracks";
import type { DemoUserKey } from "./demo-users";

export type DemoSongTitle = (typeof DEMO_TRACKS)[number]["title"];

type DemoSong = {
	owner: DemoUserKey;
	daysAgo: number;
	budgetCents: number;
	contentRequirements?: ContentRequirementsDto;
};

export const DEMO_SONGS: Record<DemoSongTitle, DemoSong> = {
	"Long Way Home": {
		owner: "owner",
		daysAgo: 30,
		budgetCents: 250_000,
		contentRequirements: {
			brief:
				"Use the chorus over a trip home: a train window, a night drive, a front door. At least 15 seconds, with no talking over the hook.",
			platforms: ["tiktok", "instagram"],
			soundUrl:
				"https://www.tiktok.com/music/Long-Way-Home-7300000000000000001",
		},
	},
	"Slow Eclipse": {
		owner: "owner",
		daysAgo: 32,
		budgetCents: 120_000,
		contentRequirements: {
			brief: "Low light and slow movement. Reactions are welcome too.",
			deliveryDays: 10,
		},
	},
	Afterimage: {
		owner: "owner",
		daysAgo: 34,
		budgetCents: 90_000,
		contentRequirements: {
			brief: "A transition or a reveal on the drop.",
			platforms: ["tiktok", "youtube"],
			deliveryDays: 5,
		},
	},
	"Small Hours": { owner: "owner", daysAgo: 20, budgetCents: 50_000 },
	"Deep End": { owner: "owner", daysAgo: 3, budgetCents: 150_000 },
	"Top Floor": {
		owner: "dax",
		daysAgo: 33,
		budgetCents: 300_000,
		contentRequirements: {
			brief: "Play the first verse in full, and name the song in the caption.",
			platforms: ["tiktok", "youtube"],
		},
	},
	Harmattan: { owner: "dax", daysAgo: 12, budgetCents: 80_000 },
	"Naranja Dulce": {
		owner: "lucia",
		daysAgo: 28,
		budgetCents: 100_000,
		contentRequirements: {
			brief: "Cooking, markets or dancing in the kitchen. Bright and warm.",
			platforms: ["instagram", "tiktok"],
		},
	},
	"Two Lane": { owner: "lucia", daysAgo: 16, budgetCents: 60_000 },
	"Short Fuse": { owner: "elin", daysAgo: 9, budgetCents: 45_000 },
	"Third Set": { owner: "elin", daysAgo: 22, budgetCents: 30_000 },
	"Stairwell Étude": { owner: "elin", daysAgo: 6, budgetCents: 25_000 },
};
