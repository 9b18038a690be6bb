import { Injectable } from "@nestjs/common";
import { and, asc, eq, gte, lt } from "drizzle-orm";
import { Clock } from "../clock/clock";
import { MINUTE_MS } from "../clock/durations";
import { Database } from "../database/database";
import { payments } from "../payment/payment.table";
import { REQUEST_PARTIES } from "../request/request.constants";
import { requests } from "../request/request.table";
import { Settings } from "../settings/settings";
import { createSignature, verifySignature } from "../signature/signature";
import { songs } from "../song/song.table";
import { type UserRole, users } from "../user/user.table";
import { formatStatement } from "./statement-csv";

const LINK_LIFETIME_MS = 5 * MINUTE_MS;

export type Statement = { fileName: string; csv: string };

@Injectable()
export class StatementService {
	constructor(
		private readonly database: Database,
		private readonly settings: Settings,
		private readonly clock: Clock,
	) {}

	createStatementUrl(user: { id: string; role: UserRole }, year: number) {
		const { publicUrl, signingSecret } = this.settings;
		const expiryTime = this.clock.now().getTime() + LINK_LIFETIME_MS;
		const claims = [user.id, user.role, year, expiryTime].join(".");
		const signature = createSignature(signingSecret, `statement:${claims}`);
		return `${publicUrl}/statements/download?token=${claims}.${signature}`;
	}

	/** Returns null when `token` is expired or is not one of ours. */
	async findStatement(token: string): Promise<Statement | null> {
		const separatorIndex = token.lastIndexOf(".");
		const claims = token.slice(0, separatorIndex);
		const [userId, role, year, expiryTime] = claims.split(".");
		const party = REQUEST_PARTIES.find((value) => value === role);
		const isSigned = verifySignature(
			this.settings.signingSecret,
			`statement:${claims}`,
			token.slice(separatorIndex + 1),
		);
		if (
			!isSigned ||
			!party ||
			Number(expiryTime) <= this.clock.now().getTime()
		) {
			return null;
		}
		const rows = await this.selectPayments(
			userId,
			party === "owner",
			Number(year),
		);
		return {
			fileName: `cuebird-statement-${year}.csv`,
			csv: formatStatement(party, rows),
		};
	}

	private selectPayments(userId: string, isOwner: boolean, year: number) {
		const [userColumn, otherPartyColumn] = isOwner
			? [requests.ownerId, requests.influencerId]
			: [requests.influencerId, requests.ownerId];
		return this.database
			.select({
				requestId: requests.id,
				paidAt: requests.paidAt,
				title: songs.title,
				artist: songs.artist,
				otherPartyName: users.fullName,
				amountCents: payments.amountCents,
				feeCents: payments.feeCents,
				currency: payments.currency,
			})
			.from(requests)
			.innerJoin(payments, eq(payments.requestId, requests.id))
			.innerJoin(songs, eq(songs.id, requests.songId))
			.innerJoin(users, eq(users.id, otherPartyColumn))
			.where(
				and(
					eq(userColumn, userId),
					eq(requests.status, "paid"),
					gte(requests.paidAt, new Date(Date.UTC(year, 0))),
					lt(requests.paidAt, new Date(Date.UTC(year + 1, 0))),
				),
			)
			.orderBy(asc(requests.paidAt), asc(requests.id));
	}
}
