import { usePathname } from "expo-router";
import { atom, useAtomValue, useStore } from "jotai";
import { type ReactNode, useCallback, useEffect } from "react";
import { View } from "react-native";
import { Sheet } from "~/primitives/sheet";

type SheetOptions<Result> = {
	title: string;
	/** `close` closes the sheet and resolves `openSheet` with its argument. */
	renderContent: (close: (result?: Result) => void) => ReactNode;
};

type OpenSheet = {
	key: number;
	title: string;
	content: ReactNode;
	dismiss: () => void;
};

const openSheetAtom = atom<OpenSheet | null>(null);
let sheetCount = 0;

/** Returns a function that opens the app's one sheet. It resolves with undefined on a dismissal. */
export function useOpenSheet() {
	const store = useStore();
	return useCallback(
		<Result,>({ title, renderContent }: SheetOptions<Result>) =>
			new Promise<Result | undefined>((resolve) => {
				const key = ++sheetCount;
				// The library reports a dismissal after its animation, when another sheet can be open.
				function close(result?: Result) {
					store.set(openSheetAtom, (sheet) =>
						sheet?.key === key ? null : sheet,
					);
					resolve(result);
				}
				store.get(openSheetAtom)?.dismiss();
				store.set(openSheetAtom, {
					key,
					title,
					content: renderContent(close),
					dismiss: () => close(),
				});
			}),
		[store],
	);
}

/** Shows the open sheet over `children`, the app's screens. */
export function SheetHost({ children }: { children: ReactNode }) {
	const store = useStore();
	const sheet = useAtomValue(openSheetAtom);
	const pathname = usePathname();

	// A sheet belongs to the screen that opened it, which a notification or sign-out can replace.
	useEffect(() => {
		if (pathname) store.get(openSheetAtom)?.dismiss();
	}, [store, pathname]);

	return (
		<>
			{/* aria-modal hides nothing from TalkBack. Uncollapsed, the view keeps its children when its props change. */}
			<View
				collapsable={false}
				accessibilityElementsHidden={sheet !== null}
				importantForAccessibility={sheet ? "no-hide-descendants" : "auto"}
				style={{ flex: 1 }}
			>
				{children}
			</View>
			{sheet && (
				<Sheet key={sheet.key} title={sheet.title} onDismiss={sheet.dismiss}>
					{sheet.content}
				</Sheet>
			)}
		</>
	);
}
