import {
	endSession,
	getSession,
	getTokens,
	startSession,
} from "~/state/session";
import { getAccountStorage } from "~/utils/storage";
import { api, type Schemas } from "./client";
import { ApiError } from "./error";
import { createQueryClient, saveQueryCache } from "./query-client";
import { currentUserQuery, type User } from "./user";

function openSession({ user, ...tokens }: Schemas["SessionResponse"]): User {
	if (user.role === "admin") {
		throw new ApiError(
			"invalid_credentials",
			"role=admin has no screens in the app",
		);
	}
	// The session's query client starts from the saved cache, so its first screen knows the user.
	const queryClient = createQueryClient();
	queryClient.setQueryData(currentUserQuery.queryKey, user);
	saveQueryCache(queryClient, user.id);
	startSession({ userId: user.id, role: user.role }, tokens);
	return user;
}

export async function signUp(body: Schemas["SignUpDto"]) {
	return openSession(await api.post("/auth/signup", { body }));
}

export async function signIn(body: Schemas["SignInDto"]) {
	return openSession(await api.post("/auth/signin", { body }));
}

/** Erases all that the device holds of the account, its outbox included. Works offline. */
export function signOut() {
	const session = getSession();
	const tokens = getTokens();
	if (!session || !tokens) {
		return;
	}
	endSession(null);
	getAccountStorage(session.userId).clearAll();
	// When the server is unreachable, the session stays there with tokens that nobody holds.
	api
		.post("/auth/signout", { body: { refreshToken: tokens.refreshToken } })
		.catch(() => {});
}
