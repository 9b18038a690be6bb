import { useTranslation } from "react-i18next";
import { MenuRow } from "~/components/item/menu-row";
import { useMenu } from "~/components/sheet/use-menu";
import { ExpandIcon, ThemeIcon } from "~/primitives/icons";
import {
	setThemePreference,
	THEME_PREFERENCES,
	useThemePreference,
} from "~/theme/preference";

export function ThemeRow() {
	const { t } = useTranslation();
	const openMenu = useMenu();
	const currentPreference = useThemePreference();
	const items = THEME_PREFERENCES.map((preference) => ({
		label: t(`profile.theme.${preference}`),
		isSelected: preference === currentPreference,
		onPress: () => setThemePreference(preference),
	}));
	return (
		<MenuRow
			icon={ThemeIcon}
			label={t("profile.theme.title")}
			description={t(`profile.theme.${currentPreference}`)}
			trailingIcon={ExpandIcon}
			onPress={() => void openMenu(t("profile.theme.title"), items)}
		/>
	);
}
