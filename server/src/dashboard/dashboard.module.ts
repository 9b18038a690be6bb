import { Module } from "@nestjs/common";
import { RequestModule } from "../request/request.module";
import { DashboardController } from "./dashboard.controller";
import { DashboardService } from "./dashboard.service";

@Module({
	imports: [RequestModule],
	controllers: [DashboardController],
	providers: [DashboardService],
})
export class DashboardModule {}
