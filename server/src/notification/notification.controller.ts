import {
	Body,
	Controller,
	Get,
	HttpCode,
	HttpStatus,
	Post,
	Query,
} from "@nestjs/common";
import { type AuthenticatedUser, CurrentUser } from "../auth/auth.decorators";
import { PageQuery } from "../pagination/models/page-query.dto";
import { NotificationPageResponse } from "./models/notification.response";
import { ReadNotificationsDto } from "./models/read-notifications.dto";
import { NotificationService } from "./notification.service";

@Controller("notifications")
export class NotificationController {
	constructor(private readonly notificationService: NotificationService) {}

	@Get()
	listNotifications(
		@CurrentUser() user: AuthenticatedUser,
		@Query() query: PageQuery,
	): Promise<NotificationPageResponse> {
		return this.notificationService.listNotifications(user.id, query);
	}

	@Post("read")
	@HttpCode(HttpStatus.NO_CONTENT)
	markRead(
		@CurrentUser() user: AuthenticatedUser,
		@Body() { ids }: ReadNotificationsDto,
	): Promise<void> {
		return this.notificationService.markRead(user.id, ids);
	}
}
