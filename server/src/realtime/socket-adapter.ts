import type { INestApplication } from "@nestjs/common";
import { WsAdapter } from "@nestjs/platform-ws";
import { MAXIMUM_BUFFERED_BYTES } from "./connection";

export function createSocketAdapter(app: INestApplication): WsAdapter {
	return new WsAdapter(app, {
		// One frame at a time per socket stores messages in the order sent, and
		// keeps one client from taking the whole database pool.
		maxConcurrentMessages: 1,
		maxSendBufferSize: MAXIMUM_BUFFERED_BYTES,
	});
}
