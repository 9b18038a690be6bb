import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import type { UserSummary } from "~/api/user";
import { useMenu } from "~/components/sheet/use-menu";
import { IconButton } from "~/primitives/icon-button";
import { MoreIcon } from "~/primitives/icons";
import {
	type SafetyMenuOptions,
	useSafetyMenuItems,
} from "./use-safety-menu-items";

/** The header's menu on a screen about another user. */
export function SafetyMenuButton(
	props: SafetyMenuOptions & { user: UserSummary },
) {
	const { t } = useTranslation();
	const openMenu = useMenu();
	const items = useSafetyMenuItems(props);
	return (
		<IconButton
			icon={MoreIcon}
			label={t("common.more")}
			onPress={() => void openMenu(props.user.fullName, items)}
			style={styles.button}
		/>
	);
}

const styles = StyleSheet.create({ button: { marginRight: -10 } });
