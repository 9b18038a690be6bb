import { BlurTargetView } from "expo-blur";
import { useFocusEffect } from "expo-router";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { useSetAtom } from "jotai";
import {
	type ReactNode,
	useCallback,
	useContext,
	useMemo,
	useRef,
	useState,
} from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { BarBlur } from "~/primitives/bar-blur";
import type { Palette } from "~/theme/palettes";
import { sizes } from "~/theme/themes";
import { Backdrop } from "./backdrop";
import { Header, type HeaderProps } from "./header";
import { OfflineBanner } from "./offline-banner";
import {
	focusedBlurTargetAtom,
	type ScreenLayout,
	ScreenLayoutContext,
} from "./screen-context";

const BLUR_SCROLL_OFFSET = 4;

export type ScreenProps = HeaderProps & {
	/** The cover colors that tint the screen. */
	palette?: Palette;
	/** Stays above the keyboard or the safe area; usually an `ActionBar`. */
	footer?: ReactNode;
	offlineMessage?: string;
	/** The title once the content, which has its own heading, scrolls. */
	scrolledTitle?: string;
	children: ReactNode;
};

/** The frame of every page: backdrop, header, offline banner and footer. */
export function Screen({
	palette,
	footer,
	offlineMessage,
	scrolledTitle,
	children,
	...headerProps
}: ScreenProps) {
	const insets = useSafeAreaInsets();
	const tabBarHeight = useContext(BottomTabBarHeightContext);
	const [topInset, setTopInset] = useState(insets.top + sizes.header);
	const [footerHeight, setFooterHeight] = useState(0);
	const [isScrolled, setIsScrolled] = useState(false);
	const bodyRef = useRef<View>(null);
	// On Android, the content of a BlurTargetView disappears as soon as its screen starts to close.
	const blurTarget = headerProps.isRoot ? bodyRef : undefined;
	const isInTab = tabBarHeight !== undefined;
	const setFocusedBlurTarget = useSetAtom(focusedBlurTargetAtom);
	const safeBottom = tabBarHeight ?? insets.bottom;
	const hasFooter = Boolean(footer);

	useFocusEffect(
		useCallback(() => {
			if (isInTab) setFocusedBlurTarget(blurTarget);
		}, [setFocusedBlurTarget, blurTarget, isInTab]),
	);

	const layout = useMemo<ScreenLayout>(
		() => ({
			topInset,
			bottomInset: hasFooter ? 0 : safeBottom,
			footerHeight,
			onScroll: ({ nativeEvent }) =>
				setIsScrolled(nativeEvent.contentOffset.y > BLUR_SCROLL_OFFSET),
		}),
		[topInset, hasFooter, safeBottom, footerHeight],
	);

	const Body = blurTarget ? BlurTargetView : View;
	return (
		<View style={styles.screen}>
			<Body ref={bodyRef} style={{ flex: 1 }}>
				<View style={styles.screen}>
					{palette && (
						<Backdrop
							first={palette[0]}
							second={palette[1]}
							third={palette[2]}
						/>
					)}
					<ScreenLayoutContext value={layout}>{children}</ScreenLayoutContext>
				</View>
			</Body>
			<View
				style={styles.header(insets.top)}
				onLayout={({ nativeEvent }) => setTopInset(nativeEvent.layout.height)}
			>
				{isScrolled && <BarBlur target={blurTarget} />}
				<Header
					title={isScrolled ? scrolledTitle : undefined}
					{...headerProps}
				/>
				<OfflineBanner message={offlineMessage} />
			</View>
			{hasFooter && (
				<KeyboardStickyView offset={{ opened: safeBottom }}>
					<View style={styles.footer(safeBottom)}>
						<View
							onLayout={({ nativeEvent }) =>
								setFooterHeight(nativeEvent.layout.height)
							}
						>
							{footer}
						</View>
					</View>
				</KeyboardStickyView>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	screen: { flex: 1, backgroundColor: theme.colors.background },
	header: (topInset: number) => ({
		position: "absolute",
		top: 0,
		left: 0,
		right: 0,
		paddingTop: topInset,
	}),
	footer: (bottomInset: number) => ({
		paddingBottom: bottomInset,
		borderTopWidth: 1,
		borderTopColor: theme.colors.divider,
		backgroundColor: theme.colors.background,
	}),
}));
