import type { Page } from "../src/pagination/page";
import type { TestUser } from "./factories/user.factory";
import type { TestApp } from "./setup-app";

/** The IDs of a whole list, read one item per page to exercise the cursor. */
export async function listPagedIds(
	app: TestApp,
	user: TestUser,
	path: string,
	query: object = {},
): Promise<string[]> {
	const response = await app
		.request(user)
		.get(path)
		.query({ limit: 1, ...query })
		.expect(200);
	const { items, nextCursor }: Page<{ id: string }> = response.body;
	const laterIds = nextCursor
		? await listPagedIds(app, user, path, { ...query, cursor: nextCursor })
		: [];
	return [...items.map((item) => item.id), ...laterIds];
}
