import { existsSync } from "node:fs";
import { Logger } from "@nestjs/common";
import { createApp } from "./create-app";
import { migrateDatabase } from "./database/migrate-database";
import { exitWithError } from "./exceptions/startup-error";
import { loadSettings } from "./settings/load-settings";

async function startServer(): Promise<void> {
	if (existsSync(".env")) {
		process.loadEnvFile();
	}
	const settings = loadSettings(process.env);
	await migrateDatabase(settings.databaseUrl);
	const app = await createApp({ settings });
	app.enableShutdownHooks();
	await app.listen(settings.port, settings.listenAddress);
	new Logger("Server").log(`Listening on ${await app.getUrl()}`);
}

startServer().catch(exitWithError);
