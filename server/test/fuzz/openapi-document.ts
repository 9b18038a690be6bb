import { readFileSync } from "node:fs";

/** The keywords of openapi.json that describe inputs. */
export type Schema = {
	$ref?: string;
	allOf?: Schema[];
	type?: "string" | "integer" | "number" | "boolean" | "array" | "object";
	format?: string;
	pattern?: string;
	enum?: string[];
	nullable?: boolean;
	minLength?: number;
	maxLength?: number;
	minimum?: number;
	maximum?: number;
	minItems?: number;
	maxItems?: number;
	items?: Schema;
	properties?: Record<string, Schema>;
	required?: string[];
};

type Parameter = {
	name: string;
	in: "path" | "query";
	required: boolean;
	schema: Schema;
};

type OperationObject = {
	parameters?: Parameter[];
	requestBody?: { content: Record<string, { schema: Schema }> };
};

const document: {
	paths: Record<string, Record<string, OperationObject>>;
	components: { schemas: Record<string, Schema> };
} = JSON.parse(readFileSync("openapi.json", "utf8"));

/** Replaces every reference in `schema` by its target. */
export function resolveSchema({ $ref, allOf, ...schema }: Schema): Schema {
	const target = $ref
		? document.components.schemas[$ref.replace("#/components/schemas/", "")]
		: allOf?.[0];
	const properties = Object.entries(schema.properties ?? {}).map(
		([name, property]) => [name, resolveSchema(property)],
	);
	return {
		...(target && resolveSchema(target)),
		...schema,
		...(schema.items && { items: resolveSchema(schema.items) }),
		...(schema.properties && { properties: Object.fromEntries(properties) }),
	};
}

function toOperation(method: string, path: string, source: OperationObject) {
	const parameters = (source.parameters ?? []).map((parameter) => ({
		...parameter,
		schema: resolveSchema(parameter.schema),
	}));
	const getBodySchema = (contentType: string) => {
		const content = source.requestBody?.content[contentType];
		return content && resolveSchema(content.schema);
	};
	return {
		name: `${method} ${path}`,
		method,
		path,
		parameters,
		jsonSchema: getBodySchema("application/json"),
		formSchema: getBodySchema("multipart/form-data"),
	};
}

export type Operation = ReturnType<typeof toOperation>;

export const OPERATIONS = Object.entries(document.paths).flatMap(
	([path, methods]) =>
		Object.entries(methods).map(([method, source]) =>
			toOperation(method.toUpperCase(), path, source),
		),
);
