import { sql } from "drizzle-orm";
import {
	boolean,
	index,
	integer,
	pgEnum,
	pgTable,
	smallint,
	text,
	uniqueIndex,
	uuid,
} from "drizzle-orm/pg-core";
import { idColumn, timeColumn } from "../database/columns";
import { media } from "../media/media.table";

export const USER_ROLES = ["owner", "influencer", "admin"] as const;
export const USER_STATUSES = ["active", "suspended"] as const;
export const PAYMENT_STATUSES = [
	"none",
	"pending",
	"active",
	"restricted",
] as const;
export const PLATFORMS = [
	"tiktok",
	"instagram",
	"youtube",
	"facebook",
	"x",
	"other",
] as const;

export type UserRole = (typeof USER_ROLES)[number];
export type UserStatus = (typeof USER_STATUSES)[number];
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];
export type Platform = (typeof PLATFORMS)[number];

export const userRole = pgEnum("user_role", USER_ROLES);
export const userStatus = pgEnum("user_status", USER_STATUSES);
export const paymentAccountStatus = pgEnum(
	"payment_account_status",
	PAYMENT_STATUSES,
);
export const platform = pgEnum("platform", PLATFORMS);

export const USER_EMAIL_INDEX = "users_email_index";

/** A deleted user keeps a row without personal data, for others' history. */
export const users = pgTable(
	"users",
	{
		id: idColumn(),
		role: userRole().notNull(),
		fullName: text().notNull(),
		mobile: text().notNull(),
		email: text().notNull(),
		passwordHash: text().notNull(),
		termsAcceptedAt: timeColumn().notNull(),
		photoId: uuid().references(() => media.id),
		bio: text(),
		mailEnabled: boolean().notNull().default(true),
		paymentAccountId: text(),
		paymentStatus: paymentAccountStatus().notNull().default("none"),
		status: userStatus().notNull().default("active"),
		suspendedAt: timeColumn(),
		deletedAt: timeColumn(),
		createdAt: timeColumn().notNull(),
	},
	(table) => [
		uniqueIndex(USER_EMAIL_INDEX)
			.on(sql`lower(${table.email})`)
			.where(sql`${table.deletedAt} is null`),
		index("users_photo_index").on(table.photoId),
		index("users_name_search_index").using(
			"gin",
			sql`to_search_text(' ' || ${table.fullName}) gin_trgm_ops`,
			sql`to_search_symbols(to_search_text(' ' || ${table.fullName}))`,
		),
		index("users_suspended_index")
			.on(table.id)
			.where(sql`${table.status} = 'suspended'`),
	],
);

export const socialAccounts = pgTable(
	"social_accounts",
	{
		id: idColumn(),
		userId: uuid()
			.notNull()
			.references(() => users.id),
		position: smallint().notNull(),
		platform: platform().notNull(),
		handle: text().notNull(),
		followers: integer().notNull(),
		profileUrl: text().notNull(),
	},
	(table) => [
		uniqueIndex("social_accounts_user_index").on(table.userId, table.position),
		// Sorting offers by followers reads the largest count of each influencer.
		index("social_accounts_followers_index").on(table.userId, table.followers),
	],
);

export type User = typeof users.$inferSelect;
