import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { TEST_ENVIRONMENT } from "../../test/test-environment";
import { loadSettings } from "./load-settings";

it("names every missing secret at once", () => {
	const environment = {
		...TEST_ENVIRONMENT,
		SIGNING_SECRET: "",
		PAYMENT_API_KEY: undefined,
	};

	expect(() => loadSettings(environment)).toThrow(
		/SIGNING_SECRET is not set\s+PAYMENT_API_KEY is not set/,
	);
});

it.each([
	["PORT", "http"],
	["SIGNING_SECRET", "short"],
	["PUBLIC_URL", "example.com"],
	["PAYOUT_COUNTRIES", "US,XX"],
	["CURRENCY", "JPY"],
	["CURRENCY", "dollar"],
	["FEE_PERCENT", "100"],
])("refuses %s=%s", (name, value) => {
	expect(() => loadSettings({ ...TEST_ENVIRONMENT, [name]: value })).toThrow(
		name,
	);
});

it("converts numbers, lists and base URLs", () => {
	const settings = loadSettings({
		...TEST_ENVIRONMENT,
		FEE_PERCENT: "7.5",
		PAYOUT_COUNTRIES: "us, gb",
		PUBLIC_URL: "https://api.example.com/",
	});

	expect(settings).toMatchObject({
		feePercent: 7.5,
		payoutCountries: ["US", "GB"],
		publicUrl: "https://api.example.com",
	});
});

it("finds every setting in .env.example", () => {
	const example = readFileSync(".env.example", "utf8").replace(
		/^# (?=\w+=)/gm,
		"",
	);
	const toKey = (name: string) => name.replaceAll("_", "").toLowerCase();

	const documented = Object.keys(parseEnv(example)).map(toKey);

	expect(documented.sort()).toEqual(
		Object.keys(loadSettings(TEST_ENVIRONMENT)).map(toKey).sort(),
	);
});
