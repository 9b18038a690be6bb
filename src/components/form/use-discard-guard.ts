import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useConfirmation } from "~/components/sheet/use-confirmation";

/**
 * Asks before the screen closes while `hasUnsavedInput` is true. The returned
 * function lifts the guard at once, so that a save can navigate in the same tick.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const requestConfirmation = useConfirmation();
	const isLiftedRef = useRef(false);

	usePreventRemove(hasUnsavedInput, async ({ data }) => {
		const canClose =
			isLiftedRef.current ||
			(await requestConfirmation({
				title: t("common.discard.title"),
				message: t("common.discard.message"),
				confirmLabel: t("common.discard.confirm"),
				cancelLabel: t("common.discard.cancel"),
				isDestructive: true,
			}));
		if (canClose) navigation.dispatch(data.action);
	});

	return () => {
		isLiftedRef.current = true;
	};
}
