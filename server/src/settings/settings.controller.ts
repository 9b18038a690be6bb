import { Controller, Get } from "@nestjs/common";
import { Public } from "../auth/auth.decorators";
import { SettingsResponse } from "./models/settings.response";
import { Settings } from "./settings";

@Controller("settings")
export class SettingsController {
	constructor(private readonly settings: Settings) {}

	@Public()
	@Get()
	getSettings(): SettingsResponse {
		const { settings } = this;
		return {
			currency: settings.currency,
			payoutCountries: settings.payoutCountries,
			feePercent: settings.feePercent,
			minimumFeeCents: settings.minimumFeeCents,
			operator: { name: settings.operatorName, email: settings.operatorEmail },
			deadlines: {
				offerExpiryDays: settings.offerExpiryDays,
				proofReviewHours: settings.proofReviewHours,
				declineResponseDays: settings.declineResponseDays,
				paymentOverdueHours: settings.paymentOverdueHours,
			},
		};
	}
}
