import { UseFilters, UsePipes } from "@nestjs/common";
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
import { FieldValidationPipe } from "../validation/field-validation.pipe";
import { CloseCode } from "./close-code";
import type { Connection } from "./connection";
import { ConnectionRegistry } from "./connection-registry";
import { EventBus } from "./event-bus";
import { SocketAuthDto } from "./models/client-events.dto";
import type { ServerFrame } from "./models/server-events.response";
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
	) {}

	handleConnection(socket: WebSocket): void {
		this.registry.addSocket(socket);
		if (!this.eventBus.isListening) {
			socket.close(CloseCode.Resynchronize);
		}
	}

	@SubscribeMessage("auth")
	async authenticateSocket(
		@ConnectedSocket() socket: WebSocket,
		@MessageBody() { accessToken }: SocketAuthDto,
	): Promise<ServerFrame> {
		const connection = this.registry.getConnection(socket);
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
	}

	/** React Native hides the protocol's own pings from the app. */
	@SubscribeMessage("ping")
	answerPing(): ServerFrame {
		return { event: "pong", data: {} };
	}

	@SubscribeMessage("message.send")
	async sendMessage(
		@ConnectedSocket() socket: WebSocket,
		@MessageBody() dto: SendMessageDto,
	): Promise<ServerFrame> {
		const connection = this.registry.getConnection(socket);
		const { id } = await this.authenticateFrame(connection);
		const message = await this.messageService.sendMessage(
			id,
			dto,
			connection.id,
		);
		return { event: "message.ack", data: { clientId: dto.clientId, message } };
	}

	@SubscribeMessage("message.read")
	async markRead(
		@ConnectedSocket() socket: WebSocket,
		@MessageBody() dto: ReadReceiptDto,
	): Promise<void> {
		const connection = this.registry.getConnection(socket);
		const { id } = await this.authenticateFrame(connection);
		await this.receiptService.markRead(id, dto);
	}

	/** Checks the session on every frame, as the guard does on every call. */
	private authenticateFrame(connection: Connection) {
		// The adapter still hands over the frames that it queued before a close.
		const session = connection.isOpen ? connection.session : undefined;
		return this.sessionService.authenticate(session?.accessToken ?? "");
	}
}
