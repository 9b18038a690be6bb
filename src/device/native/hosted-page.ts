import { openAuthSessionAsync } from "expo-web-browser";

const RETURN_URL = "cuebird://";

let pendingSession: Promise<unknown> | null = null;

/**
 * The result is ignored, because Android can report a finished session as
 * dismissed. A second call joins the first: concurrent sessions throw.
 */
export async function openHostedPage(url: string): Promise<void> {
	pendingSession ??= openAuthSessionAsync(url, RETURN_URL, {
		// Without shared cookies, iOS does not ask for consent to "sign in".
		preferEphemeralSession: true,
	}).finally(() => {
		pendingSession = null;
	});
	await pendingSession;
}
