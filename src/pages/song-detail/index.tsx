import { useLocalSearchParams } from "expo-router";
import { useSession } from "~/state/session";
import { InfluencerSongDetail } from "./influencer-song-detail";
import { OwnerSongDetail } from "./owner-song-detail";

export function SongDetailPage() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return useSession()?.role === "owner" ? (
		<OwnerSongDetail songId={id} />
	) : (
		<InfluencerSongDetail songId={id} />
	);
}
