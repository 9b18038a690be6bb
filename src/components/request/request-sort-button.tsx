import { useTranslation } from "react-i18next";
import { useMenu } from "~/components/sheet/use-menu";
import { Button } from "~/primitives/button";
import { SortIcon } from "~/primitives/icons";

export type OfferSort = "deadline" | "recent" | "amount" | "followers";

type Props = {
	value: OfferSort;
	onChange: (sort: OfferSort) => void;
	options?: OfferSort[];
};

export function RequestSortButton({
	value,
	onChange,
	options = ["recent", "amount", "followers"],
}: Props) {
	const { t } = useTranslation();
	const openMenu = useMenu();
	const order = t(`requests.sort.${value}`);

	function openOptions() {
		const items = options.map((sort) => ({
			label: t(`requests.sort.${sort}`),
			isSelected: sort === value,
			onPress: () => onChange(sort),
		}));
		void openMenu(t("requests.sort.title"), items);
	}

	return (
		<Button
			variant="plain"
			size="small"
			icon={SortIcon}
			label={order}
			aria-label={t("requests.sort.label", { order })}
			onPress={openOptions}
			style={{ marginRight: -12 }}
		/>
	);
}
