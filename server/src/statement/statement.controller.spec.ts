import {
	approveAndSettle,
	createPayableRequest,
} from "../../test/factories/payment.factory";
import { createSong } from "../../test/factories/song.factory";
import type { TestUser } from "../../test/factories/user.factory";
import { createOwner } from "../../test/factories/user.factory";
import type { TestApp } from "../../test/setup-app";
import { setupPaymentApp } from "../../test/setup-payment-app";
import { MINUTE_MS } from "../clock/durations";

let app: TestApp;
beforeAll(async () => {
	({ app } = await setupPaymentApp());
});
afterAll(() => app.close());

async function createPaidRequest(title = "Night Ferry") {
	const song = await createSong(app, { title, artist: "Lúa" });
	const request = await createPayableRequest(app, { song });
	await approveAndSettle(app, request);
	return request;
}

async function createLink(
	user: TestUser,
	year = app.clock.now().getUTCFullYear(),
) {
	const { body } = await app.request(user).post("/statements").send({ year });
	return body.url.replace(app.settings.publicUrl, "");
}

async function downloadRows(user: TestUser, year?: number) {
	const response = await app.request().get(await createLink(user, year));
	return response.text.trim().split("\r\n");
}

const getToday = () => app.clock.now().toISOString().slice(0, 10);

it("lists an owner's payments with the fee and the total", async () => {
	const request = await createPaidRequest();

	expect(await downloadRows(request.owner)).toEqual([
		"Date (UTC),Song,Artist,Influencer,Paid to influencer,Service fee,Total charged,Currency,Reference",
		`${getToday()},Night Ferry,Lúa,Ivan Influencer,80.00,8.00,88.00,USD,${request.id}`,
	]);
});

it("lists an influencer's payments without the fee", async () => {
	const request = await createPaidRequest();

	expect(await downloadRows(request.influencer)).toEqual([
		"Date (UTC),Song,Artist,Song owner,Amount received,Currency,Reference",
		`${getToday()},Night Ferry,Lúa,Olivia Owner,80.00,USD,${request.id}`,
	]);
});

it("leaves out other years", async () => {
	const request = await createPaidRequest();

	expect(await downloadRows(request.owner, 2020)).toHaveLength(1);
});

it("leaves out a failed payment", async () => {
	const request = await createPayableRequest(app, { card: "card_declined" });
	await approveAndSettle(app, request);

	expect(await downloadRows(request.owner)).toHaveLength(1);
});

it.each([
	["=1+1", ",'=1+1,"],
	["@home", ",'@home,"],
	['Say "hi", twice', ',"Say ""hi"", twice",'],
	["a;=1+1", ',"a;=1+1",'],
])("keeps the title %s as one text cell", async (title, expectedCell) => {
	const request = await createPaidRequest(title);

	expect((await downloadRows(request.owner))[1]).toContain(expectedCell);
});

it("serves a UTF-8 attachment with a byte order mark", async () => {
	const link = await createLink(await createOwner(app), 2026);

	const response = await app.request().get(link);

	expect(response.headers).toMatchObject({
		"content-type": "text/csv; charset=utf-8",
		"content-disposition": 'attachment; filename="cuebird-statement-2026.csv"',
	});
	expect(response.text[0]).toBe("\uFEFF");
});

it("refuses a link after five minutes", async () => {
	const link = await createLink(await createOwner(app));
	app.clock.advance(5 * MINUTE_MS);

	await app.request().get(link).expect(404);
});

it("refuses a link that was changed to another user", async () => {
	const [owner, otherOwner] = [await createOwner(app), await createOwner(app)];
	const link = await createLink(owner);

	await app.request().get(link.replace(owner.id, otherOwner.id)).expect(404);
});
