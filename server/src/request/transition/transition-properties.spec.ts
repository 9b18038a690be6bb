import fc from "fast-check";
import { createSong } from "../../../test/factories/song.factory";
import { createInfluencer } from "../../../test/factories/user.factory";
import {
	MarketplaceSimulation,
	stepArbitrary,
} from "../../../test/marketplace-simulation";
import { setupApp, type TestApp } from "../../../test/setup-app";
import { MailService } from "../../mail/mail.service";
import { REQUEST_EVENT_TYPES } from "../request.constants";

const COMMITTED =
	"status IN ('accepted', 'proof_submitted', 'approved', 'payment_failed')";

const SONGS_WITH_WRONG_TOTALS = `
	SELECT 'song totals' AS violation, id FROM songs
	WHERE paid_cents + committed_cents > budget_cents
		OR (committed_cents, paid_cents, open_offer_count, open_deal_count) <> (
			SELECT
				coalesce(sum(amount_cents) FILTER (WHERE ${COMMITTED}), 0),
				coalesce(sum(amount_cents) FILTER (WHERE status = 'paid'), 0),
				count(*) FILTER (WHERE status = 'offered'),
				count(*) FILTER (WHERE is_open AND status <> 'offered')
			FROM requests WHERE song_id = songs.id
		)`;

const USERS_WITH_WRONG_TOTALS = `
	SELECT 'user totals', user_id FROM user_totals
	WHERE (
		committed_cents, paid_cents, paid_count, pending_count, owner_count, overdue_payment_count,
		waiting_offer_count + waiting_proof_count + late_delivery_count + failed_payment_count
	) <> (
		SELECT
			coalesce(sum(amount_cents) FILTER (WHERE ${COMMITTED}), 0),
			coalesce(sum(amount_cents) FILTER (WHERE status = 'paid'), 0),
			count(*) FILTER (WHERE status = 'paid'),
			count(*) FILTER (WHERE status IN ('offered', 'accepted', 'proof_submitted')),
			count(DISTINCT owner_id) FILTER (WHERE status = 'paid' AND influencer_id = user_id),
			count(*) FILTER (WHERE status = 'payment_failed' AND overdue_at IS NOT NULL),
			count(*) FILTER (WHERE waiting_on = 'owner')
		FROM requests WHERE user_id IN (owner_id, influencer_id)
	)`;

const USER_WAITS_WITHOUT_DEADLINE = `
	SELECT 'no deadline', id FROM requests
	WHERE waiting_on IN ('owner', 'influencer') AND deadline_at IS NULL`;

const VIOLATIONS = [
	SONGS_WITH_WRONG_TOTALS,
	USERS_WITH_WRONG_TOTALS,
	USER_WAITS_WITHOUT_DEADLINE,
].join(" UNION ALL ");

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
	vi.spyOn(app.get(MailService), "sendMail").mockResolvedValue();
});
afterAll(() => app.close());

async function createSimulation(): Promise<MarketplaceSimulation> {
	await app.query("TRUNCATE songs, user_totals CASCADE");
	const songs = [
		await createSong(app, { budgetCents: 20_000 }),
		await createSong(app, { budgetCents: 40_000 }),
	];
	const influencers = await Promise.all(
		[1, 2, 3].map(() => createInfluencer(app)),
	);
	return new MarketplaceSimulation(app, songs, influencers);
}

it("keeps totals and agreed amounts right under random actions and time", async () => {
	const unreachedEvents = new Set(REQUEST_EVENT_TYPES);
	const stepsArbitrary = fc.array(stepArbitrary, {
		minLength: 120,
		maxLength: 120,
	});
	const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
		const simulation = await createSimulation();

		for (const step of steps) {
			await simulation.applyStep(step);
			expect(await app.query(VIOLATIONS)).toEqual([]);
		}

		for (const {
			requestId,
			proposedCents,
			seenCents,
		} of simulation.agreements) {
			const [row] = await app.query(
				"SELECT amount_cents FROM requests WHERE id = $1",
				[requestId],
			);
			expect([proposedCents, seenCents]).toEqual([
				row.amount_cents,
				row.amount_cents,
			]);
		}
		for (const { type } of await app.query("SELECT type FROM request_events"))
			unreachedEvents.delete(type);
	});

	await fc.assert(property, { seed: 2, numRuns: 6, endOnFailure: true });

	// A change to the generator or the rules can need another seed here.
	expect([...unreachedEvents]).toEqual([]);
});
