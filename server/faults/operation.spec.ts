import { createDeployment, type Deployment } from "./deployment";
import { ServerProcess } from "./server-process";

let deployment: Deployment;
beforeEach(async () => {
	deployment = await createDeployment();
});
afterEach(() => deployment.close());

it("names each invalid setting and exits", async () => {
	const instance = new ServerProcess({
		...deployment.environment,
		SIGNING_SECRET: "short",
		PAYMENT_API_KEY: undefined,
	});

	await expect(instance.start()).rejects.toThrow(
		/SIGNING_SECRET must be longer.*PAYMENT_API_KEY is not set/s,
	);
});

it("logs JSON lines, with the request ID of each call", async () => {
	const [instance] = deployment.instances;
	const response = await fetch(`${await instance.start()}/settings`);
	await response.text();

	await instance.stop("SIGTERM");

	expect(instance.outputLines.map((line) => JSON.parse(line))).toContainEqual(
		expect.objectContaining({
			route: "/settings",
			requestId: response.headers.get("X-Request-Id"),
		}),
	);
});
