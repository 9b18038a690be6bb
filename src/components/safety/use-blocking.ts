import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "~/api/error-message";
import { setUserBlocked } from "~/api/safety";
import type { UserSummary } from "~/api/user";
import { useConfirmation } from "~/components/sheet/use-confirmation";
import { useRole } from "~/hooks/role";
import { showErrorToast, showSuccessToast } from "~/primitives/toast";

type BlockChange = { user: UserSummary; isBlocked: boolean };

export function useBlocking() {
	const { t } = useTranslation();
	const role = useRole();
	const queryClient = useQueryClient();
	const requestConfirmation = useConfirmation();
	const { mutate, isPending, variables } = useMutation({
		mutationFn: ({ user, isBlocked }: BlockChange) =>
			setUserBlocked(queryClient, user.id, isBlocked),
		onSuccess: (_result, { user, isBlocked }) => {
			const key = isBlocked ? "safety.block.done" : "safety.unblock.done";
			showSuccessToast(t(key, { name: user.fullName }));
		},
		onError: (error) => showErrorToast(getErrorMessage(error)),
	});

	async function blockUser(user: UserSummary) {
		const isConfirmed = await requestConfirmation({
			title: t("safety.block.title", { name: user.fullName }),
			message: t(`safety.block.message.${role}`),
			confirmLabel: t("safety.block.action"),
			isDestructive: true,
		});
		if (isConfirmed) mutate({ user, isBlocked: true });
	}

	return {
		blockUser,
		unblockUser: (user: UserSummary) => mutate({ user, isBlocked: false }),
		pendingUserId: isPending ? variables.user.id : undefined,
	};
}
