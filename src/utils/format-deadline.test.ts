import { formatDeadline, formatHourCount } from "./format-deadline";

const NOW = new Date("2027-01-10T12:00:00Z");

it.each([
	["2027-01-17T11:59:58Z", /· 7 days left$/],
	["2027-01-13T06:00:00Z", /· 2 days left$/],
	["2027-01-11T18:00:00Z", /· 30 hours left$/],
	["2027-01-10T12:10:00Z", /· less than an hour left$/],
	["2027-01-10T12:00:00Z", /^Was due /],
])("formats the deadline %s", (deadlineAt, expectedPattern) => {
	expect(formatDeadline(deadlineAt, NOW)).toMatch(expectedPattern);
});

it.each([
	[24, "24 hours"],
	[60, "60 hours"],
	[72, "3 days"],
])("formats %i hours as %s", (hourCount, expectedText) => {
	expect(formatHourCount(hourCount)).toBe(expectedText);
});
