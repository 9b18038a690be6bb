import { IsInteger } from "../../validation/validation.decorators";

export class StatementDto {
	/** A calendar year in UTC. */
	@IsInteger({ minimum: 2000, maximum: 2200 })
	year: number;
}
