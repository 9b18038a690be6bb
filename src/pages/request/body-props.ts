import type { PromotionRequest, RequestDetail } from "~/api/request";

export type BodyProps = {
	request: PromotionRequest;
	/** Undefined while the screen shows the copy from a cached list. */
	detail: RequestDetail | undefined;
	/** False offline and after an error, when a skeleton would never fill. */
	isDetailLoading: boolean;
};
