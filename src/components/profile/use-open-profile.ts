import { router } from "expo-router";
import { atom, useAtomValue, useSetAtom } from "jotai";
import type { UserSummary } from "~/api/user";

const openedUserAtom = atom<UserSummary | null>(null);

/** Returns a function that opens a user's profile, which paints from `user` at once. */
export function useOpenProfile() {
	const setOpenedUser = useSetAtom(openedUserAtom);
	return function openProfile(user: UserSummary) {
		setOpenedUser(user);
		router.push(`/users/${user.id}`);
	};
}

/** Returns what the previous screen knew of the user with `id`. A link gives nothing. */
export function useOpenedUser(id: string): UserSummary | undefined {
	const user = useAtomValue(openedUserAtom);
	return user?.id === id ? user : undefined;
}
