import {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	BottomSheetModal,
	BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, View } from "react-native";
import { ReduceMotion, useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useAnnouncement } from "./announcement";
import { Text } from "./text";

type Props = { title: string; onDismiss: () => void; children: ReactNode };

function Backdrop(props: BottomSheetBackdropProps) {
	const { t } = useTranslation();
	return (
		<BottomSheetBackdrop
			{...props}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			accessibilityLabel={t("common.close")}
			accessibilityHint=""
		/>
	);
}

function Handle() {
	return <View style={styles.handle} />;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onDismiss, children }: Props) {
	const { theme } = useUnistyles();
	const insets = useSafeAreaInsets();
	const isMotionReduced = useReducedMotion();
	const modalRef = useRef<BottomSheetModal>(null);
	useAnnouncement(title);

	useEffect(() => {
		Keyboard.dismiss();
		modalRef.current?.present();
	}, []);

	useEffect(() => {
		const subscription = BackHandler.addEventListener(
			"hardwareBackPress",
			() => {
				onDismiss();
				return true;
			},
		);
		return () => subscription.remove();
	}, [onDismiss]);

	return (
		<BottomSheetModal
			ref={modalRef}
			accessible={false}
			accessibilityRole="none"
			accessibilityLabel={null}
			topInset={insets.top + theme.spacing.xl}
			onDismiss={onDismiss}
			backdropComponent={Backdrop}
			backgroundComponent={null}
			handleComponent={Handle}
			// The library can fail to open when Reanimated skips its animation, so Reduce Motion shortens the animation instead.
			overrideReduceMotion={ReduceMotion.Never}
			animationConfigs={isMotionReduced ? { duration: 1 } : undefined}
			style={{
				backgroundColor: theme.colors.raised,
				borderTopLeftRadius: theme.radius.sheet,
				borderTopRightRadius: theme.radius.sheet,
			}}
		>
			<BottomSheetScrollView>
				<View
					role="dialog"
					aria-modal
					aria-label={title}
					onAccessibilityEscape={onDismiss}
					style={styles.content(insets.bottom)}
				>
					<Text role="heading" variant="heading">
						{title}
					</Text>
					{children}
				</View>
			</BottomSheetScrollView>
		</BottomSheetModal>
	);
}

const styles = StyleSheet.create((theme) => ({
	handle: {
		width: 36,
		height: 4,
		marginVertical: 12,
		alignSelf: "center",
		borderRadius: theme.radius.round,
		backgroundColor: theme.colors.border,
	},
	content: (bottomInset: number) => ({
		gap: theme.spacing.md,
		paddingHorizontal: theme.spacing.md,
		paddingBottom: bottomInset + theme.spacing.md,
	}),
}));
