import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useMenu } from "~/components/sheet/use-menu";
import { Field, type FieldProps, InputFrame } from "~/primitives/field";
import { Icon, type IconSource } from "~/primitives/icon";
import { ExpandIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";

type Props<Value> = FieldProps & {
	options: { value: Value; label: string; icon?: IconSource }[];
	value: Value | null | undefined;
	onChange: (value: Value) => void;
	placeholder?: string;
};

/** A field that picks one of `options` in a sheet. */
export function SelectField<Value>({
	options,
	value,
	onChange,
	placeholder,
	...fieldProps
}: Props<Value>) {
	const { t } = useTranslation();
	const openMenu = useMenu();
	const selectedOption = options.find((option) => option.value === value);
	const text = selectedOption?.label ?? placeholder ?? t("common.choose");

	function openOptions() {
		const items = options.map((option) => ({
			label: option.label,
			icon: option.icon,
			isSelected: option === selectedOption,
			onPress: () => onChange(option.value),
		}));
		void openMenu(fieldProps.label, items);
	}

	return (
		<Field {...fieldProps}>
			<Pressable
				aria-label={fieldProps.label}
				accessibilityValue={{ text }}
				onPress={openOptions}
			>
				<InputFrame state={fieldProps.errorMessage ? "invalid" : "idle"}>
					{selectedOption?.icon && <Icon source={selectedOption.icon} />}
					<Text
						variant="label"
						weight="regular"
						color={selectedOption ? "neutral" : "secondary"}
						style={styles.value}
					>
						{text}
					</Text>
					<Icon source={ExpandIcon} size={18} color="secondary" />
				</InputFrame>
			</Pressable>
		</Field>
	);
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: 12 } });
