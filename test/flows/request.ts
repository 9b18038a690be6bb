import type { TestUser } from "../factories/user";
import { renderApp } from "../render-app";

/** Renders a request's screen, or the form at `subpath` below it. */
export function renderRequest(
	user: TestUser,
	{ id }: { id: string },
	subpath = "",
) {
	return renderApp({ user, location: `/requests/${id}${subpath}` });
}
