import { ApiProperty } from "@nestjs/swagger";
import { PageOf } from "../../pagination/page";
import {
	REQUEST_EVENT_TYPES,
	type RequestEventType,
} from "../../request/request.constants";
import { UserSummaryResponse } from "../../user/models/user.response";

export class NotificationSongResponse {
	id: string;
	title: string;
	coverUrl: string | null;
	coverBlurhash: string | null;
}

export class NotificationResponse {
	id: string;
	userId: string;

	@ApiProperty({ enum: REQUEST_EVENT_TYPES, enumName: "RequestEventType" })
	type: RequestEventType;

	/** The request's ID. */
	recordId: string;
	read: boolean;
	createdAt: Date;
	/** The amount at the time of the event. */
	amountCents: number;
	currency: string;
	/** The request's other party. */
	person: UserSummaryResponse;
	song: NotificationSongResponse;
}

export class NotificationPageResponse extends PageOf(NotificationResponse) {}
