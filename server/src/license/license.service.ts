import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Database } from "../database/database";
import { requests } from "../request/request.table";
import { type License, licenses } from "./license.table";

export type LicenseStatus = "provisional" | "final" | "void";
export type LicenseWithStatus = License & { status: LicenseStatus };

@Injectable()
export class LicenseService {
	constructor(private readonly database: Database) {}

	/** The status follows from the request, so the two cannot disagree. */
	async findLicense(id: string): Promise<LicenseWithStatus | null> {
		const [row] = await this.database
			.select({
				license: licenses,
				isOpen: requests.isOpen,
				requestStatus: requests.status,
			})
			.from(licenses)
			.innerJoin(requests, eq(requests.id, licenses.requestId))
			.where(eq(licenses.id, id));
		if (!row) {
			return null;
		}
		const unpaidStatus = row.isOpen ? "provisional" : "void";
		const status = row.requestStatus === "paid" ? "final" : unpaidStatus;
		return { ...row.license, status };
	}
}
