import { router } from "expo-router";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Checkbox } from "~/primitives/checkbox";
import { ErrorText } from "~/primitives/error-text";
import { TextLink } from "~/primitives/text-link";
import type { SignUpValues } from "./schema";

export function TermsField({ control }: { control: Control<SignUpValues> }) {
	const { t } = useTranslation();
	const { field, fieldState } = useController({
		control,
		name: "termsAccepted",
	});
	return (
		<View>
			<Checkbox
				label={t("auth.signUp.acceptTerms")}
				isChecked={field.value}
				isInvalid={fieldState.invalid}
				onChange={field.onChange}
			/>
			<ErrorText message={fieldState.error?.message} />
			<View style={styles.links}>
				<TextLink
					label={t("auth.signUp.readTerms")}
					onPress={() => router.push("/legal/terms")}
				/>
				<TextLink
					label={t("auth.signUp.readPrivacy")}
					onPress={() => router.push("/legal/privacy")}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	links: {
		flexDirection: "row",
		flexWrap: "wrap",
		columnGap: theme.spacing.lg,
	},
}));
