import type { QueryClient } from "@tanstack/react-query";

/** The first element of a query key. */
type Resource =
	| "conversations"
	| "dashboard"
	| "notifications"
	| "requests"
	| "songs"
	| "user";

/** A request's transition changes budgets, totals and both users' statistics. */
export const DEAL_RESOURCES: Resource[] = [
	"requests",
	"songs",
	"dashboard",
	"user",
];

export function invalidateResources(
	queryClient: QueryClient,
	resources: Resource[],
): void {
	for (const resource of resources) {
		void queryClient.invalidateQueries({ queryKey: [resource] });
	}
}
