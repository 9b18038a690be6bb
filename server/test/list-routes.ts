import type { IRoute } from "express";
import type { TestApp } from "./setup-app";

/** Read from the router, so that routes outside OpenAPI are covered too. */
export function listRoutes(app: TestApp): string[] {
	const layers: { route?: IRoute }[] = app.nestApp
		.getHttpAdapter()
		.getInstance().router.stack;
	return layers.flatMap(({ route }) =>
		route ? [`${route.stack[0].method.toUpperCase()} ${route.path}`] : [],
	);
}
