import { ConnectionRegistry } from "../src/realtime/connection-registry";
import { createRequest } from "../test/factories/request.factory";
import { setupApp } from "../test/setup-app";
import { TestSocket } from "../test/test-socket";
import { FakePushGateway } from "./fake-push-gateway";

it("delivers a push without listing its event again", async () => {
	const app = await setupApp();
	onTestFinished(() => app.close());
	const { owner } = await createRequest(app);
	const socket = await TestSocket.connect(app, owner);
	const [{ id }] = await app.query("select id from notifications");
	const gateway = new FakePushGateway(
		app.database,
		app.get(ConnectionRegistry),
	);

	await gateway.send(owner.id, { notificationId: id });

	const { notification } = await socket.waitForEvent("notification.new");
	const response = await app.request(owner).get("/notifications");
	expect(response.body.items).toEqual([notification]);
});
