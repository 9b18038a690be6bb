import { Global, Module, type OnApplicationShutdown } from "@nestjs/common";
import { Pool } from "pg";
import { Settings } from "../settings/settings";
import { createDatabase } from "./create-database";
import { Database } from "./database";
import { createPool } from "./pool";

@Global()
@Module({
	providers: [
		{
			provide: Pool,
			inject: [Settings],
			useFactory: (settings: Settings) =>
				createPool(settings.databaseUrl, settings.databasePoolSize),
		},
		{
			provide: Database,
			inject: [Pool],
			useFactory: createDatabase,
		},
	],
	exports: [Pool, Database],
})
export class DatabaseModule implements OnApplicationShutdown {
	constructor(private readonly pool: Pool) {}

	onApplicationShutdown(): Promise<void> {
		return this.pool.end();
	}
}
