import { Controller, Get } from "@nestjs/common";
import { type AuthenticatedUser, CurrentUser } from "../auth/auth.decorators";
import { BadgeService } from "./badge.service";
import { BadgesResponse } from "./models/badges.response";

@Controller("badges")
export class BadgeController {
	constructor(private readonly badgeService: BadgeService) {}

	@Get()
	getBadges(@CurrentUser() user: AuthenticatedUser): Promise<BadgesResponse> {
		return this.badgeService.getBadges(user.id);
	}
}
