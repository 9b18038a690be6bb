import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getConversationsQuery } from "~/api/conversation";
import { getRequestsQuery } from "~/api/request";
import { getBrowseQuery, mySongsQuery } from "~/api/song";
import { ChipGroup } from "~/components/chip-group";
import { Avatar } from "~/components/image/avatar";
import { Cover } from "~/components/image/cover";
import { ListRow } from "~/components/item/list-row";
import { getReportSubject } from "~/components/request/report-subject";
import { getOtherParty } from "~/components/request/request-parties";
import { RequestStatusBadge } from "~/components/request/request-status-badge";
import { useRole } from "~/hooks/role";
import { Text } from "~/primitives/text";
import { formatMoney } from "~/utils/format-number";
import { RecordList } from "./record-list";
import type { RelatedRecord } from "./schema";

const RECORD_KINDS = ["requests", "songs", "chats"] as const;
type RecordKind = (typeof RECORD_KINDS)[number];

type Props = { onPick: (record: RelatedRecord) => void };

export function RecordPicker({ onPick }: Props) {
	const { t } = useTranslation();
	const [kind, setKind] = useState<RecordKind>("requests");
	return (
		<View style={styles.picker}>
			<ChipGroup
				label={t("safety.report.recordKind")}
				options={RECORD_KINDS.map((value) => ({
					value,
					label: t(`safety.report.recordKinds.${value}`),
				}))}
				value={kind}
				onChange={setKind}
			/>
			{kind === "requests" && <RequestList onPick={onPick} />}
			{kind === "songs" && <SongList onPick={onPick} />}
			{kind === "chats" && <ChatList onPick={onPick} />}
		</View>
	);
}

function RequestList({ onPick }: Props) {
	const role = useRole();
	const query = useInfiniteQuery(getRequestsQuery({}));
	return (
		<RecordList
			query={query}
			renderItem={(request) => {
				const name = getOtherParty(request, role).fullName;
				const amount = formatMoney(request.amountCents, request.currency);
				const { label = request.song.title } = getReportSubject(request, role);
				return (
					<ListRow
						leading={<Cover song={request.song} />}
						title={request.song.title}
						subtitle={name}
						trailing={
							<>
								<Text variant="label">{amount}</Text>
								<RequestStatusBadge request={request} />
							</>
						}
						onPress={() => onPick({ id: request.id, label })}
					/>
				);
			}}
		/>
	);
}

function SongList({ onPick }: Props) {
	const isOwner = useRole() === "owner";
	const query = useInfiniteQuery(isOwner ? mySongsQuery : getBrowseQuery({}));
	return (
		<RecordList
			query={query}
			renderItem={(song) => (
				<ListRow
					leading={<Cover song={song} />}
					title={song.title}
					subtitle={song.artist}
					onPress={() => onPick({ id: song.id, label: song.title })}
				/>
			)}
		/>
	);
}

function ChatList({ onPick }: Props) {
	const { t } = useTranslation();
	const query = useInfiniteQuery(getConversationsQuery());
	return (
		<RecordList
			query={query}
			renderItem={({ id, participant }) => {
				const name = participant.fullName;
				const label = t("safety.report.chatLabel", { name });
				return (
					<ListRow
						leading={<Avatar user={participant} />}
						title={name}
						onPress={() => onPick({ id, label })}
					/>
				);
			}}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	// The sheet keeps its height when a short list replaces a long one.
	picker: { minHeight: theme.sizes.row * 5, gap: theme.spacing.sm },
}));
