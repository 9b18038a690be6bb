import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import supertest from "supertest";
import { type PaymentStandIn, startPaymentStandIn } from "./server";

let stateDirectory: string;
let standIn: PaymentStandIn;

const startWithStateFile = () =>
	startPaymentStandIn({ stateFile: path.join(stateDirectory, "state.json") });

beforeEach(async () => {
	stateDirectory = await mkdtemp(path.join(tmpdir(), "cuebird-payments-"));
	standIn = await startWithStateFile();
});
afterEach(async () => {
	await standIn.close();
	await rm(stateDirectory, { recursive: true });
});

const createCustomer = (form: string) =>
	supertest(standIn.url)
		.post("/v1/customers")
		.auth(standIn.secretKey, { type: "bearer" })
		.set("Idempotency-Key", "key-1")
		.send(form);

it("refuses an unknown parameter", async () => {
	const response = await createCustomer("email=a@b.co&name=A&nickname=B");

	expect(response.body.error.code).toBe("parameter_unknown");
});

it("replays the reply of an idempotency key after a restart", async () => {
	const firstResponse = await createCustomer("email=a@b.co&name=A");
	await standIn.close();
	standIn = await startWithStateFile();

	const secondResponse = await createCustomer("email=a@b.co&name=A");

	expect(Object.keys(standIn.state.customers)).toEqual([firstResponse.body.id]);
	expect(secondResponse.body).toEqual(firstResponse.body);
});

it("refuses an idempotency key with other parameters", async () => {
	await createCustomer("email=a@b.co&name=A");

	const response = await createCustomer("email=a@b.co&name=B");

	expect(response.body.error.type).toBe("idempotency_error");
});
