import { useQuery } from "@tanstack/react-query";
import { settingsQuery } from "~/api/settings";

/** Returns the marketplace's deadline settings, or undefined while they load. */
export function useDeadlines() {
	return useQuery(settingsQuery).data?.deadlines;
}
