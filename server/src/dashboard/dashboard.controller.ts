import { Controller, Get } from "@nestjs/common";
import {
	type AuthenticatedUser,
	CurrentUser,
	Roles,
} from "../auth/auth.decorators";
import { DashboardService } from "./dashboard.service";
import {
	DashboardResponse,
	OwnerQueueResponse,
} from "./models/dashboard.response";

@Controller("dashboard")
export class DashboardController {
	constructor(private readonly dashboardService: DashboardService) {}

	@Get()
	@Roles("influencer")
	getDashboard(
		@CurrentUser() user: AuthenticatedUser,
	): Promise<DashboardResponse> {
		return this.dashboardService.getDashboard(user.id);
	}

	/** How many requests wait for the owner, across songs. */
	@Get("queue")
	@Roles("owner")
	getOwnerQueue(
		@CurrentUser() user: AuthenticatedUser,
	): Promise<OwnerQueueResponse> {
		return this.dashboardService.getOwnerQueue(user.id);
	}
}
