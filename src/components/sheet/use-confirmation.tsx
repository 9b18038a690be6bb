import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { useOpenSheet } from "./sheet-host";

type Confirmation = {
	title: string;
	message: string;
	/** Shown between the message and the buttons, such as a breakdown of amounts. */
	details?: ReactNode;
	confirmLabel: string;
	cancelLabel?: string;
	isDestructive?: boolean;
};

/** Returns a function that asks a question in a sheet and resolves with the answer. */
export function useConfirmation() {
	const { t } = useTranslation();
	const openSheet = useOpenSheet();

	return async function requestConfirmation(confirmation: Confirmation) {
		const isConfirmed = await openSheet<boolean>({
			title: confirmation.title,
			renderContent: (close) => (
				<>
					<Text color="secondary">{confirmation.message}</Text>
					{confirmation.details}
					<View style={styles.buttons}>
						<Button
							variant={confirmation.isDestructive ? "destructive" : "filled"}
							label={confirmation.confirmLabel}
							onPress={() => close(true)}
						/>
						<Button
							variant="outlined"
							label={confirmation.cancelLabel ?? t("common.cancel")}
							onPress={() => close(false)}
						/>
					</View>
				</>
			),
		});
		return isConfirmed === true;
	};
}

const styles = StyleSheet.create((theme) => ({
	buttons: { gap: theme.spacing.sm, paddingTop: theme.spacing.sm },
}));
