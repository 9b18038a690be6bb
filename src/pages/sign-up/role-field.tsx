import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { enumValues } from "~/api/generated/limits";
import { ErrorText } from "~/primitives/error-text";
import { Icon } from "~/primitives/icon";
import { InfluencerIcon, SongsIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import type { SignUpValues } from "./schema";

const roleIcons = { owner: SongsIcon, influencer: InfluencerIcon };

export function RoleField({ control }: { control: Control<SignUpValues> }) {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ control, name: "role" });
	return (
		<View style={styles.field}>
			<View
				role="radiogroup"
				aria-label={t("auth.signUp.role")}
				style={styles.options}
			>
				{enumValues.SignUpRole.map((role) => (
					<RoleOption
						key={role}
						accountRole={role}
						isSelected={field.value === role}
						onPress={() => field.onChange(role)}
					/>
				))}
			</View>
			<ErrorText message={fieldState.error?.message} />
		</View>
	);
}

type RoleOptionProps = {
	accountRole: SignUpValues["role"];
	isSelected: boolean;
	onPress: () => void;
};

function RoleOption({ accountRole, isSelected, onPress }: RoleOptionProps) {
	const { t } = useTranslation();
	styles.useVariants({ isSelected });
	return (
		<Pressable
			role="radio"
			aria-checked={isSelected}
			onPress={onPress}
			style={styles.option}
		>
			<View style={styles.title}>
				<Icon source={roleIcons[accountRole]} size={20} isFilled={isSelected} />
				<Text variant="label">{t(`profile.roles.${accountRole}`)}</Text>
			</View>
			<Text variant="secondary" color="secondary">
				{t(`auth.signUp.roleDescriptions.${accountRole}`)}
			</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	field: { gap: 6 },
	options: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
	option: {
		flexGrow: 1,
		minWidth: "45%",
		padding: 12,
		borderWidth: 2,
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
		variants: {
			isSelected: {
				true: { borderColor: theme.colors.text },
				false: { borderColor: "transparent" },
			},
		},
	},
	title: { flexDirection: "row", alignItems: "center", gap: theme.spacing.sm },
}));
