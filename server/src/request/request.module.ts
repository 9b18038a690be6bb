import { Module } from "@nestjs/common";
import { MediaModule } from "../media/media.module";
import { NotificationModule } from "../notification/notification.module";
import { ReportModule } from "../report/report.module";
import { RequestController } from "./request.controller";
import { RequestService } from "./request.service";
import { RequestActionController } from "./request-action.controller";
import { RequestQueryService } from "./request-query.service";
import { RequestTransitionService } from "./transition/request-transition.service";

@Module({
	imports: [MediaModule, NotificationModule, ReportModule],
	controllers: [RequestController, RequestActionController],
	providers: [RequestService, RequestQueryService, RequestTransitionService],
	exports: [RequestService, RequestQueryService, RequestTransitionService],
})
export class RequestModule {}
