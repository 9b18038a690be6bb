import { decodeCursor, encodeCursor } from "./cursor";

const ID = "0b9f6f0e-7a53-4d0c-9a55-0d6f3f1c2b7e";

it("decodes what it encoded", () => {
	const sortKey = [new Date("2027-01-02T03:04:05.678Z"), 12_500, ID];

	expect(decodeCursor(encodeCursor(sortKey), "time", "integer", "id")).toEqual(
		sortKey,
	);
});

it.each([
	[["2027-13-01T00:00:00.000Z", 1, ID]],
	[[new Date(), 2 ** 31, ID]],
	[[new Date(), 1, "' or 1=1"]],
	[[new Date(), 1]],
	[[new Date(), 1, ID, ID]],
])("refuses the forged sort key %#", (sortKey) => {
	expect(() =>
		decodeCursor(encodeCursor(sortKey), "time", "integer", "id"),
	).toThrow("Invalid fields: cursor");
});
