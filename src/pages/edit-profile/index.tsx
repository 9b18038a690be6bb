import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { currentUserQuery } from "~/api/user";
import { QueryScrollView } from "~/components/screen/query-scroll-view";
import { Screen } from "~/components/screen/screen";
import { Skeleton } from "~/primitives/skeleton";
import { PHOTO_SIZE } from "./photo-field";
import { ProfileForm } from "./profile-form";

export function EditProfilePage() {
	const { t } = useTranslation();
	const userQuery = useQuery(currentUserQuery);
	if (userQuery.data) return <ProfileForm user={userQuery.data} />;
	return (
		<Screen title={t("profile.edit.title")}>
			<QueryScrollView query={userQuery}>
				<Skeleton style={styles.photo} />
				<Skeleton style={styles.name} />
				<Skeleton style={styles.bio} />
			</QueryScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	photo: {
		width: PHOTO_SIZE,
		height: PHOTO_SIZE,
		alignSelf: "center",
		borderRadius: theme.radius.round,
	},
	name: { height: theme.sizes.control },
	bio: { height: theme.sizes.control * 2 },
}));
