import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getProfileQuery } from "~/api/profile";
import { MessageButton } from "~/components/message-button";
import { Notice } from "~/components/notice";
import { ProfileHeader } from "~/components/profile/profile-header";
import { TrackRecord } from "~/components/profile/track-record";
import { useOpenedUser } from "~/components/profile/use-open-profile";
import { SafetyMenuButton } from "~/components/safety/safety-menu-button";
import { UnblockButton } from "~/components/safety/unblock-button";
import { QueryScrollView } from "~/components/screen/query-scroll-view";
import { Screen } from "~/components/screen/screen";
import { SectionTitle } from "~/components/section-title";
import { SocialAccountList } from "~/components/social/social-account-list";
import { BlockIcon } from "~/primitives/icons";
import { useSession } from "~/state/session";
import { generatePalette } from "~/theme/palettes";

export function UserProfilePage() {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams<{ id: string }>();
	const session = useSession();
	const isOwnProfile = session?.userId === id;
	const profileQuery = useQuery(getProfileQuery(id));
	const profile = profileQuery.data;
	const openedUser = useOpenedUser(id);
	// A conversation is always between a song owner and an influencer.
	const canMessage =
		profile && !profile.isBlocked && profile.role !== session?.role;
	const subtitle =
		profile &&
		t("profile.public.memberSince", {
			role: t(`profile.roles.${profile.role}`),
			year: new Date(profile.createdAt).getFullYear(),
		});

	return (
		<Screen
			title={t("profile.public.title")}
			palette={generatePalette(id)}
			headerActions={
				profile &&
				!isOwnProfile && (
					<SafetyMenuButton
						user={profile}
						relatedId={id}
						hasProfileLink={false}
					/>
				)
			}
		>
			<QueryScrollView query={profileQuery}>
				<ProfileHeader user={profile ?? openedUser} subtitle={subtitle} />
				{profile?.isBlocked && (
					<Notice
						tone="warning"
						icon={BlockIcon}
						title={t("safety.block.noticeTitle")}
						message={t("safety.block.noticeMessage")}
						action={<UnblockButton user={profile} />}
					/>
				)}
				{canMessage && <MessageButton participantId={id} size="regular" />}
				<TrackRecord statistics={profile?.userStatistics} />
				{profile && profile.socialAccounts.length > 0 && (
					<View>
						<SectionTitle title={t("profile.social.title")} />
						<SocialAccountList accounts={profile.socialAccounts} />
					</View>
				)}
			</QueryScrollView>
		</Screen>
	);
}
