import type { AxiosRequestConfig } from "axios";
import type { paths } from "./generated/schema";

type SendRequest = <Data>(config: AxiosRequestConfig) => Promise<Data>;

type Method = "get" | "post" | "put" | "patch" | "delete";

type RouteWith<M extends Method> = {
	[R in keyof paths]: paths[R] extends Record<M, object> ? R : never;
}[keyof paths];

type JsonContent<Body> = { content: { "application/json": Body } };

type ResponseData<Operation> = Operation extends {
	responses:
		| { 200: JsonContent<infer Data> }
		| { 201: JsonContent<infer Data> };
}
	? Data
	: undefined;

type BodyOption<Operation> = Operation extends {
	requestBody: JsonContent<infer Body>;
}
	? { body: Body }
	: { body?: never };

type ParameterOptions<Operation> = Operation extends {
	parameters: infer Groups;
}
	? Omit<Groups, "header" | "cookie">
	: never;

type Options<Operation> = ParameterOptions<Operation> &
	BodyOption<Operation> & { signal?: AbortSignal };

/** The options are optional when the route needs no path parameter, query or body. */
type OptionArguments<Operation> =
	Record<string, never> extends Options<Operation>
		? [options?: Options<Operation>]
		: [options: Options<Operation>];

type UntypedOptions = {
	path?: Record<string, string | number>;
	query?: object;
	body?: unknown;
	signal?: AbortSignal;
};

export type UploadOptions = {
	/** `fraction` runs from 0 to 1. */
	onProgress?: (fraction: number) => void;
	signal?: AbortSignal;
};

const UPLOAD_TIMEOUT_MS = 60_000;

function fillRoute(route: string, parameters: UntypedOptions["path"] = {}) {
	return route.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
		encodeURIComponent(String(parameters[name])),
	);
}

function createCaller<M extends Method>(sendRequest: SendRequest, method: M) {
	function callRoute<R extends RouteWith<M>>(
		route: R,
		...options: OptionArguments<paths[R][M]>
	): Promise<ResponseData<paths[R][M]>>;
	function callRoute(route: string, ...[options]: [UntypedOptions?]) {
		return sendRequest({
			method,
			url: fillRoute(route, options?.path),
			params: options?.query,
			data: options?.body,
			signal: options?.signal,
		});
	}
	return callRoute;
}

function createUploader(sendRequest: SendRequest) {
	return <R extends RouteWith<"post">>(
		route: R,
		form: FormData,
		{ onProgress, signal }: UploadOptions = {},
	) =>
		sendRequest<ResponseData<paths[R]["post"]>>({
			method: "post",
			url: route,
			data: form,
			// Android refuses a multipart body under axios's default content type.
			headers: { "Content-Type": "multipart/form-data" },
			timeout: UPLOAD_TIMEOUT_MS,
			onUploadProgress: (event) =>
				onProgress?.(Math.min(event.progress ?? 0, 1)),
			signal,
		});
}

/** Types each route's parameters, body and response from the OpenAPI file. */
export function createTypedClient(sendRequest: SendRequest) {
	return {
		get: createCaller(sendRequest, "get"),
		post: createCaller(sendRequest, "post"),
		put: createCaller(sendRequest, "put"),
		patch: createCaller(sendRequest, "patch"),
		delete: createCaller(sendRequest, "delete"),
		upload: createUploader(sendRequest),
	};
}

export type TypedClient = ReturnType<typeof createTypedClient>;
