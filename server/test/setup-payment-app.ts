import {
	type PaymentStandIn,
	startPaymentStandIn,
} from "../dev/payment-stand-in/server";
import type { Environment } from "../src/settings/load-settings";
import { setupApp, type TestApp } from "./setup-app";

export type { PaymentStandIn };

/** `setupApp()` with a payment stand-in, which closes with the app. */
export async function setupPaymentApp(
	environment?: Environment,
): Promise<{ app: TestApp; standIn: PaymentStandIn }> {
	const standIn = await startPaymentStandIn();
	const app = await setupApp({
		PAYMENT_API_URL: standIn.url,
		PAYMENT_API_KEY: standIn.secretKey,
		PAYMENT_TIMEOUT_MS: "3000",
		...environment,
	});
	app.onClose(() => standIn.close());
	return { app, standIn };
}
