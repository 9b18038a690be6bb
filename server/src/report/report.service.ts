import { Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { conversationMembers } from "../chat/chat.table";
import { Clock } from "../clock/clock";
import { Database, type Executor } from "../database/database";
import { FieldErrorsException } from "../exceptions/api-exception";
import { requests } from "../request/request.table";
import { songs } from "../song/song.table";
import { users } from "../user/user.table";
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
		if (
			dto.relatedId &&
			!(await isReportable(executor, userId, dto.relatedId))
		) {
			throw new FieldErrorsException({ relatedId: "invalid" });
		}
		const [report] = await executor
			.insert(issueReports)
			.values({ ...dto, userId, createdAt: this.clock.now() })
			.returning();
		return report;
	}
}

/** A hidden or deleted song can be reported too, as can a blocked user. */
async function isReportable(executor: Executor, userId: string, id: string) {
	const { rows } = await executor.execute(sql`
		select from ${songs} where id = ${id}
		union all select from ${users} where id = ${id}
		union all select from ${requests} where id = ${id} and ${userId} in (owner_id, influencer_id)
		union all select from ${conversationMembers} where conversation_id = ${id} and user_id = ${userId}`);
	return rows.length > 0;
}
