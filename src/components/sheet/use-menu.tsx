import { View } from "react-native";
import { MenuRow, type MenuRowProps } from "~/components/item/menu-row";
import { CheckIcon } from "~/primitives/check-icon";
import { Divider } from "~/primitives/divider";
import { useOpenSheet } from "./sheet-host";

/** Returns a function that lists `items` in a sheet, and runs the chosen one once the sheet closes. */
export function useMenu() {
	const openSheet = useOpenSheet();

	return async function openMenu(title: string, items: MenuRowProps[]) {
		const chosenItem = await openSheet<MenuRowProps>({
			title,
			renderContent: (close) => (
				<View>
					{items.map((item) => (
						<View key={item.label}>
							<Divider />
							<MenuRow
								trailingIcon={item.isSelected ? CheckIcon : undefined}
								{...item}
								onPress={() => close(item)}
							/>
						</View>
					))}
				</View>
			),
		});
		chosenItem?.onPress();
	};
}
