import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import type { PromotionRequest } from "~/api/request";
import { WriteButton } from "~/components/write-button";

/** Renders nothing unless `request` is accepted. A declined one is read first, on its own screen. */
export function SubmitProofButton({ request }: { request: PromotionRequest }) {
	const { t } = useTranslation();
	const { id, status, song, allowedActions } = request;
	if (status !== "accepted") return null;
	return (
		<WriteButton
			variant="outlined"
			size="small"
			label={t("requests.actions.submit_proof")}
			aria-label={t("requests.list.submitProof", { title: song.title })}
			isDisabled={!allowedActions.includes("submit_proof")}
			onPress={() => router.push(`/requests/${id}/proof`)}
			style={styles.button}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	button: { marginBottom: theme.spacing.md },
}));
