import { State } from "./state";

/** Flat parameters, keyed as on the wire: `a[b]` for /v1 and `a.b` for /v2 bodies. */
export type Parameters = Record<string, string>;

/**
 * `timeout` drops a call, and `lost_response` executes it without answering.
 * `server_error` answers 500 in place of a call, and `late_server_error` after it.
 * `missing_transfer` makes a confirmation charge the card and transfer nothing.
 */
export type FaultKind =
	| "timeout"
	| "lost_response"
	| "rate_limit"
	| "server_error"
	| "late_server_error"
	| "missing_transfer";

export type OperationInput = {
	fault?: FaultKind;
	state: State;
	/** The `:id` path segment. */
	id: string;
	parameters: Parameters;
	/** The origin of the hosted pages. */
	hostedUrl: string;
};

export type Reply = { status: number; body: object; isWithheld?: boolean };

export type Operation = {
	method: "get" | "post";
	path: string;
	required?: string[];
	optional?: string[];
	execute: (input: OperationInput) => Reply;
};

export class ProtocolError extends Error {
	constructor(
		readonly status: number,
		readonly code: string,
		message: string,
		readonly type = "invalid_request_error",
	) {
		super(message);
	}

	toReply(): Reply {
		const { status, type, code, message } = this;
		return { status, body: { error: { type, code, message } } };
	}
}

export function createReply(body: object): Reply {
	return { status: 200, body };
}

export function getResource<Resource>(
	resources: Record<string, Resource>,
	id: string,
): Resource {
	if (!Object.hasOwn(resources, id)) {
		throw new ProtocolError(404, "resource_missing", `No such resource: ${id}`);
	}
	return resources[id];
}

export function validateParameters(
	{ required = [], optional = [] }: Operation,
	parameters: Parameters,
): void {
	const unknownName = Object.keys(parameters).find(
		(name) => !required.includes(name) && !optional.includes(name),
	);
	if (unknownName) {
		throw new ProtocolError(
			400,
			"parameter_unknown",
			`Received unknown parameter: ${unknownName}`,
		);
	}
	const missingName = required.find((name) => !parameters[name]);
	if (missingName) {
		throw new ProtocolError(
			400,
			"parameter_missing",
			`Missing required parameter: ${missingName}`,
		);
	}
}
