import type { ComponentType } from "react";
import type { PromotionRequest } from "~/api/request";
import { RequestFormPlaceholder } from "./request-form-placeholder";
import { useRouteRequest } from "./use-route-request";

type Props = {
	title: string;
	form: ComponentType<{ request: PromotionRequest }>;
};

/** Renders `form` once the request that the route names has loaded. */
export function RequestFormLoader({ title, form: Form }: Props) {
	const { query, request } = useRouteRequest();
	if (!request) return <RequestFormPlaceholder title={title} query={query} />;
	return <Form request={request} />;
}
