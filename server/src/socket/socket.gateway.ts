import { UnauthorizedException, UseFilters, UsePipes } from "@nestjs/common";
import {
	ConnectedSocket,
	MessageBody,
	type OnGatewayConnection,
	SubscribeMessage,
	WebSocketGateway,
} from "@nestjs/websockets";
import type { WebSocket } from "ws";
import { SessionService } from "../auth/session.service";
import { MessageService } from "../chat/message.service";
import { ReadReceiptDto } from "../chat/models/read-receipt.dto";
import { SendMessageDto } from "../chat/models/send-message.dto";
import { ReceiptService } from "../chat/receipt.service";
import { PushGateway } from "../push/push-gateway";
import { CloseCode } from "../realtime/close-code";
import type { Connection } from "../realtime/connection";
import { ConnectionRegistry } from "../realtime/connection-registry";
import { EventBus } from "../realtime/event-bus";
import type { ServerFrame } from "../realtime/models/server-events.response";
import { DrainService } from "../shutdown/drain.service";
import { FieldValidationPipe } from "../validation/field-validation.pipe";
import { SocketAuthDto } from "./models/client-events.dto";
import { SocketExceptionFilter } from "./socket-exception.filter";

// Fits the longest message with every character written as a JSON escape.
export const MAXIMUM_FRAME_BYTES = 32 * 1024;

@WebSocketGateway({ path: "/ws", maxPayload: MAXIMUM_FRAME_BYTES })
@UseFilters(SocketExceptionFilter)
@UsePipes(FieldValidationPipe)
export class SocketGateway implements OnGatewayConnection<WebSocket> {
	constructor(
		private readonly registry: ConnectionRegistry,
		private readonly eventBus: EventBus,
		private readonly sessionService: SessionService,
		private readonly messageService: MessageService,
		private readonly receiptService: ReceiptService,
		private readonly pushGateway: PushGateway,
		private readonly drainService: DrainService,
	) {}

	handleConnection(socket: WebSocket): void {
		this.registry.addSocket(socket);
		if (!this.eventBus.isListening) {
			socket.close(CloseCode.Resynchronize);
		}
	}

	@SubscribeMessage("auth")
	authenticateSocket(
		@ConnectedSocket() socket: WebSocket,
		@MessageBody() { accessToken }: SocketAuthDto,
	): Promise<ServerFrame> {
		return this.handleFrame(socket, async (connection) => {
			const {
				id: userId,
				sessionId,
				expiresAt,
			} = await this.sessionService.authenticate(accessToken);
			const session = { userId, sessionId, accessToken, expiresAt };
			this.registry.attachSession(connection, session);
			// A revocation just before attachSession() found no connection to close.
			await this.authenticateFrame(connection);
			await this.pushGateway.register(connection.id);
			return { event: "auth.ok", data: {} };
		});
	}

	/** React Native hides the protocol's own pings from the app. */
	@SubscribeMessage("ping")
	answerPing(): ServerFrame {
		return { event: "pong", data: {} };
	}

	@SubscribeMessage("message.send")
	sendMessage(
		@ConnectedSocket() socket: WebSocket,
		@MessageBody() dto: SendMessageDto,
	): Promise<ServerFrame> {
		return this.handleFrame(socket, async (connection) => {
			const { id } = await this.authenticateFrame(connection);
			const message = await this.messageService.sendMessage(
				id,
				dto,
				connection.id,
			);
			return {
				event: "message.ack",
				data: { clientId: dto.clientId, message },
			};
		});
	}

	@SubscribeMessage("message.read")
	markRead(
		@ConnectedSocket() socket: WebSocket,
		@MessageBody() dto: ReadReceiptDto,
	): Promise<void> {
		return this.handleFrame(socket, async (connection) => {
			const { id } = await this.authenticateFrame(connection);
			await this.receiptService.markRead(id, dto);
		});
	}

	/** A shutdown closes the socket at once, and then waits for `handler`. */
	private handleFrame<Reply>(
		socket: WebSocket,
		handler: (connection: Connection) => Promise<Reply>,
	): Promise<Reply> {
		const connection = this.registry.getConnection(socket);
		// The adapter still hands over the frames that it queued before a close.
		if (!connection.isOpen) {
			throw new UnauthorizedException();
		}
		return this.drainService.trackWork(handler(connection));
	}

	/** Checks the session on every frame, as the guard does on every call. */
	private authenticateFrame(connection: Connection) {
		return this.sessionService.authenticate(
			connection.session?.accessToken ?? "",
		);
	}
}
