import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSongQuery } from "~/api/song";
import { RequestFormPlaceholder } from "~/components/request/request-form-placeholder";
import { OfferForm } from "./offer-form";

export function MakeOfferPage() {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams<{ id: string }>();
	const query = useSongQuery(id);
	if (!query.data) {
		return (
			<RequestFormPlaceholder title={t("requests.offer.title")} query={query} />
		);
	}
	return <OfferForm song={query.data} />;
}
