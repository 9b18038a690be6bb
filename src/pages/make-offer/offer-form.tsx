import { yupResolver } from "@hookform/resolvers/yup";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { commitRequestWrite } from "~/api/request";
import { createOffer } from "~/api/request-actions";
import type { Song } from "~/api/song";
import { currentUserQuery } from "~/api/user";
import { ContentRequirementsCard } from "~/components/content-requirements-card";
import { FormAmountField } from "~/components/form/form-amount-field";
import { FormScreen } from "~/components/form/form-screen";
import { FormTextField } from "~/components/form/form-text-field";
import { getParsedValue, parseTypedAmount } from "~/components/form/schemas";
import { useFormSubmission } from "~/components/form/use-form-submission";
import { Notice } from "~/components/notice";
import { PaymentSetupBanner } from "~/components/payment-setup-banner";
import { parseOfferAmount } from "~/components/request/offer-amount";
import { OverBudgetWarning } from "~/components/request/over-budget-warning";
import { SongSummary } from "~/components/request/song-summary";
import { useDeadlines } from "~/components/request/use-deadlines";
import { RequestsIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { showSuccessToast } from "~/primitives/toast";
import { getSongPalette } from "~/theme/palettes";
import { formatDayCount } from "~/utils/format-deadline";
import { formatMoney } from "~/utils/format-number";
import { cleanText } from "~/utils/input/text";
import { createOfferSchema, noteLimits } from "./schema";

export function OfferForm({ song }: { song: Song }) {
	const { t } = useTranslation();
	const queryClient = useQueryClient();
	const deadlines = useDeadlines();
	const { data: user } = useQuery(currentUserQuery);

	const form = useForm({
		resolver: yupResolver(createOfferSchema(song.currency)),
		defaultValues: { amount: "", note: "" },
	});
	const { control } = form;
	const amountCents = parseOfferAmount(useWatch({ control, name: "amount" }));

	const submission = useFormSubmission(form, {
		fieldNames: { amountCents: "amount" },
		save: ({ amount, note }) =>
			commitRequestWrite(
				queryClient,
				createOffer({
					songId: song.id,
					amountCents: getParsedValue(parseTypedAmount(amount)),
					note: cleanText(note) || undefined,
				}),
			),
		onSaved: (request) => {
			showSuccessToast(t("requests.offer.sent"));
			router.replace(`/requests/${request.id}`);
		},
	});

	const needsPayout = user !== undefined && user.paymentStatus !== "active";
	const openRequestId = submission.isSaved ? null : song.openRequestId;
	return (
		<FormScreen
			title={t("requests.offer.title")}
			palette={getSongPalette(song)}
			submission={submission}
			submitLabel={
				amountCents === undefined
					? t("requests.offer.submit")
					: t("requests.offer.submitAmount", {
							amount: formatMoney(amountCents, song.currency),
						})
			}
			isSubmitDisabled={
				needsPayout || openRequestId !== null || submission.isSaved
			}
			footerNote={needsPayout ? t("requests.offer.payoutNeeded") : undefined}
		>
			<SongSummary
				song={song}
				subtitle={t("requests.offer.budgetLeft", {
					artist: song.artist,
					amount: formatMoney(song.remainingCents, song.currency),
				})}
			/>
			<PaymentSetupBanner />
			{openRequestId && (
				<Notice
					tone="info"
					icon={RequestsIcon}
					title={t("requests.offer.alreadyOpen.title")}
					message={t("requests.offer.alreadyOpen.message")}
					onPress={() => router.push(`/requests/${openRequestId}`)}
				/>
			)}
			<FormAmountField
				control={control}
				name="amount"
				currency={song.currency}
				label={t("requests.offer.amount")}
				hint={t("requests.offer.amountHint")}
			/>
			<OverBudgetWarning
				amountCents={amountCents}
				remainingCents={song.remainingCents}
				currency={song.currency}
			/>
			<FormTextField
				multiline
				control={control}
				name="note"
				label={t("common.optional", { label: t("requests.offer.note") })}
				placeholder={t("requests.offer.notePlaceholder")}
				characterLimit={noteLimits.maxLength}
			/>
			<ContentRequirementsCard
				requirements={song.contentRequirements}
				ownerName={song.owner.fullName}
			/>
			{deadlines && (
				<Text variant="secondary" color="secondary">
					{t("requests.offer.expiry", {
						duration: formatDayCount(deadlines.offerExpiryDays),
					})}
				</Text>
			)}
		</FormScreen>
	);
}
