import type { QueryClient } from "@tanstack/react-query";
import { api, type Schemas } from "./client";
import { createPagedQuery } from "./pagination";
import { getProfileQuery } from "./profile";

export type UserSummary = Schemas["UserSummaryResponse"];
export type ReportCategory = Schemas["ReportCategory"];

/** A block hides songs and stops messages. */
const DEPENDENT_RESOURCES = ["songs", "conversations"];

export const blockedUsersQuery = createPagedQuery({
	queryKey: ["user", "blocks"],
	fetchPage: (cursor, signal) =>
		api.get("/users/me/blocks", { query: { cursor }, signal }),
});

export async function setUserBlocked(
	queryClient: QueryClient,
	id: string,
	isBlocked: boolean,
): Promise<void> {
	if (isBlocked) await api.put("/users/{id}/block", { path: { id } });
	else await api.delete("/users/{id}/block", { path: { id } });
	for (const resource of DEPENDENT_RESOURCES) {
		void queryClient.invalidateQueries({ queryKey: [resource] });
	}
	await Promise.all([
		queryClient.invalidateQueries(getProfileQuery(id)),
		queryClient.invalidateQueries({ queryKey: blockedUsersQuery.queryKey }),
	]);
}

export function createReport(body: Schemas["CreateReportDto"]) {
	return api.post("/reports", { body });
}
