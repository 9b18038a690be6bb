import { useEffect, useRef } from "react";
import type { PromotionRequest } from "~/api/request";
import { formatRequestStatus } from "~/components/request/request-status-badge";
import { announceMessage } from "~/primitives/announcement";

/** Tells screen readers when the status changes on screen, as from Approved to Paid. */
export function useStatusAnnouncement(request: PromotionRequest | undefined) {
	const status = request && formatRequestStatus(request);
	const previousStatusRef = useRef(status);
	useEffect(() => {
		const previousStatus = previousStatusRef.current;
		previousStatusRef.current = status;
		if (status && previousStatus && status !== previousStatus) {
			announceMessage(status);
		}
	}, [status]);
}
