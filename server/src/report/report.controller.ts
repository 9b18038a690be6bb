import { Body, Controller, Post } from "@nestjs/common";
import { type AuthenticatedUser, CurrentUser } from "../auth/auth.decorators";
import { RateLimit } from "../rate-limit/rate-limit.guard";
import { CreateReportDto } from "./models/create-report.dto";
import { ReportResponse } from "./models/report.response";
import { ReportService } from "./report.service";

@Controller("reports")
export class ReportController {
	constructor(private readonly reportService: ReportService) {}

	@RateLimit("report")
	@Post()
	createReport(
		@CurrentUser() user: AuthenticatedUser,
		@Body() dto: CreateReportDto,
	): Promise<ReportResponse> {
		return this.reportService.createReport(user.id, dto);
	}
}
