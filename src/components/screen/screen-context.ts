import { atom } from "jotai";
import { createContext, useContext } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import type { BlurTarget } from "~/primitives/bar-blur";

export type ScreenLayout = {
	/** The height of the header, which overlays the content. */
	topInset: number;
	/** The height of the tab bar or home indicator; 0 when the screen has a footer. */
	bottomInset: number;
	footerHeight: number;
	/** Blurs the header once content is under it. */
	onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

export const ScreenLayoutContext = createContext<ScreenLayout | null>(null);

export function useScreenLayout(): ScreenLayout {
	const layout = useContext(ScreenLayoutContext);
	if (!layout) throw new Error("useScreenLayout requires a <Screen> ancestor");
	return layout;
}

/** The focused screen's content, which the tab bar blurs on Android. */
export const focusedBlurTargetAtom = atom<BlurTarget | undefined>(undefined);
