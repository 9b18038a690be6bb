import { ApiProperty } from "@nestjs/swagger";
import { Transform } from "class-transformer";
import { IsBoolean, IsIn, IsUUID } from "class-validator";
import { PageQuery } from "../../pagination/models/page-query.dto";
import { IsOmittable, IsOneOf } from "../../validation/validation.decorators";
import { REQUEST_STATUSES, type RequestStatus } from "../request.constants";

const REQUEST_SORTS = [
	"recent",
	"deadline",
	"status",
	"amount",
	"followers",
] as const;
export type RequestSort = (typeof REQUEST_SORTS)[number];

const BOOLEANS = new Map([
	["true", true],
	["false", false],
]);

const ToBoolean = () => Transform(({ value }) => BOOLEANS.get(value) ?? value);

export class ListRequestsQuery extends PageQuery {
	@IsOmittable()
	@Transform(({ value }) => [value].flat())
	@IsIn(REQUEST_STATUSES, { each: true })
	@ApiProperty({
		enum: REQUEST_STATUSES,
		enumName: "RequestStatus",
		isArray: true,
	})
	status?: RequestStatus[];

	@IsOmittable()
	@IsUUID()
	songId?: string;

	/** Only requests that wait for the caller. */
	@IsOmittable()
	@ToBoolean()
	@IsBoolean()
	waiting?: boolean;

	/** Only open, or only closed, requests. A declined one can be either. */
	@IsOmittable()
	@ToBoolean()
	@IsBoolean()
	open?: boolean;

	/**
	 * Latest update (the default), nearest deadline, lowest amount or most
	 * followers first. `status` groups by status, then sorts by deadline.
	 */
	@IsOmittable()
	@IsOneOf(REQUEST_SORTS, "RequestSort")
	sort?: RequestSort;
}
