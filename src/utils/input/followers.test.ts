import { parseFollowers } from "./followers";

it.each([
	["0", 0],
	["12500", 12500],
	["12,500", 12500],
	["12.500", 12500],
	["12\u00a0500", 12500],
	["12.5K", 12500],
	["12,5 k", 12500],
	["1.2M", 1200000],
	["1.250M", 1250000],
	["4.1m", 4100000],
	["1,200,000", 1200000],
	["10k+", 10000],
	["184K Followers", 184000],
	["\u200e١٢٥٠٠ ", 12500],
])("parses %j as %j", (text, value) => {
	expect(parseFollowers(text)).toEqual({ value });
});

it.each([
	[" ", "required"],
	["-5", "followers_invalid"],
	["12.5", "followers_invalid"],
	["1.2345K", "followers_invalid"],
	["1e3", "followers_invalid"],
	["K", "followers_invalid"],
	["many", "followers_invalid"],
	["99999999B", "too_large"],
])("refuses %j as %s", (text, error) => {
	expect(parseFollowers(text)).toEqual({ error });
});
