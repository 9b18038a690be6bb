import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { currentUserQuery } from "~/api/user";
import { FormPlaceholder } from "~/components/form/form-placeholder";
import { Skeleton } from "~/primitives/skeleton";
import { PHOTO_SIZE } from "./photo-field";
import { ProfileForm } from "./profile-form";

export function EditProfilePage() {
	const { t } = useTranslation();
	const userQuery = useQuery(currentUserQuery);
	if (userQuery.data) return <ProfileForm user={userQuery.data} />;
	return (
		<FormPlaceholder title={t("profile.edit.title")} query={userQuery}>
			<Skeleton style={styles.photo} />
			<Skeleton style={styles.name} />
			<Skeleton style={styles.bio} />
		</FormPlaceholder>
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
