import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import type { PromotionRequest } from "~/api/request";
import { formatRequestStatus } from "~/components/request/request-status-badge";

/** Tells screen readers when the status changes on screen, as from Approved to Paid. */
export function useStatusAnnouncement(request: PromotionRequest | undefined) {
	const status = request && formatRequestStatus(request);
	const previousStatusRef = useRef(status);
	useEffect(() => {
		const previousStatus = previousStatusRef.current;
		previousStatusRef.current = status;
		if (status && previousStatus && status !== previousStatus) {
			AccessibilityInfo.announceForAccessibility(status);
		}
	}, [status]);
}
