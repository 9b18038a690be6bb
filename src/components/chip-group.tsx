import { ScrollView } from "react-native";
import { Chip } from "~/primitives/chip";
import { spacing } from "~/theme/themes";

type Props<Value> = {
	/** The group's accessible name. */
	label: string;
	options: { value: Value; label: string }[];
	value: Value;
	onChange: (value: Value) => void;
};

/** A single-choice filter that scrolls from one screen edge to the other. */
export function ChipGroup<Value>({
	label,
	options,
	value,
	onChange,
}: Props<Value>) {
	return (
		<ScrollView
			horizontal
			role="radiogroup"
			aria-label={label}
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={{ flexGrow: 0, marginHorizontal: -spacing.md }}
			contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: spacing.md }}
		>
			{options.map((option) => (
				<Chip
					key={option.label}
					label={option.label}
					isSelected={option.value === value}
					onPress={() => onChange(option.value)}
				/>
			))}
		</ScrollView>
	);
}
