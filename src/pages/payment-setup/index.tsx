import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { paymentAccountQuery } from "~/api/payment-account";
import { settingsQuery } from "~/api/settings";
import { currentUserQuery } from "~/api/user";
import { FormIntroduction } from "~/components/form/form-introduction";
import { SelectField } from "~/components/form/select-field";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll-view";
import {
	getQueryFallback,
	RefreshErrorNotice,
} from "~/components/states/query-state";
import { WriteButton } from "~/components/write-button";
import { useRole } from "~/hooks/role";
import { RetryIcon } from "~/primitives/icons";
import { Skeleton, SkeletonGroup } from "~/primitives/skeleton";
import { brandPalette } from "~/theme/palettes";
import { AccountCard, CARD_HEIGHT } from "./account-card";
import { PaymentFacts } from "./payment-facts";
import { SetupActions } from "./setup-actions";
import { useCountryField } from "./use-country-field";
import { useOnboarding } from "./use-onboarding";

export function PaymentSetupPage() {
	const { t } = useTranslation();
	const role = useRole();
	const userQuery = useQuery(currentUserQuery);
	const marketplaceQuery = useQuery(settingsQuery);
	const accountQuery = useQuery(paymentAccountQuery);
	const onboarding = useOnboarding();
	const { countryField, validateCountry } = useCountryField();
	// The stored status stays on screen while the provider cannot be reached.
	const status = userQuery.data?.paymentStatus;
	const needsCountry = role === "influencer" && status === "none";
	const fallback =
		getQueryFallback(userQuery) ?? getQueryFallback(marketplaceQuery);
	const isReady = status !== undefined && marketplaceQuery.data !== undefined;

	function openHostedPage() {
		if (!needsCountry) onboarding.mutate(undefined);
		else if (validateCountry()) onboarding.mutate(countryField.value);
	}

	return (
		<Screen
			title={t(`paymentSetup.${role}.title`)}
			palette={brandPalette}
			footer={
				isReady && (
					<SetupActions
						label={t(`paymentSetup.${role}.${status}.action`)}
						isActive={status === "active"}
						isLoading={onboarding.isPending}
						error={onboarding.error}
						onStart={openHostedPage}
					/>
				)
			}
		>
			<ScreenScrollView onRefresh={accountQuery.refetch}>
				{!isReady &&
					(fallback ?? (
						<SkeletonGroup>
							<Skeleton style={styles.cardSkeleton} />
						</SkeletonGroup>
					))}
				{isReady && (
					<>
						<RefreshErrorNotice query={{ ...accountQuery, data: status }} />
						<AccountCard
							role={role}
							status={status}
							account={accountQuery.data}
						/>
						<FormIntroduction
							title={t(`paymentSetup.${role}.${status}.heading`)}
							message={t(`paymentSetup.${role}.${status}.message`)}
						/>
						{needsCountry && <SelectField {...countryField} />}
						<PaymentFacts role={role} />
						{(status === "pending" || status === "restricted") && (
							<WriteButton
								variant="plain"
								icon={RetryIcon}
								label={t("paymentSetup.checkStatus")}
								isLoading={accountQuery.isFetching}
								onPress={() => void accountQuery.refetch()}
							/>
						)}
					</>
				)}
			</ScreenScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({ cardSkeleton: { height: CARD_HEIGHT } });
