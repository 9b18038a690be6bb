import { type Session, useSession } from "~/state/session";

/** For signed-in screens. The default covers the render between sign-out and the screen's removal. */
export function useRole(): Session["role"] {
	return useSession()?.role ?? "influencer";
}
