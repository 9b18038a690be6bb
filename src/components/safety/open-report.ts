import { router } from "expo-router";
import type { ReportCategory } from "~/api/safety";

export type ReportSubject = {
	/** The ID of a song, request, user or conversation. */
	relatedId: string;
	/** Names that record on the form. */
	label?: string;
	category?: ReportCategory;
};

export function openReport(subject: ReportSubject): void {
	router.push({ pathname: "/report", params: subject });
}
