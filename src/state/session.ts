import { atom, createStore, useAtomValue } from "jotai";
import { object, string } from "yup";
import type { TokenStorage } from "~/device/types";

export type Session = { userId: string; role: "owner" | "influencer" };
export type Tokens = { accessToken: string; refreshToken: string };
type SessionEndReason = "expired" | "suspended";

const storedSessionSchema = object({
	userId: string().required(),
	role: string<Session["role"]>().oneOf(["owner", "influencer"]).required(),
	accessToken: string().required(),
	refreshToken: string().required(),
});

// The session has its own store, because the app's store is replaced with the account.
const store = createStore();
const sessionAtom = atom<Session | null>(null);
const endReasonAtom = atom<SessionEndReason | null>(null);

// Tokens stay outside the atoms, so that a refresh renders nothing.
let tokens: Tokens | null = null;
let tokenStorage: TokenStorage | null = null;

function parseStoredSession(value: string | null) {
	try {
		return storedSessionSchema.validateSync(JSON.parse(value ?? "null"));
	} catch {
		return null;
	}
}

export function restoreSession(storage: TokenStorage) {
	tokenStorage = storage;
	const stored = parseStoredSession(storage.read());
	tokens = stored && {
		accessToken: stored.accessToken,
		refreshToken: stored.refreshToken,
	};
	store.set(endReasonAtom, null);
	store.set(
		sessionAtom,
		stored && { userId: stored.userId, role: stored.role },
	);
}

/** The returned object keeps its identity from sign-in to sign-out. */
export const getSession = () => store.get(sessionAtom);

export const getTokens = () => tokens;

function saveTokens(session: Session, { accessToken, refreshToken }: Tokens) {
	tokens = { accessToken, refreshToken };
	tokenStorage?.write(JSON.stringify({ ...session, ...tokens }));
}

export function replaceTokens(newTokens: Tokens) {
	const session = getSession();
	if (session) {
		saveTokens(session, newTokens);
	}
}

export function startSession(session: Session, newTokens: Tokens) {
	saveTokens(session, newTokens);
	store.set(endReasonAtom, null);
	store.set(sessionAtom, session);
}

/** `reason` is null for a voluntary sign-out. */
export function endSession(reason: SessionEndReason | null) {
	tokens = null;
	tokenStorage?.clear();
	store.set(endReasonAtom, reason);
	store.set(sessionAtom, null);
}

export const clearSessionEndReason = () => store.set(endReasonAtom, null);

export const useSession = () => useAtomValue(sessionAtom, { store });

export const useSessionEndReason = () => useAtomValue(endReasonAtom, { store });
