import { ApiProperty } from "@nestjs/swagger";
import { ErrorResponse } from "../../exceptions/models/error.response";
import {
	REQUEST_STATUSES,
	type RequestStatus,
} from "../../request/request.constants";

export class OpenDealResponse {
	/** The request's ID. */
	id: string;

	@ApiProperty({ enum: REQUEST_STATUSES, enumName: "RequestStatus" })
	status: RequestStatus;

	songTitle: string;
	otherUserName: string;
}

export class OpenDealsErrorResponse extends ErrorResponse {
	openDeals: OpenDealResponse[];
}
