import { Injectable } from "@nestjs/common";
import { Clock } from "../clock/clock";
import { Database, type Executor } from "../database/database";
import { CreateReportDto } from "./models/create-report.dto";
import { ReportResponse } from "./models/report.response";
import { issueReports } from "./report.table";

@Injectable()
export class ReportService {
	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
	) {}

	async createReport(
		userId: string,
		dto: CreateReportDto,
		executor: Executor = this.database,
	): Promise<ReportResponse> {
		const [report] = await executor
			.insert(issueReports)
			.values({ ...dto, userId, createdAt: this.clock.now() })
			.returning();
		return report;
	}
}
