import { useTranslation } from "react-i18next";
import { signOut } from "~/api/auth";
import { MenuRow } from "~/components/item/menu-row";
import { SignOutIcon } from "~/primitives/icons";

export function SignOutRow() {
	const { t } = useTranslation();
	return (
		<MenuRow
			icon={SignOutIcon}
			label={t("profile.signOut.action")}
			onPress={signOut}
		/>
	);
}
