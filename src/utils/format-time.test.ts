import "~/i18n";
import { formatDuration, formatTimeAgo } from "./format-time";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-03-10T12:00") }));
afterEach(() => jest.useRealTimers());

it.each([
	["2027-03-10T12:02", "just now"],
	["2027-03-10T11:55", "5 min ago"],
	["2027-03-10T09:30", "2 h ago"],
	["2027-03-09T08:00", "yesterday"],
	["2027-01-06T08:00", "Jan 6"],
	["2026-12-24T08:00", "Dec 24, 2026"],
])("describes %s as %s", (timestamp, expected) => {
	expect(formatTimeAgo(timestamp)).toBe(expected);
});

it("pads the seconds of a duration", () => {
	expect(formatDuration(188.9)).toBe("3:08");
});
