import { Controller, Get } from "@nestjs/common";
import {
	HealthCheck,
	HealthCheckService,
	HealthIndicatorService,
} from "@nestjs/terminus";
import { Pool } from "pg";
import { Public } from "../auth/auth.decorators";

@Controller("health")
export class HealthController {
	constructor(
		private readonly health: HealthCheckService,
		private readonly indicators: HealthIndicatorService,
		private readonly pool: Pool,
	) {}

	@Public()
	@Get()
	@HealthCheck({ swaggerDocumentation: false })
	checkHealth() {
		const database = this.indicators.check("database");
		const checkDatabase = () =>
			this.pool.query("select 1").then(
				() => database.up(),
				() => database.down(),
			);
		return this.health.check([checkDatabase]);
	}
}
