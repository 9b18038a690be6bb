import { ArrayMaxSize, IsArray, IsUUID } from "class-validator";
import { IsOmittable } from "../../validation/validation.decorators";

export class ReadNotificationsDto {
	/** Leave it out to mark all as read. */
	@IsOmittable()
	@IsUUID(undefined, { each: true })
	@ArrayMaxSize(100)
	@IsArray()
	ids?: string[];
}
