import { type QueryClient, queryOptions } from "@tanstack/react-query";
import { api, type Schemas } from "./client";
import { currentUserQuery } from "./user";

export type Profile = Schemas["ProfileResponse"];

export function getProfileQuery(id: string) {
	return queryOptions({
		queryKey: ["user", "profile", id],
		queryFn: ({ signal }) => api.get("/users/{id}", { path: { id }, signal }),
	});
}

/** `form` holds the image as `photo`. */
export async function uploadPhoto(form: FormData): Promise<string> {
	const { photoId } = await api.upload("/users/me/photo", form);
	return photoId;
}

export async function updateCurrentUser(
	queryClient: QueryClient,
	body: Schemas["UpdateUserDto"],
): Promise<void> {
	const user = await api.patch("/users/me", { body });
	// A read that started before the update would put the old values back.
	await queryClient.cancelQueries({ queryKey: currentUserQuery.queryKey });
	queryClient.setQueryData(currentUserQuery.queryKey, user);
	void queryClient.invalidateQueries(getProfileQuery(user.id));
}

export function changePassword(body: Schemas["ChangePasswordDto"]) {
	return api.post("/auth/password", { body });
}
