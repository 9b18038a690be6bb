import { Module } from "@nestjs/common";
import { MediaModule } from "../media/media.module";
import { NotificationController } from "./notification.controller";
import { NotificationService } from "./notification.service";
import { NotificationDeliveryService } from "./notification-delivery.service";

@Module({
	imports: [MediaModule],
	controllers: [NotificationController],
	providers: [NotificationService, NotificationDeliveryService],
	exports: [NotificationService],
})
export class NotificationModule {}
