import { type DynamicModule, Module, type Type } from "@nestjs/common";
import { AccountDeletionModule } from "./account-deletion/account-deletion.module";
import { AdminModule } from "./admin/admin.module";
import { AuthModule } from "./auth/auth.module";
import { SessionModule } from "./auth/session.module";
import { BadgeModule } from "./badge/badge.module";
import { BlockModule } from "./block/block.module";
import { ChatModule } from "./chat/chat.module";
import { Clock } from "./clock/clock";
import { DashboardModule } from "./dashboard/dashboard.module";
import { DatabaseModule } from "./database/database.module";
import { DeadlineModule } from "./deadline/deadline.module";
import { DealMailModule } from "./deal-mail/deal-mail.module";
import { FeeModule } from "./fee/fee.module";
import { HealthModule } from "./health/health.module";
import { JobModule } from "./job/job.module";
import { LegalModule } from "./legal/legal.module";
import { LicenseModule } from "./license/license.module";
import { LoggingModule } from "./logging/logging.module";
import { MediaModule } from "./media/media.module";
import { NotificationModule } from "./notification/notification.module";
import { PaymentModule } from "./payment/payment.module";
import { ProofModule } from "./proof/proof.module";
import { PushGateway } from "./push/push-gateway";
import { SocketPushGateway } from "./push/socket-push-gateway";
import { RateLimitModule } from "./rate-limit/rate-limit.module";
import { RealtimeModule } from "./realtime/realtime.module";
import { ReportModule } from "./report/report.module";
import { RequestModule } from "./request/request.module";
import { Settings } from "./settings/settings";
import { SettingsModule } from "./settings/settings.module";
import { SocketModule } from "./socket/socket.module";
import { SongModule } from "./song/song.module";
import { SongRemovalModule } from "./song-removal/song-removal.module";
import { StatementModule } from "./statement/statement.module";
import { UserModule } from "./user/user.module";

/** What an entry point hands in. Every module can inject these. */
export type AppDependencies = {
	settings: Settings;
	clock?: Clock;
	pushGateway?: Type<PushGateway>;
};

@Module({
	imports: [
		LoggingModule,
		DatabaseModule,
		JobModule,
		SessionModule,
		RateLimitModule,
		RealtimeModule,
		HealthModule,
		SettingsModule,
		LegalModule,
		AuthModule,
		UserModule,
		BlockModule,
		ReportModule,
		AccountDeletionModule,
		MediaModule,
		PaymentModule,
		LicenseModule,
		StatementModule,
		AdminModule,
		SongModule,
		SongRemovalModule,
		RequestModule,
		ProofModule,
		FeeModule,
		DashboardModule,
		ChatModule,
		NotificationModule,
		BadgeModule,
		SocketModule,
		DeadlineModule,
		DealMailModule,
	],
})
export class AppModule {}

export function configureAppModule({
	settings,
	clock = new Clock(),
	pushGateway = SocketPushGateway,
}: AppDependencies): DynamicModule {
	const providers = [
		{ provide: Settings, useValue: settings },
		{ provide: Clock, useValue: clock },
		{ provide: PushGateway, useClass: pushGateway },
	];
	return { module: AppModule, global: true, providers, exports: providers };
}
