import { useTranslation } from "react-i18next";
import { signOut } from "~/api/auth";
import { MenuRow } from "~/components/item/menu-row";
import { useConfirmation } from "~/components/sheet/use-confirmation";
import { SignOutIcon } from "~/primitives/icons";
import { useUnsentMessageCount } from "~/realtime/context";

/** Asks first only when signing out would discard unsent messages. */
export function SignOutRow() {
	const { t } = useTranslation();
	const requestConfirmation = useConfirmation();
	const unsentCount = useUnsentMessageCount();

	async function confirmSignOut() {
		const isConfirmed =
			unsentCount === 0 ||
			(await requestConfirmation({
				title: t("profile.signOut.title"),
				message: t("profile.signOut.unsent", { count: unsentCount }),
				confirmLabel: t("profile.signOut.discard"),
				isDestructive: true,
			}));
		if (isConfirmed) signOut();
	}

	return (
		<MenuRow
			icon={SignOutIcon}
			label={t("profile.signOut.action")}
			onPress={() => void confirmSignOut()}
		/>
	);
}
