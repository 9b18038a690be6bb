import { useTranslation } from "react-i18next";
import type { UserSummary } from "~/api/user";
import { WriteButton } from "~/components/write-button";
import { useBlocking } from "./use-blocking";

export function UnblockButton({ user }: { user: UserSummary }) {
	const { t } = useTranslation();
	const { unblockUser, pendingUserId } = useBlocking();
	return (
		<WriteButton
			variant="outlined"
			size="small"
			label={t("safety.unblock.action")}
			aria-label={t("safety.unblock.label", { name: user.fullName })}
			isLoading={pendingUserId === user.id}
			onPress={() => unblockUser(user)}
		/>
	);
}
