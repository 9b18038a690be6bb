import { IsISO31661Alpha2, IsOptional } from "class-validator";

export class OnboardingDto {
	/** One of payoutCountries. Required on an influencer's first call only. */
	@IsOptional()
	@IsISO31661Alpha2()
	country?: string;
}
