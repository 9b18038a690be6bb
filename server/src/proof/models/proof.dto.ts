import { ApiProperty } from "@nestjs/swagger";
import {
	ArrayMaxSize,
	ArrayMinSize,
	IsArray,
	IsOptional,
	IsString,
} from "class-validator";
import { MAXIMUM_URL_LENGTH } from "../../validation/https-url";
import { IsText } from "../../validation/validation.decorators";

const MAXIMUM_LINK_COUNT = 5;

export class SubmitProofDto {
	/** Links to distinct posts, each https. The error of one is on `urls.<index>`. */
	@IsString({ each: true })
	@ArrayMaxSize(MAXIMUM_LINK_COUNT)
	@ArrayMinSize(1)
	@IsArray()
	@ApiProperty({
		type: "array",
		items: { type: "string", maxLength: MAXIMUM_URL_LENGTH },
		minItems: 1,
		maxItems: MAXIMUM_LINK_COUNT,
	})
	urls: string[];

	@IsOptional()
	@IsText({ maxLength: 500 })
	note?: string | null;
}
