import { startServer } from "~test/server/start-server";
import { exportWebBuild, serveWebBuild } from "./web-build";

export default async function setUpEnvironment() {
	if (!process.env.REUSE_WEB_BUILD) {
		await exportWebBuild();
	}
	const stopServer = await startServer({
		withDemoData: process.env.SEED_DEMO_DATA === "true",
	});
	const web = await serveWebBuild();
	process.env.TEST_WEB_URL = web.url;

	return async () => {
		web.server.close();
		await stopServer();
	};
}
