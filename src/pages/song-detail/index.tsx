import { Stack, useLocalSearchParams } from "expo-router";
import { useSession } from "~/state/session";
import { InfluencerSongDetail } from "./influencer-song-detail";
import { OwnerSongDetail } from "./owner-song-detail";

export function SongDetailPage() {
	const { id } = useLocalSearchParams<{ id: string }>();
	const isOwner = useSession()?.role === "owner";
	return (
		<>
			{/* iOS 26 goes back on a swipe from anywhere, which would compete with the seek bar. */}
			<Stack.Screen options={{ fullScreenGestureEnabled: false }} />
			{isOwner ? (
				<OwnerSongDetail songId={id} />
			) : (
				<InfluencerSongDetail songId={id} />
			)}
		</>
	);
}
