import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "~/api/error-message";
import { updateCurrentUser } from "~/api/profile";
import type { User } from "~/api/user";
import { useIsOffline } from "~/hooks/offline";
import { MailIcon } from "~/primitives/icons";
import { SwitchRow } from "~/primitives/switch-row";
import { showErrorToast } from "~/primitives/toast";

export function EmailRow({ user }: { user: User | undefined }) {
	const { t } = useTranslation();
	const isOffline = useIsOffline();
	const queryClient = useQueryClient();
	const { mutate, isPending, variables } = useMutation({
		mutationFn: (mailEnabled: boolean) =>
			updateCurrentUser(queryClient, { mailEnabled }),
		// One scope sends quick toggles in order.
		scope: { id: "mail-enabled" },
		onError: (error) => showErrorToast(getErrorMessage(error)),
	});
	return (
		<SwitchRow
			icon={MailIcon}
			label={t("profile.mail.title")}
			description={t("profile.mail.description")}
			isOn={isPending ? variables : (user?.mailEnabled ?? false)}
			isDisabled={isOffline || !user}
			onChange={mutate}
		/>
	);
}
