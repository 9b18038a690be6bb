import { t } from "i18next";
import type { Notification } from "~/api/notification";
import type { Session } from "~/state/session";
import { formatMoney } from "~/utils/format-number";
import { english } from "../../translations";

/** An event that both parties are told of reads differently to the owner. */
function hasOwnerWording(
	type: string,
): type is keyof typeof english.notifications.ownerTypes {
	return type in english.notifications.ownerTypes;
}

/** The wording of a notification, for the list and for the system's tray. */
export function formatNotification(
	notification: Notification,
	role: Session["role"],
) {
	const { type, person, song, amountCents, currency } = notification;
	const titleKey =
		role === "owner" && hasOwnerWording(type)
			? (`notifications.ownerTypes.${type}` as const)
			: (`notifications.types.${type}` as const);
	return {
		title: t(titleKey, { name: person.fullName }),
		body: t("notifications.details", {
			song: song.title,
			amount: formatMoney(amountCents, currency),
		}),
	};
}
