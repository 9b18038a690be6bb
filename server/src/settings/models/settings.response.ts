export class OperatorResponse {
	name: string;
	email: string;
}

export class DeadlinesResponse {
	offerExpiryDays: number;
	proofReviewHours: number;
	declineResponseDays: number;
	paymentOverdueHours: number;
}

export class SettingsResponse {
	/** ISO 4217 code of the marketplace's one currency. */
	currency: string;
	/** ISO 3166-1 alpha-2 codes. */
	payoutCountries: string[];
	feePercent: number;
	minimumFeeCents: number;
	operator: OperatorResponse;
	deadlines: DeadlinesResponse;
}
