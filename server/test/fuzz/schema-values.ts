import fc from "fast-check";
import type { Schema } from "./openapi-document";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const SAMPLE_COUNT = 4;
const UUID = "0b0e7c1e-52f1-4a53-9c5d-7d1f3a6b8e20";

const VALID_STRINGS: Record<string, string> = {
	email: "fuzz@example.com",
	uri: "https://www.tiktok.com/@fuzz",
	uuid: UUID,
};

/** Values at the edge of each format, which a validator may accept or refuse. */
const EDGE_STRINGS: Record<string, string[]> = {
	email: ['"a b"@example.com', "İ@example.com", `${"é".repeat(32)}@é.com`],
	uri: ["https://[::1", "https://%", "https://a.com/%ff", "https://xn--/"],
	uuid: [UUID, UUID.toUpperCase(), "00000000-0000-0000-0000-000000000000"],
	"date-time": [
		"0000-01-01T00:00:00Z",
		"2027-02-31T25:00:00Z",
		"2027-W05-1",
		"2027-032",
		"9999-12-31T23:59:60-23:59",
	],
};
const EDGE_TEXTS = ["%_\\", "'\"; --", "\u0301", "\u200b", "\uffff", "😀"];

const VALUES_BY_TYPE: Record<string, unknown[]> = {
	string: ["text"],
	integer: [7],
	boolean: [true],
	array: [[[]], [null], [{}]],
	object: [{ $gt: "" }, { length: 1e9 }, { toString: 1, constructor: 1 }],
};

export function sampleValues<Value>(arbitrary: fc.Arbitrary<Value>): Value[] {
	return fc.sample(arbitrary, { seed: SEED, numRuns: SAMPLE_COUNT });
}

/** Holds every optional property too, so that each can be replaced. */
export function createValidValue(schema: Schema): unknown {
	switch (schema.type) {
		case "object":
			return Object.fromEntries(
				Object.entries(schema.properties ?? {}).map(([name, property]) => [
					name,
					createValidValue(property),
				]),
			);
		case "array":
			return [createValidValue(schema.items ?? {})];
		case "boolean":
			return true;
		case "integer":
			return schema.minimum ?? 0;
		default:
			return (
				schema.enum?.[0] ??
				VALID_STRINGS[schema.format ?? ""] ??
				"a1".padEnd(schema.minLength ?? 0, "a")
			);
	}
}

/** Copies of `valid` that each break one rule of `schema`. */
export function listInvalidValues(schema: Schema, valid: unknown): unknown[] {
	const wrongTypes = Object.entries(VALUES_BY_TYPE).flatMap(([type, values]) =>
		type === schema.type ? [] : values,
	);
	return [
		...wrongTypes,
		...(schema.nullable ? [] : [null]),
		...listRuleViolations(schema, valid),
		...replaceEachChild(schema, valid, listInvalidValues),
	];
}

/** The invalid values that have the schema's own type. */
export function listRuleViolations(schema: Schema, valid: unknown): unknown[] {
	switch (schema.type) {
		case "object":
			return (schema.required ?? []).map((name) => ({
				...Object(valid),
				[name]: undefined,
			}));
		case "array":
			return [
				...(schema.minItems ? [[]] : []),
				Array((schema.maxItems ?? 1000) + 1).fill(Object(valid)[0]),
			];
		case "integer":
			return [
				(schema.minimum ?? -1e20) - 1,
				(schema.maximum ?? 1e20) + 1,
				...[Number(valid) + 0.5, 2 ** 53, 2 ** 64, 1e308, -1e308],
			];
		case "string":
			return listInvalidStrings(schema, String(valid));
		default:
			return [];
	}
}

function listInvalidStrings(schema: Schema, valid: string): string[] {
	const { enum: choices, format, pattern, minLength, maxLength } = schema;
	const insertText = (text: string) => [
		valid.slice(0, 1) + text + valid.slice(1),
		valid.slice(0, -1) + text + valid.slice(-1),
	];
	return [
		...["\0", "\ud800", "\udfff"].flatMap(insertText),
		valid.padEnd((maxLength ?? 5000) + 1, "a"),
		...(minLength ? [valid.slice(0, minLength - 1)] : []),
		...(choices || format || pattern ? ["__proto__", "constructor"] : []),
	];
}

/** Copies of `valid` with one extreme or random value of the right type. */
export function listEdgeValues(schema: Schema, valid: unknown): unknown[] {
	if (schema.enum) {
		return schema.enum;
	}
	switch (schema.type) {
		case "boolean":
			return [true, false];
		case "integer": {
			const { minimum: min, maximum: max } = schema;
			return [min, max, ...sampleValues(fc.integer({ min, max }))];
		}
		case "string":
			return EDGE_STRINGS[schema.format ?? ""] ?? listEdgeTexts(schema);
		default:
			return [
				schema.type === "array" ? [] : { toString: 1, constructor: 1 },
				...replaceEachChild(schema, valid, listEdgeValues),
			];
	}
}

function listEdgeTexts({ minLength = 1, maxLength = 100 }: Schema): string[] {
	return [
		...EDGE_TEXTS.map((text) => text.repeat(minLength)),
		"😀".repeat(maxLength),
		...sampleValues(fc.string({ unit: "binary", minLength, maxLength })),
	];
}

function replaceEachChild(
	schema: Schema,
	valid: unknown,
	listValues: (schema: Schema, valid: unknown) => unknown[],
): unknown[] {
	const parent = Object(valid);
	if (schema.items) {
		return listValues(schema.items, parent[0]).map((item) => [item]);
	}
	return Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
		listValues(property, parent[name] ?? createValidValue(property)).map(
			(value) => ({ ...parent, [name]: value }),
		),
	);
}
