import path from "node:path";
import { loadSettings } from "../src/settings/load-settings";
import type { Settings } from "../src/settings/settings";
import { getDatabaseUrl } from "./database-admin";

const LOOPBACK_HOSTS = ["localhost", "127.0.0.1"];

/** Any variable of the environment overrides its default here. */
export function loadDevSettings(): Settings {
	const port = Number(process.env.PORT || 4000);
	const publicUrl = process.env.PUBLIC_URL || `http://localhost:${port}`;
	const isLoopback = LOOPBACK_HOSTS.includes(new URL(publicUrl).hostname);
	return loadSettings({
		DATABASE_URL: getDatabaseUrl(),
		PUBLIC_URL: publicUrl,
		// The server is open to the network only when a phone must reach it.
		LISTEN_ADDRESS: isLoopback ? "127.0.0.1" : "0.0.0.0",
		MEDIA_DIRECTORY: path.join(__dirname, "../.data"),
		SIGNING_SECRET: "development-only-signing-secret-0",
		LOG_LEVEL: "warn",
		RATE_LIMIT_MULTIPLIER: "100",
		PAYMENT_API_URL: `http://127.0.0.1:${port + 1}`,
		PAYMENT_API_KEY: "sk_test_cuebird",
		SMTP_URL: `smtp://127.0.0.1:${port + 2}`,
		MAIL_FROM: "Cuebird <hello@cuebird.example>",
		OPERATOR_NAME: "Cuebird",
		OPERATOR_EMAIL: "support@cuebird.example",
		...process.env,
	});
}

/** Where stand-ins keep their state. It moves with MEDIA_DIRECTORY. */
export function getStateDirectory(settings: Settings): string {
	return path.resolve(settings.mediaDirectory, "dev-state");
}
