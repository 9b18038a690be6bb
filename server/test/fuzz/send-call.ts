import type { TestUser } from "../factories/user.factory";
import type { TestApp } from "../setup-app";
import type { CallInput } from "./mutations";
import type { Operation } from "./openapi-document";

/** Far above any answer's delay, so that only a call that hangs reaches it. */
const TIMEOUT_MS = 20_000;

export type Call = CallInput & { user: TestUser };

/** Writes a lone surrogate as the three bytes that are not valid UTF-8. */
function encodeParameter(value: unknown): string {
	return [...String(value)]
		.map((character) =>
			/\p{Surrogate}/u.test(character)
				? "%ED%A0%80"
				: encodeURIComponent(character),
		)
		.join("");
}

function buildPath(template: string, { parameters = {} }: CallInput): string {
	const path = template.replace(/{(\w+)}/g, (_match, name) =>
		encodeParameter(parameters[name]),
	);
	const query = Object.entries(parameters)
		.filter(([name]) => !template.includes(`{${name}}`))
		.flatMap(([name, values]) =>
			[values].flat().map((value) => `${name}=${encodeParameter(value)}`),
		);
	return `${path}?${query.join("&")}`;
}

function buildBody({ rawBody, files, json }: CallInput) {
	if (rawBody !== undefined || !files) {
		return rawBody ?? JSON.stringify(json);
	}
	const form = new FormData();
	for (const [name, content] of Object.entries(files)) {
		const isText = typeof content === "string";
		form.set(name, isText ? content : new Blob([new Uint8Array(content)]));
	}
	return form;
}

export async function sendCall(
	app: TestApp,
	operation: Pick<Operation, "method" | "path">,
	validCall: Call,
	mutation: CallInput = {},
) {
	const parameters = { ...validCall.parameters, ...mutation.parameters };
	const call = { ...validCall, ...mutation, parameters };
	const body = buildBody(call);
	const sendRequest = () =>
		fetch(app.url + buildPath(operation.path, call), {
			method: operation.method,
			body,
			headers: {
				Authorization: `Bearer ${app.getAccessToken(call.user)}`,
				...(typeof body === "string" && { "Content-Type": "application/json" }),
				...call.headers,
			},
			signal: AbortSignal.timeout(TIMEOUT_MS),
		});
	let response = await sendRequest();
	// RATE_LIMIT_MULTIPLIER does not raise the limit on password guesses.
	if (response.status === 429) {
		await app.query("delete from rate_limits");
		response = await sendRequest();
	}
	return {
		status: response.status,
		answer: (await response.text()).slice(0, 200),
		mutation: JSON.stringify(mutation, shortenValue),
	};
}

function shortenValue(_key: string, value: unknown): unknown {
	return typeof value === "string" || Array.isArray(value)
		? value.slice(0, 60)
		: value;
}
