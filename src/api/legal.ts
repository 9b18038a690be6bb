import { queryOptions } from "@tanstack/react-query";
import { api, type Schemas } from "./client";

export function getLegalDocumentQuery(document: Schemas["LegalDocumentName"]) {
	return queryOptions({
		queryKey: ["legal", document],
		queryFn: ({ signal }) =>
			api.get("/legal/{document}", { path: { document }, signal }),
	});
}
