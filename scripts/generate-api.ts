import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import openapiTS, { astToString, type OpenAPI3 } from "openapi-typescript";

type Schema = {
	[keyword: string]: unknown;
	properties?: Record<string, Schema>;
	items?: Schema;
	enum?: unknown[];
};

const DOCUMENT_PATH = path.join(__dirname, "../server/openapi.json");
const OUTPUT_DIRECTORY = path.join(__dirname, "../src/api/generated");
const HEADER =
	"// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n";
const LIMIT_KEYWORDS = [
	"minLength",
	"maxLength",
	"minimum",
	"maximum",
	"minItems",
	"maxItems",
	"pattern",
];

/** Returns undefined for an object with no defined value, so that JSON omits it. */
function createNonEmptyObject(entries: [string, unknown][]) {
	const definedEntries = entries.filter(([, value]) => value !== undefined);
	return definedEntries.length > 0
		? Object.fromEntries(definedEntries)
		: undefined;
}

function extractLimits(schema: Schema): object | undefined {
	if (schema.properties) {
		return extractLimitsByName(schema.properties);
	}
	return createNonEmptyObject([
		...LIMIT_KEYWORDS.map((keyword): [string, unknown] => [
			keyword,
			schema[keyword],
		]),
		["items", schema.items && extractLimits(schema.items)],
	]);
}

function extractLimitsByName(schemas: Record<string, Schema>) {
	return createNonEmptyObject(
		Object.entries(schemas).map(([name, schema]) => [
			name,
			extractLimits(schema),
		]),
	);
}

function extractEnumValues(schemas: Record<string, Schema>) {
	return createNonEmptyObject(
		Object.entries(schemas).map(([name, schema]) => [name, schema.enum]),
	);
}

function formatConstant(name: string, value: object = {}) {
	return `export const ${name} = ${JSON.stringify(value, null, "\t")} as const;\n`;
}

async function generateApi() {
	const document: OpenAPI3 & {
		components: { schemas: Record<string, Schema> };
	} = JSON.parse(await readFile(DOCUMENT_PATH, "utf8"));
	const { schemas } = document.components;
	const constants = [
		formatConstant("limits", extractLimitsByName(schemas)),
		formatConstant("enumValues", extractEnumValues(schemas)),
	];
	// A request field that has a default stays optional.
	const types = await openapiTS(document, { defaultNonNullable: false });

	await mkdir(OUTPUT_DIRECTORY, { recursive: true });
	await writeFile(
		path.join(OUTPUT_DIRECTORY, "schema.d.ts"),
		HEADER + astToString(types),
	);
	await writeFile(
		path.join(OUTPUT_DIRECTORY, "limits.ts"),
		HEADER + constants.join("\n"),
	);
}

generateApi();
