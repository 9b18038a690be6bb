import { Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { conversationMembers } from "../chat/chat.table";
import { Clock } from "../clock/clock";
import { Database, type Transaction } from "../database/database";
import { FieldErrorsException } from "../exceptions/api-exception";
import { requests } from "../request/request.table";
import { songs } from "../song/song.table";
import { users } from "../user/user.table";
import { lockUsers } from "../user-lock/lock-users";
import { CreateReportDto } from "./models/create-report.dto";
import { ReportResponse } from "./models/report.response";
import { issueReports } from "./report.table";

@Injectable()
export class ReportService {
	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
	) {}

	createReport(userId: string, dto: CreateReportDto): Promise<ReportResponse> {
		return this.database.transaction(async (transaction) => {
			await lockUsers(transaction, [userId]);
			if (
				dto.relatedId &&
				!(await isReportable(transaction, userId, dto.relatedId))
			) {
				throw new FieldErrorsException({ relatedId: "invalid" });
			}
			return this.insertReport(transaction, userId, dto);
		});
	}

	async insertReport(
		transaction: Transaction,
		userId: string,
		dto: CreateReportDto,
	): Promise<ReportResponse> {
		const [report] = await transaction
			.insert(issueReports)
			.values({ ...dto, userId, createdAt: this.clock.now() })
			.returning();
		return report;
	}
}

/** A hidden or deleted song can be reported too, as can a blocked user. */
async function isReportable(
	transaction: Transaction,
	userId: string,
	id: string,
) {
	const { rows } = await transaction.execute(sql`
		select from ${songs} where id = ${id}
		union all select from ${users} where id = ${id}
		union all select from ${requests} where id = ${id} and ${userId} in (owner_id, influencer_id)
		union all select from ${conversationMembers} where conversation_id = ${id} and user_id = ${userId}`);
	return rows.length > 0;
}
