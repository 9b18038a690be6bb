export class BadgesResponse {
	unreadMessageCount: number;
	unreadNotificationCount: number;
}
