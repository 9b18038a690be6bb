import fc from "fast-check";
import { encodeCursor } from "../../src/pagination/cursor";
import type { Operation, Schema } from "./openapi-document";
import {
	createValidValue,
	listEdgeValues,
	listInvalidValues,
	listRuleViolations,
	sampleValues,
} from "./schema-values";

/** A call's inputs, or the ones that a mutation replaces. */
export type CallInput = {
	/** Path and query parameters. An array repeats a query parameter. */
	parameters?: Record<string, unknown>;
	json?: unknown;
	files?: Record<string, Buffer | string>;
	rawBody?: string;
	headers?: Record<string, string>;
};

const NESTING_DEPTH = 10_000;
const ID = "0b0e7c1e-52f1-4a53-9c5d-7d1f3a6b8e20";

const INVALID_CURSORS = [
	"%",
	...[
		["2027-13-45T99:99:99.999Z", ID],
		["2027-01-01T00:00:00.000Z", "\0"],
		["9".repeat(30), ID],
		["9".repeat(30)],
		["NaN", "NaN", "NaN"],
	].map(encodeCursor),
];

/** Every sequence of up to three parts: each list accepts some of them. */
const EDGE_CURSORS = [
	["1000-02-31T24:00:00.000Z"],
	["2147483647"],
	["-2147483647"],
	["2147483647", "2999-12-31T23:59:59.999Z"],
	["-1", "1000-01-01T00:00:00.000Z"],
].flatMap((parts) => [encodeCursor(parts), encodeCursor([...parts, ID])]);

const INVALID_PATH_PARAMETERS = ["\0", "\ud800", "../x", "x".repeat(5000), "1"];

/** Each makes a valid call invalid. */
export function listInvalidMutations(
	{ parameters, jsonSchema, formSchema }: Operation,
	validInput: CallInput,
): CallInput[] {
	return [
		...parameters.flatMap(({ name, in: location, required, schema }) => {
			const values =
				location === "path"
					? INVALID_PATH_PARAMETERS
					: listInvalidQueryValues(name, schema);
			const missing = required && location === "query" ? [[]] : [];
			return [...values, ...missing].map((value) => ({
				parameters: { [name]: value },
			}));
		}),
		...(jsonSchema ? listInvalidJsonBodies(jsonSchema, validInput.json) : []),
		...(formSchema ? listInvalidForms(formSchema) : []),
	];
}

/** Each may be accepted or refused. */
export function listEdgeMutations(
	{ parameters, jsonSchema }: Operation,
	validInput: CallInput,
): CallInput[] {
	const sorts = parameters.find(({ name }) => name === "sort")?.schema.enum;
	const parameterSets = parameters.flatMap(({ name, schema }): object[] =>
		name === "cursor"
			? EDGE_CURSORS.flatMap((cursor) =>
					(sorts ?? [[]]).map((sort) => ({ cursor, sort })),
				)
			: [...listEdgeValues(schema, createValidValue(schema)), "\ud800", ""].map(
					(value) => ({ [name]: value }),
				),
	);
	const bodies = jsonSchema ? listEdgeValues(jsonSchema, validInput.json) : [];
	return [
		...parameterSets.map((values) => ({ parameters: { ...values } })),
		...bodies.map((json) => ({ json })),
	];
}

function listInvalidQueryValues(name: string, schema: Schema): unknown[] {
	const itemSchema = schema.items ?? schema;
	const valid = createValidValue(itemSchema);
	// A URL cannot hold a lone surrogate: it arrives as U+FFFD, which is text.
	const violations = listRuleViolations(itemSchema, valid).filter(
		(value) => !/\p{Surrogate}/u.test(String(value)),
	);
	return [
		...violations,
		...(schema.items ? [] : [[valid, valid]]),
		...(schema.type === "string" ? [] : ["text", "NaN", "Infinity", "1e999"]),
		...(name === "cursor" ? INVALID_CURSORS : []),
	];
}

function listInvalidJsonBodies(schema: Schema, valid: unknown): CallInput[] {
	const text = JSON.stringify(valid);
	const nestedArray = "[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH);
	const nestedObject = `${'{"a":'.repeat(NESTING_DEPTH)}1${"}".repeat(NESTING_DEPTH)}`;
	// Of two properties with one name, the parser keeps the later.
	const appendProperty = (name: string, source: string) =>
		`${text.slice(0, -1)},"${name}":${source}}`;
	const rawBodies = [
		...Object.keys(schema.properties ?? {}).flatMap((name) =>
			[nestedArray, nestedObject, "1e999"].map((source) =>
				appendProperty(name, source),
			),
		),
		appendProperty("padding", `"${"a".repeat(1024 * 1024)}"`),
		...sampleValues(fc.integer({ min: 1, max: text.length - 1 })).map(
			(length) => text.slice(0, length),
		),
	];
	return [
		...listInvalidValues(schema, valid).map((json) => ({ json })),
		...rawBodies.map((rawBody) => ({ rawBody })),
		{ headers: { "Content-Encoding": "gzip" } },
		{ headers: { "Content-Type": "application/json; charset=unknown" } },
	];
}

function listInvalidForms(schema: Schema): CallInput[] {
	const randomFiles = sampleValues(fc.uint8Array({ minLength: 500 }));
	const fields = Object.entries(schema.properties ?? {});
	const partHeader = `--b\r\nContent-Disposition: form-data; name="${fields[0][0]}"; filename="a"\r\n`;
	const headers = { "Content-Type": "multipart/form-data; boundary=b" };
	return [
		...fields.flatMap(([name, { maxLength = 0 }]) =>
			[
				"text",
				Buffer.alloc(0),
				Buffer.alloc(maxLength + 1),
				...randomFiles.map((bytes) => Buffer.from(bytes)),
			].map((content) => ({ files: { [name]: content } })),
		),
		{ files: {} },
		{ files: { unknown: Buffer.from("content") } },
		{ files: { [`a${"[a]".repeat(1000)}`]: "text" } },
		{ rawBody: "{}" },
		{ rawBody: "", headers: { "Content-Type": "multipart/form-data" } },
		{ rawBody: "", headers: { "Content-Type": "multipart/mixed; boundary=b" } },
		{
			rawBody: "",
			headers: { "Content-Type": `${headers["Content-Type"]};;` },
		},
		{ rawBody: "", headers },
		{ rawBody: `${partHeader}\r\ntruncated`, headers },
		{ rawBody: `${partHeader}\0\r\n\r\n\r\n--b--`, headers },
	];
}
