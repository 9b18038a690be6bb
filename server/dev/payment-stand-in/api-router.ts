import express, { Request, Router } from "express";
import { accountOperations } from "./account-operations";
import { intentOperations } from "./intent-operations";
import {
	FaultKind,
	Operation,
	OperationInput,
	Parameters,
	ProtocolError,
	Reply,
	validateParameters,
} from "./operation";
import { State } from "./state";

const SERVER_ERROR_REPLY = new ProtocolError(
	500,
	"api_error",
	"Injected",
	"api_error",
).toReply();

type ApiOptions = {
	state: State;
	secretKey: string;
	hostedHostname: string;
	takeFault: (route: string) => FaultKind | undefined;
	persistState: () => void;
};

function flattenJson(value: unknown, path: string[] = []): [string, string][] {
	if (typeof value !== "object" || value === null) {
		return [[path.join("."), String(value)]];
	}
	return Object.entries(value).flatMap(([key, child]) =>
		flattenJson(child, [...path, key]),
	);
}

function readParameters(request: Request): Parameters {
	const isJson = request.method === "POST" && request.path.startsWith("/v2/");
	const values = request.method === "GET" ? request.query : request.body;
	return isJson ? Object.fromEntries(flattenJson(values ?? {})) : { ...values };
}

function executeWithFault(operation: Operation, input: OperationInput): Reply {
	try {
		if (input.fault === "server_error") return SERVER_ERROR_REPLY;
		const reply = operation.execute(input);
		return input.fault === "late_server_error" ? SERVER_ERROR_REPLY : reply;
	} catch (error) {
		return toErrorReply(error);
	}
}

function toErrorReply(error: unknown): Reply {
	if (error instanceof ProtocolError) return error.toReply();
	throw error;
}

function executeOperation(
	{ state, hostedHostname }: ApiOptions,
	operation: Operation,
	request: Request,
	fault?: FaultKind,
): Reply {
	const parameters = readParameters(request);
	validateParameters(operation, parameters);

	const key = request.get("Idempotency-Key");
	const fingerprint = JSON.stringify([request.path, parameters]);
	const storedReply = key && state.idempotentReplies[key];
	if (storedReply && storedReply.fingerprint !== fingerprint) {
		throw new ProtocolError(
			400,
			"idempotency_key_reused",
			`Idempotency-Key=${key} was first used with other parameters`,
			"idempotency_error",
		);
	}
	if (storedReply) return storedReply;

	const reply = executeWithFault(operation, {
		state,
		id: String(request.params.id),
		parameters,
		fault,
		hostedUrl: `http://${hostedHostname}:${request.socket.localPort}`,
	});
	// /v1 replays failures too, whereas /v2 executes a failed call again.
	if (key && (reply.status === 200 || request.path.startsWith("/v1/"))) {
		const { status, body } = reply;
		state.idempotentReplies[key] = { fingerprint, status, body };
	}
	return reply;
}

function handleCall(
	options: ApiOptions,
	operation: Operation,
	request: Request,
	fault?: FaultKind,
): Reply {
	try {
		if (request.get("Authorization") !== `Bearer ${options.secretKey}`) {
			throw new ProtocolError(401, "api_key_invalid", "Invalid API key");
		}
		if (fault === "rate_limit") {
			throw new ProtocolError(429, "rate_limit", "Too many requests");
		}
		return executeOperation(options, operation, request, fault);
	} catch (error) {
		return toErrorReply(error);
	}
}

export function createApiRouter(options: ApiOptions): Router {
	const router = Router();
	router.use("/v1", express.urlencoded());
	router.use("/v2", express.json());
	for (const operation of [...accountOperations, ...intentOperations]) {
		router[operation.method](operation.path, (request, response) => {
			const fault = options.takeFault(`${request.method} ${request.path}`);
			if (fault === "timeout") return;
			const reply = handleCall(options, operation, request, fault);
			if (operation.method === "post") options.persistState();
			if (fault === "lost_response" || reply.isWithheld) return;
			response.status(reply.status).json(reply.body);
		});
	}
	return router;
}
