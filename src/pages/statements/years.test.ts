import { getStatementYears } from "./years";

it("lists every year since sign-up, newest first", () => {
	const now = new Date("2027-01-11T00:00:00Z");

	expect(getStatementYears("2025-12-31T23:59:00Z", now)).toEqual([
		2027, 2026, 2025,
	]);
});

it("lists the sign-up year when the device's clock is behind it", () => {
	const now = new Date("2026-12-31T23:59:00Z");

	expect(getStatementYears("2027-01-01T00:01:00Z", now)).toEqual([2027]);
});
