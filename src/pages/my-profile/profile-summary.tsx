import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { User } from "~/api/user";
import { Notice } from "~/components/notice";
import { ProfileHeader } from "~/components/profile/profile-header";
import { TrackRecord } from "~/components/profile/track-record";
import { SocialAccountList } from "~/components/social/social-account-list";
import { useRole } from "~/hooks/role";
import { Button } from "~/primitives/button";
import { EditIcon, InfluencerIcon } from "~/primitives/icons";

type Props = {
	/** Undefined renders a skeleton. */
	user: User | undefined;
};

const openEditProfile = () => router.push("/account/edit");

export function ProfileSummary({ user }: Props) {
	const { t } = useTranslation();
	const role = useRole();
	return (
		<>
			<ProfileHeader
				user={user}
				subtitle={user && t(`profile.roles.${role}`)}
			/>
			{user && !user.userStatistics.isNew && (
				<TrackRecord statistics={user.userStatistics} />
			)}
			<Button
				variant="outlined"
				icon={EditIcon}
				label={t("profile.edit.title")}
				onPress={openEditProfile}
			/>
			{user && <SocialAccountList accounts={user.socialAccounts} />}
			{role === "influencer" && user?.socialAccounts.length === 0 && (
				<Notice
					icon={InfluencerIcon}
					title={t("profile.social.promptTitle")}
					message={t("profile.social.promptMessage")}
					onPress={openEditProfile}
				/>
			)}
		</>
	);
}
