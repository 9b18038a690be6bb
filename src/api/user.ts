import { queryOptions } from "@tanstack/react-query";
import { api, type Schemas } from "./client";

export type UserSummary = Schemas["UserSummaryResponse"];
export type User = Schemas["UserResponse"];

export const currentUserQuery = queryOptions({
	queryKey: ["user", "me"],
	queryFn: ({ signal }) => api.get("/users/me", { signal }),
});
