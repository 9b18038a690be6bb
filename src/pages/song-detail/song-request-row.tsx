import { View } from "react-native";
import type { PromotionRequest } from "~/api/request";
import { ProofLinkRow } from "~/components/request/proof-link-row";
import { RequestRow } from "~/components/request/request-row";

type Props = {
	/** Undefined renders a skeleton. */
	request: PromotionRequest | undefined;
};

/** A paid request also lists the posts that were paid for. */
export function SongRequestRow({ request }: Props) {
	return (
		<View>
			<RequestRow request={request} subject="influencer" />
			{request?.status === "paid" &&
				request.proofLinks.map((link) => (
					<ProofLinkRow key={link.url} link={link} />
				))}
		</View>
	);
}
