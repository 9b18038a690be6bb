import { ReportService } from "../../src/report/report.service";
import { DEMO_TRACKS } from "../media/demo-tracks";
import { CLOSED_DEALS } from "./closed-deals";
import type { DemoActor } from "./demo-actor";
import { DEMO_CHATS, sendDemoMessage } from "./demo-chats";
import { DEMO_SONGS } from "./demo-songs";
import { DEMO_USERS } from "./demo-users";
import { OPEN_DEALS } from "./open-deals";

export const SIGN_UP_DAYS_AGO = 35;

type DemoEvent = { daysAgo: number; run: () => Promise<unknown> };

/** Everything that the demo users do, in no particular order. */
export function listDemoEvents(actor: DemoActor): DemoEvent[] {
	return [
		...Object.entries(DEMO_USERS).map(([key, user]) => ({
			daysAgo: SIGN_UP_DAYS_AGO,
			run: () => actor.createUser(key, user),
		})),
		...DEMO_TRACKS.map((track) => ({
			daysAgo: DEMO_SONGS[track.title].daysAgo,
			run: () => actor.createSong(track),
		})),
		...[...CLOSED_DEALS, ...OPEN_DEALS].flatMap((deal) => [
			{ daysAgo: deal.daysAgo, run: () => actor.createOffer(deal) },
			...deal.steps.map((step) => ({
				daysAgo: step.daysAgo,
				run: () => actor.applyStep(deal, step),
			})),
		]),
		...DEMO_CHATS.flatMap((chat) =>
			chat.messages.map(([daysAgo, sender, text]) => ({
				daysAgo,
				run: () => sendDemoMessage(actor, chat, sender, text),
			})),
		),
		{
			daysAgo: 2,
			run: () =>
				actor.app.get(ReportService).createReport(actor.getId("priya"), {
					category: "content",
					description: "I think that this cover is taken from another album.",
					relatedId: actor.getId("Short Fuse"),
				}),
		},
	];
}
