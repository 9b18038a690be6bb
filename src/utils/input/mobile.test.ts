import { parseMobile } from "./mobile";

it.each([
	["+1 (415) 555-0123", "+14155550123"],
	["001 415 555 0123", "+14155550123"],
	["\u202d+1\u00a0(415)\u00a0555\u20110123\u202c", "+14155550123"],
	["tel:+1.415.555.0123", "+14155550123"],
	["+44 (0)7700 900123", "+447700900123"],
	["+44 07700 900123", "+447700900123"],
	["(+49) 151/23456789", "+4915123456789"],
	["+39 06 1234 5678", "+390612345678"],
	["+٩٧١ ٥٠ ١٢٣ ٤٥٦٧", "+971501234567"],
	["+12345678", "+12345678"],
	["+999123456789012", "+999123456789012"],
])("parses %j as %j", (text, value) => {
	expect(parseMobile(text)).toEqual({ value });
});

it.each([
	["", "required"],
	["07700 900123", "mobile_country_code_missing"],
	["(415) 555-0123", "mobile_country_code_missing"],
	["+1234567", "mobile_too_short"],
	["+4412345678901234", "mobile_too_long"],
	["+0 415 555 0123", "mobile_invalid"],
	["+1 415 555 0123 ext 4", "mobile_invalid"],
	["call me", "mobile_invalid"],
])("refuses %j as %s", (text, error) => {
	expect(parseMobile(text)).toEqual({ error });
});
