import { formatUserStatistics } from "./user-statistics";

const NO_FIGURES = {
	isNew: false,
	paidDealCount: 0,
	onTimePercent: null,
	approvalPercent: null,
	typicalReviewSeconds: null,
};

it.each([
	[{ isNew: true }, "New on Cuebird"],
	[{ paidDealCount: 14, onTimePercent: 93 }, "14 paid deals · 93% on time"],
	[{ onTimePercent: 0 }, "0 paid deals · 0% on time"],
	[
		{ paidDealCount: 1, approvalPercent: 100, typicalReviewSeconds: 18_000 },
		"1 paid deal · 100% approved · reviews in 5 hours",
	],
	[{ typicalReviewSeconds: 0 }, "0 paid deals · reviews in under an hour"],
	[{ typicalReviewSeconds: 250_000 }, "0 paid deals · reviews in 3 days"],
])("formats %j as %s", (figures, expectedText) => {
	expect(formatUserStatistics({ ...NO_FIGURES, ...figures })).toBe(
		expectedText,
	);
});
