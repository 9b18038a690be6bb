import path from "node:path";
import { createApp } from "../src/create-app";
import { migrateDatabase } from "../src/database/migrate-database";
import { exitWithError } from "../src/exceptions/startup-error";
import { createMissingDatabase } from "./database-admin";
import { formatDemoLogins } from "./demo/demo-users";
import { seedDemoData } from "./demo/seed-demo-data";
import { getStateDirectory, loadDevSettings } from "./dev-settings";
import { FakePushGateway } from "./fake-push-gateway";
import { startPaymentStandIn } from "./payment-stand-in/server";
import { type ReceivedMail, startSmtpSink } from "./smtp-sink";

function printMail({ to, subject, text }: ReceivedMail): void {
	console.log(`\nMail to ${to}: ${subject}\n\n${text}`);
}

async function startDevServer(): Promise<void> {
	const settings = loadDevSettings();
	const { pathname } = new URL(settings.databaseUrl);
	await createMissingDatabase(decodeURIComponent(pathname.slice(1)));
	await migrateDatabase(settings.databaseUrl);
	const smtpSink = await startSmtpSink(settings.port + 2, printMail);
	const paymentStandIn = await startPaymentStandIn({
		secretKey: settings.paymentApiKey,
		port: settings.port + 1,
		listenAddress: settings.listenAddress,
		hostedHostname: new URL(settings.publicUrl).hostname,
		stateFile: path.join(getStateDirectory(settings), "payments.json"),
	});
	const hasDemoData = process.env.SEED_DEMO_DATA !== "false";
	if (hasDemoData) {
		await seedDemoData(settings, paymentStandIn);
	}

	const app = await createApp({ settings, pushGateway: FakePushGateway });
	// The browser preview has another origin. A phone needs no CORS.
	app.enableCors({ exposedHeaders: ["Retry-After"], maxAge: 3600 });
	app.enableShutdownHooks();
	await app.listen(settings.port, settings.listenAddress);

	console.log(`API        ${settings.publicUrl}`);
	console.log(`Payments   ${paymentStandIn.url} (stand-in)`);
	console.log(`SMTP sink  ${smtpSink.url} (mail is printed here)`);
	if (hasDemoData) {
		console.log(`\n${formatDemoLogins()}`);
	}
}

startDevServer().catch(exitWithError);
