import { Injectable } from "@nestjs/common";
import { Clock } from "../clock/clock";
import { Database } from "../database/database";
import { RecordNotFoundException } from "../exceptions/api-exception";
import { MediaUrlService } from "../media/media-url.service";
import { type Page, toPage } from "../pagination/page";
import { Settings } from "../settings/settings";
import type { UserRole } from "../user/user.table";
import type { ListRequestsQuery } from "./models/list-requests.dto";
import type { PromotionRequestResponse } from "./models/request.response";
import type { PromotionRequestDetailResponse } from "./models/request-detail.response";
import { prepareDetailQuery, toRequestDetailResponse } from "./request-detail";
import {
	getListParameters,
	getListQueryName,
	getSortKey,
	type ListVariant,
	prepareListQuery,
} from "./request-list";
import { type MappingContext, toRequestResponse } from "./request-mapping";

@Injectable()
export class RequestQueryService {
	private readonly detailQuery: ReturnType<typeof prepareDetailQuery>;
	private readonly listQueries = new Map<
		string,
		ReturnType<typeof prepareListQuery>
	>();

	constructor(
		private readonly database: Database,
		private readonly clock: Clock,
		private readonly settings: Settings,
		private readonly mediaUrls: MediaUrlService,
	) {
		this.detailQuery = prepareDetailQuery(database);
	}

	async getRequest(
		viewerId: string,
		requestId: string,
	): Promise<PromotionRequestDetailResponse> {
		const [record] = await this.detailQuery.execute({ viewerId, requestId });
		if (!record) throw new RecordNotFoundException("request", requestId);
		return toRequestDetailResponse(record, this.getMappingContext(viewerId));
	}

	async listRequests(
		viewer: { id: string; role: UserRole },
		query: ListRequestsQuery,
	): Promise<Page<PromotionRequestResponse>> {
		const { sort = "recent", limit } = query;
		const records = await this.getListQuery({
			party: viewer.role === "owner" ? "owner" : "influencer",
			sort,
			hasSong: Boolean(query.songId),
			hasOpenFilter: query.open !== undefined,
			isWaiting: Boolean(query.waiting),
		}).execute({ ...getListParameters(sort, query), viewerId: viewer.id });
		const context = this.getMappingContext(viewer.id);
		return toPage(
			records,
			limit,
			(record) => getSortKey(sort, record),
			(record) => toRequestResponse(record, context),
		);
	}

	private getListQuery(variant: ListVariant) {
		const name = getListQueryName(variant);
		const query =
			this.listQueries.get(name) ?? prepareListQuery(this.database, variant);
		this.listQueries.set(name, query);
		return query;
	}

	private getMappingContext(viewerId: string): MappingContext {
		const { settings, mediaUrls } = this;
		return { viewerId, now: this.clock.now(), settings, mediaUrls };
	}
}
