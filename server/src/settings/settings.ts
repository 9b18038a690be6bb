import { Transform } from "class-transformer";
import {
	IsEmail,
	IsIn,
	IsInt,
	IsISO31661Alpha2,
	IsNotEmpty,
	IsNumber,
	IsPositive,
	IsUrl,
	Matches,
	Max,
	Min,
	MinLength,
} from "class-validator";

const HTTP_URL = {
	protocols: ["http", "https"],
	require_protocol: true,
	require_tld: false,
};
const TRANSFER_COUNTRIES =
	"US CA GB CH AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK";

function hasTwoDecimals(currency: string): boolean {
	const format = new Intl.NumberFormat("en", { style: "currency", currency });
	return format.resolvedOptions().maximumFractionDigits === 2;
}

const ToList = () =>
	Transform(({ value }) => String(value).toUpperCase().match(/\w+/g) ?? []);
const ToBaseUrl = () =>
	Transform(({ value }) => String(value).replace(/\/+$/, ""));

/**
 * The validated environment. `databaseUrl` is read from DATABASE_URL, and so
 * on. A property without a default is required. `.env.example` describes each.
 */
export class Settings {
	@Matches(/^postgres(ql)?:\/\//, { message: "must be a postgres:// URL" })
	readonly databaseUrl: string;

	@IsInt()
	@Min(2)
	readonly databasePoolSize: number = 10;

	@IsNotEmpty()
	readonly listenAddress: string = "0.0.0.0";

	@IsInt()
	@Min(0)
	@Max(65_535)
	readonly port: number = 4000;

	@ToBaseUrl()
	@IsUrl(HTTP_URL)
	readonly publicUrl: string;

	@IsInt()
	@Min(0)
	readonly trustedProxyCount: number = 0;

	@MinLength(32)
	readonly signingSecret: string;

	@IsNotEmpty()
	readonly mediaDirectory: string;

	@IsIn(["debug", "info", "warn", "error", "silent"])
	readonly logLevel: string = "info";

	@IsInt()
	@Min(0)
	readonly jobConcurrency: number = 5;

	@IsPositive()
	readonly rateLimitMultiplier: number = 1;

	@ToBaseUrl()
	@IsUrl(HTTP_URL)
	readonly paymentApiUrl: string;

	@IsNotEmpty()
	readonly paymentApiKey: string;

	@IsInt()
	@Min(1)
	readonly paymentTimeoutMs: number = 10_000;

	@IsIn(Intl.supportedValuesOf("currency").filter(hasTwoDecimals), {
		message: "must be the ISO 4217 code of a currency with two decimals",
	})
	readonly currency: string = "USD";

	@ToList()
	@IsISO31661Alpha2({ each: true })
	readonly payoutCountries: string[] = TRANSFER_COUNTRIES.split(" ");

	/** Below 100, so that the largest offer with its fee fits the provider's maximum charge. */
	@IsNumber({ maxDecimalPlaces: 2 })
	@Min(0)
	@Max(99)
	readonly feePercent: number = 10;

	@IsInt()
	@Min(0)
	readonly minimumFeeCents: number = 50;

	@Matches(/^smtps?:\/\//, { message: "must be an smtp:// or smtps:// URL" })
	readonly smtpUrl: string;

	@IsEmail({ allow_display_name: true })
	readonly mailFrom: string;

	@IsNotEmpty()
	readonly operatorName: string;

	@IsEmail()
	readonly operatorEmail: string;

	@IsInt()
	@Min(1)
	readonly offerExpiryDays: number = 14;

	@IsInt()
	@Min(1)
	readonly proofReviewHours: number = 72;

	@IsInt()
	@Min(1)
	readonly declineResponseDays: number = 7;

	@IsInt()
	@Min(1)
	readonly paymentOverdueHours: number = 72;

	@IsInt()
	@Min(1)
	readonly reminderLeadHours: number = 24;

	@IsInt()
	@Min(1)
	readonly unreadMailDelayMinutes: number = 15;
}
