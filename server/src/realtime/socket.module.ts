import { Module } from "@nestjs/common";
import { SessionModule } from "../auth/session.module";
import { ChatModule } from "../chat/chat.module";
import { ShutdownModule } from "../shutdown/shutdown.module";
import { SocketGateway } from "./socket.gateway";

/** Apart from RealtimeModule, which the features that it calls depend on. */
@Module({
	imports: [ShutdownModule, SessionModule, ChatModule],
	providers: [SocketGateway],
})
export class SocketModule {}
