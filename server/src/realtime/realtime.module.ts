import { Global, Module } from "@nestjs/common";
import { ConnectionRegistry } from "./connection-registry";
import { EventBus } from "./event-bus";

@Global()
@Module({
	providers: [ConnectionRegistry, EventBus],
	exports: [ConnectionRegistry, EventBus],
})
export class RealtimeModule {}
