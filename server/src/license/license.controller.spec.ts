import {
	createRequest,
	getRequest,
	postAction,
	type TestRequest,
} from "../../test/factories/request.factory";
import { createSong } from "../../test/factories/song.factory";
import {
	createInfluencer,
	TEST_PASSWORD,
} from "../../test/factories/user.factory";
import { setupApp, type TestApp } from "../../test/setup-app";

let app: TestApp;
beforeAll(async () => {
	app = await setupApp();
});
afterAll(() => app.close());

/** The page as a stranger with the link sees it. */
async function getLicensePage(request: TestRequest): Promise<string> {
	const { licenseUrl } = await getRequest(app, request);
	const { pathname } = new URL(String(licenseUrl));
	return (await app.request().get(pathname).expect(200)).text;
}

it("issues no license for an offer", async () => {
	const offer = await createRequest(app);

	expect((await getRequest(app, offer)).licenseUrl).toBeNull();
});

it("names the song, both users and the platforms", async () => {
	const song = await createSong(app, {
		title: "Night Ferry",
		contentRequirements: { platforms: ["tiktok", "youtube"] },
	});
	const request = await createRequest(app, { song, status: "accepted" });

	const page = await getLicensePage(request);

	for (const text of [
		"Night Ferry",
		"Olivia Owner",
		"Ivan Influencer",
		"TikTok and YouTube",
	]) {
		expect(page).toContain(text);
	}
});

it("issues a license when a counter-offer is accepted", async () => {
	const request = await createRequest(app);
	await postAction(app, request, "owner", "counter", { amountCents: 6000 });

	await postAction(app, request, "influencer", "accept-counter", {
		amountCents: 6000,
	});

	expect(await getLicensePage(request)).toContain("✓ Valid");
});

it("shows no amount or contact detail", async () => {
	const request = await createRequest(app, {
		status: "paid",
		amountCents: 43_219,
	});

	const page = await getLicensePage(request);

	for (const text of [
		"432.19",
		request.owner.email,
		request.influencer.email,
		request.owner.mobile,
	]) {
		expect(page).not.toContain(text);
	}
});

it.each(["declined", "paid"] as const)(
	"is valid while the request is %s",
	async (status) => {
		const request = await createRequest(app, { status });

		expect(await getLicensePage(request)).toContain("✓ Valid");
	},
);

it("is void once the deal ends unpaid", async () => {
	const request = await createRequest(app, { status: "accepted" });

	await postAction(app, request, "influencer", "withdraw");

	expect(await getLicensePage(request)).toContain("✕ Void");
});

it("keeps the names that applied at acceptance", async () => {
	const request = await createRequest(app, { status: "accepted" });

	await app
		.request(request.owner)
		.patch("/users/me")
		.send({ fullName: "New Name" })
		.expect(200);

	expect(await getLicensePage(request)).toContain("Olivia Owner");
});

it.each(["owner", "influencer"] as const)(
	"stays valid without the name of a deleted %s",
	async (party) => {
		const request = await createRequest(app, { status: "paid" });

		await app
			.request(request[party])
			.post("/users/me/deletion")
			.send({ password: TEST_PASSWORD })
			.expect(204);

		const page = await getLicensePage(request);
		expect(page).not.toContain(request[party].fullName);
		expect(page).toContain("✓ Valid");
	},
);

it("shows markup in a name or title as text", async () => {
	const song = await createSong(app, { title: "<script>1</script>" });
	const influencer = await createInfluencer(app, { fullName: "<img src=x>" });
	const request = await createRequest(app, {
		song,
		influencer,
		status: "accepted",
	});

	const page = await getLicensePage(request);

	expect(page).toContain("&#60;script&#62;1");
	expect(page).not.toMatch(/<script|<img/);
});

it("does not serve a license at its request's ID", async () => {
	const request = await createRequest(app, { status: "accepted" });

	const response = await app.request().get(`/licenses/${request.id}`);

	expect(response.status).toBe(404);
	expect(response.text).toContain("License not found");
});
