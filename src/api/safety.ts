import type { QueryClient } from "@tanstack/react-query";
import { api, type Schemas } from "./client";
import { invalidateResources } from "./invalidation";
import { createPagedQuery } from "./pagination";
import { getProfileQuery } from "./profile";

export type ReportCategory = Schemas["ReportCategory"];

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
	// A block stops messages and hides songs, to which requests link.
	invalidateResources(queryClient, ["conversations", "songs", "requests"]);
	await Promise.all([
		queryClient.invalidateQueries(getProfileQuery(id)),
		queryClient.invalidateQueries({ queryKey: blockedUsersQuery.queryKey }),
	]);
}

export function createReport(body: Schemas["CreateReportDto"]) {
	return api.post("/reports", { body });
}
