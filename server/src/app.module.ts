import { type DynamicModule, Module } from "@nestjs/common";
import { SessionModule } from "./auth/session.module";
import { Clock } from "./clock/clock";
import { DatabaseModule } from "./database/database.module";
import { HealthModule } from "./health/health.module";
import { JobModule } from "./job/job.module";
import { LoggingModule } from "./logging/logging.module";
import { MediaModule } from "./media/media.module";
import { PaymentAccountModule } from "./payment/account/payment-account.module";
import { Settings } from "./settings/settings";
import { SettingsModule } from "./settings/settings.module";

/** What an entry point hands in. Every module can inject these. */
export type AppDependencies = { settings: Settings; clock?: Clock };

@Module({
	imports: [
		LoggingModule,
		DatabaseModule,
		JobModule,
		SessionModule,
		HealthModule,
		SettingsModule,
		MediaModule,
		PaymentAccountModule,
	],
})
export class AppModule {}

export function configureAppModule({
	settings,
	clock = new Clock(),
}: AppDependencies): DynamicModule {
	const providers = [
		{ provide: Settings, useValue: settings },
		{ provide: Clock, useValue: clock },
	];
	return { module: AppModule, global: true, providers, exports: providers };
}
