import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import {
	KeyboardAwareScrollView,
	type KeyboardAwareScrollViewRef,
	useKeyboardState,
} from "react-native-keyboard-controller";
import { ActionBar } from "~/components/screen/action-bar";
import { Screen, type ScreenProps } from "~/components/screen/screen";
import { useScreenLayout } from "~/components/screen/screen-context";
import { useContentPadding } from "~/components/screen/use-content-padding";
import { WriteButton } from "~/components/write-button";
import { IsFormLockedContext } from "./form-context";
import type { FormSubmission } from "./use-form-submission";

/** Leaves room for an error line under the focused field. */
const FOCUSED_FIELD_CLEARANCE = 48;
/** Above this text size, the footer's note and the keyboard would cover the focused field. */
const NOTE_MAXIMUM_FONT_SCALE = 1.3;
const FIELD_GAP = 12;

type Props = Omit<ScreenProps, "footer"> & {
	submission: FormSubmission;
	submitLabel: string;
	isSubmitDisabled?: boolean;
	isDestructive?: boolean;
	/** Shown above the button. */
	footerNote?: string;
	scrollRef?: Ref<KeyboardAwareScrollViewRef>;
};

/** A full-screen form whose main action stays above the keyboard. */
export function FormScreen({
	submission,
	submitLabel,
	isSubmitDisabled,
	isDestructive = false,
	footerNote,
	scrollRef,
	children,
	...screenProps
}: Props) {
	const { t } = useTranslation();
	const { fontScale } = useWindowDimensions();
	const isNoteHidden =
		useKeyboardState(({ isVisible }) => isVisible) &&
		fontScale > NOTE_MAXIMUM_FONT_SCALE;
	// An invalid field that cannot take the focus, such as a checkbox, can be out of view.
	const note = submission.hasInvalidFields
		? t("common.invalidFields")
		: footerNote;
	const footer = (
		<ActionBar
			errorMessage={submission.errorMessage}
			note={isNoteHidden ? undefined : note}
			primary={
				<WriteButton
					variant={isDestructive ? "destructive" : "filled"}
					label={submitLabel}
					isDisabled={isSubmitDisabled}
					isLoading={submission.isSubmitting}
					onPress={submission.submit}
				/>
			}
		/>
	);
	return (
		<Screen {...screenProps} footer={footer}>
			<FormBody scrollRef={scrollRef} isLocked={submission.isSubmitting}>
				{children}
			</FormBody>
		</Screen>
	);
}

function FormBody({
	scrollRef,
	isLocked,
	children,
}: Pick<Props, "scrollRef" | "children"> & { isLocked: boolean }) {
	const { onScroll, footerHeight } = useScreenLayout();
	const padding = useContentPadding();
	return (
		<KeyboardAwareScrollView
			ref={scrollRef}
			bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
			onScroll={onScroll}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={padding}
		>
			<View
				style={{ gap: FIELD_GAP, pointerEvents: isLocked ? "none" : "auto" }}
			>
				<IsFormLockedContext value={isLocked}>{children}</IsFormLockedContext>
			</View>
		</KeyboardAwareScrollView>
	);
}
