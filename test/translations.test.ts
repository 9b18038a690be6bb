import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { enumValues } from "~/api/generated/limits";
import { english } from "../translations";

/** Joins the production source under `directory`. */
function readSource(directory: string): string {
	return readdirSync(directory, { recursive: true, encoding: "utf8" })
		.filter((name) => /(?<!\.test|\.spec)\.tsx?$/.test(name))
		.map((name) => readFileSync(path.join(directory, name), "utf8"))
		.join("\n");
}

const serverSource = readSource("server/src");
const appSource = readSource("src");

function findServerCodes(pattern: RegExp) {
	return Array.from(serverSource.matchAll(pattern), ([, code]) => code);
}

it("has a text for each code of a 409 response", () => {
	const codes = [
		...findServerCodes(/HttpStatus\.CONFLICT,\s+"(\w+)"/g),
		...enumValues.BlockReason,
		...enumValues.SendRefusal,
	];

	expect(codes).toContain("amount_changed");
	expect(Object.keys(english.errors)).toEqual(expect.arrayContaining(codes));
});

it("has a text for each field code that a service throws", () => {
	const codes = findServerCodes(/FieldErrorsException\(\{[^;]*?: "(\w+)"/g);

	expect(codes).toContain("email_taken");
	expect(Object.keys(english.fieldErrors)).toEqual(
		expect.arrayContaining(codes),
	);
});

it.each(["errors", "fieldErrors"] as const)(
	"has no unused text in %s",
	(area) => {
		const source = serverSource + appSource;

		const unusedCodes = Object.keys(english[area])
			.map((key) => key.replace(/_(one|other)$/, ""))
			.filter(
				(code) =>
					!source.includes(`"${code}"`) &&
					!source.includes(`"${area}.${code}"`),
			);

		expect(unusedCodes).toEqual([]);
	},
);
