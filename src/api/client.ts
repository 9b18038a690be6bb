import type { components } from "./generated/schema";
import { sendRequest } from "./transport";
import { createTypedClient } from "./typed-client";

export type Schemas = components["schemas"];

/**
 * Calls the server as the signed-in user, as in
 * `api.get("/songs/{id}", { path: { id }, signal })`. Rejects with `ApiError`.
 */
export const api = createTypedClient(sendRequest);
