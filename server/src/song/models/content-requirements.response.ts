import { ApiProperty } from "@nestjs/swagger";
import { PLATFORMS, type Platform } from "../../user/user.table";

export class ContentRequirementsResponse {
	/** What the owner asks for. */
	brief: string | null;

	/** Empty for any platform. */
	@ApiProperty({ enum: PLATFORMS, enumName: "Platform", isArray: true })
	platforms: Platform[];

	/** The days from acceptance to the delivery date. */
	deliveryDays: number;
	/** The link of the song's official sound. */
	soundUrl: string | null;
}
