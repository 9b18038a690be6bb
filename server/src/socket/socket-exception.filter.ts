import {
	type ArgumentsHost,
	Catch,
	HttpStatus,
	type WsExceptionFilter,
} from "@nestjs/common";
import type { WebSocket } from "ws";
import {
	type ApiException,
	FieldErrorsException,
} from "../exceptions/api-exception";
import { toApiException } from "../exceptions/to-api-exception";
import { CloseCode } from "../realtime/close-code";
import { ConnectionRegistry } from "../realtime/connection-registry";

@Catch()
export class SocketExceptionFilter implements WsExceptionFilter {
	constructor(private readonly registry: ConnectionRegistry) {}

	catch(error: unknown, host: ArgumentsHost): void {
		const context = host.switchToWs();
		const connection = this.registry.getConnection(
			context.getClient<WebSocket>(),
		);
		const exception = toApiException(error);
		const closeCode = getCloseCode(exception, context.getPattern());
		const clientId = context.getData<{ clientId?: unknown } | null>()?.clientId;
		if (closeCode) {
			connection.close(closeCode);
		} else if (typeof clientId === "string") {
			const retryAfterSeconds =
				Number(exception.headers["Retry-After"]) || null;
			connection.send({
				event: "message.error",
				data: { clientId, code: getErrorCode(exception), retryAfterSeconds },
			});
		}
	}
}

function getCloseCode(exception: ApiException, event: string) {
	if (exception.code === "suspended") {
		return CloseCode.Suspended;
	}
	// Closing drops the later frames too, so that none is stored ahead of this one.
	if (exception.getStatus() >= HttpStatus.INTERNAL_SERVER_ERROR) {
		return CloseCode.InternalError;
	}
	if (exception.code === "unauthorized" || event === "auth") {
		return CloseCode.Unauthorized;
	}
	return undefined;
}

function getErrorCode(exception: ApiException): string {
	return exception instanceof FieldErrorsException
		? (exception.details.fieldErrors.text ?? "invalid")
		: exception.code;
}
