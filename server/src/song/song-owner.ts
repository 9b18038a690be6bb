import { alias } from "drizzle-orm/pg-core";
import {
	type StatisticsTotals,
	selectStatisticsTotals,
} from "../statistics/user-statistics";
import { userTotals } from "../statistics/user-totals.table";
import { type User, users } from "../user/user.table";

export const owners = alias(users, "owners");
export const ownerTotals = alias(userTotals, "owner_totals");

/** Select fields, for a query that joins `owners` and `ownerTotals`. */
export const OWNER_FIELDS = {
	owner: {
		id: owners.id,
		fullName: owners.fullName,
		photoId: owners.photoId,
		paymentStatus: owners.paymentStatus,
	},
	ownerTotals: selectStatisticsTotals(ownerTotals),
};

export type OwnerFields = {
	owner: Pick<User, keyof typeof OWNER_FIELDS.owner>;
	ownerTotals: StatisticsTotals | null;
};
