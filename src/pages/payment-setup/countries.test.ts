import { getCountryName, getCountryOptions } from "./countries";

it("sorts countries by name, not by code", () => {
	const options = getCountryOptions(["CH", "DE", "GB", "AT"], null);

	expect(options.map(({ label }) => label)).toEqual([
		"Austria",
		"Germany",
		"Switzerland",
		"United Kingdom",
	]);
});

it("lists the device's region first", () => {
	const options = getCountryOptions(["AT", "US", "CA"], "US");

	expect(options.map(({ value }) => value)).toEqual(["US", "AT", "CA"]);
});

it("shows the code of a country that has no name", () => {
	expect(getCountryName("ZZ")).toBe("ZZ");
});
