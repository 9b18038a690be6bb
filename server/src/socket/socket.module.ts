import { Module } from "@nestjs/common";
import { SessionModule } from "../auth/session.module";
import { ChatModule } from "../chat/chat.module";
import { ShutdownModule } from "../shutdown/shutdown.module";
import { SocketGateway } from "./socket.gateway";

@Module({
	imports: [ShutdownModule, SessionModule, ChatModule],
	providers: [SocketGateway],
})
export class SocketModule {}
