import { Module } from "@nestjs/common";
import { Settings } from "../../settings/settings";
import { PaymentProvider } from "../provider/payment-provider";
import { StripePaymentProvider } from "../provider/stripe-payment-provider";
import { PaymentAccountController } from "./payment-account.controller";
import { PaymentAccountService } from "./payment-account.service";

@Module({
	controllers: [PaymentAccountController],
	providers: [
		PaymentAccountService,
		{
			provide: PaymentProvider,
			inject: [Settings],
			useFactory: (settings: Settings) =>
				new StripePaymentProvider({
					url: settings.paymentApiUrl,
					secretKey: settings.paymentApiKey,
					timeoutMs: settings.paymentTimeoutMs,
				}),
		},
	],
	exports: [PaymentAccountService, PaymentProvider],
})
export class PaymentAccountModule {}
