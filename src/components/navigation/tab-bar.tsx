import {
	BottomTabBarHeightCallbackContext,
	type BottomTabBarProps,
} from "expo-router/js-tabs";
import { useAtomValue } from "jotai";
import { type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { focusedBlurTargetAtom } from "~/components/screen/screen-context";
import { BarBlur } from "~/primitives/bar-blur";
import {
	BellIcon,
	DashboardIcon,
	MessagesIcon,
	ProfileIcon,
	RequestsIcon,
	SearchIcon,
	SongsIcon,
} from "~/primitives/icons";
import { TabButton } from "./tab-button";

const tabIcons = {
	"my-songs": SongsIcon,
	dashboard: DashboardIcon,
	browse: SearchIcon,
	requests: RequestsIcon,
	messages: MessagesIcon,
	notifications: BellIcon,
	profile: ProfileIcon,
};

type TabName = keyof typeof tabIcons;

function isTabName(routeName: string): routeName is TabName {
	return routeName in tabIcons;
}

type Props = BottomTabBarProps & {
	unreadCounts?: Partial<Record<TabName, number>>;
	/** Sits above the bar, and counts towards the height that screens keep clear. */
	accessory?: ReactNode;
};

export function TabBar({
	state,
	navigation,
	insets,
	unreadCounts = {},
	accessory,
}: Props) {
	const { t } = useTranslation();
	const reportHeight = useContext(BottomTabBarHeightCallbackContext);
	const blurTarget = useAtomValue(focusedBlurTargetAtom);

	function selectTab(key: string, name: string, isSelected: boolean) {
		// A tab's own stack returns to its first screen on this event.
		navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
		if (!isSelected) navigation.navigate(name);
	}

	return (
		<View
			style={styles.container}
			onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
		>
			{accessory}
			<View role="tablist" style={styles.bar(insets.bottom)}>
				<BarBlur target={blurTarget} />
				{state.routes.map(
					({ key, name }, index) =>
						isTabName(name) && (
							<TabButton
								key={key}
								label={t(`common.tabs.${name}`)}
								icon={tabIcons[name]}
								unreadCount={unreadCounts[name] ?? 0}
								isSelected={index === state.index}
								onPress={() => selectTab(key, name, index === state.index)}
							/>
						),
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: { position: "absolute", left: 0, right: 0, bottom: 0 },
	bar: (bottomInset: number) => ({
		flexDirection: "row",
		paddingBottom: bottomInset,
		borderTopWidth: 1,
		borderTopColor: theme.colors.divider,
	}),
}));
