import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { InputFrame } from "./field";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { ClearIcon, SearchIcon } from "./icons";
import { TextInput } from "./text-input";

/** The server refuses a longer `search`. */
const MAXIMUM_SEARCH_LENGTH = 100;

type Props = {
	/** The placeholder and the accessible name. */
	label: string;
	value: string;
	onChangeText: (text: string) => void;
};

export function SearchField(props: Props) {
	const { t } = useTranslation();
	return (
		<InputFrame state="plain">
			<Icon source={SearchIcon} size={18} color="secondary" />
			<TextInput
				{...props}
				role="searchbox"
				maxLength={MAXIMUM_SEARCH_LENGTH}
				placeholder={props.label}
				returnKeyType="search"
				autoCapitalize="none"
				autoCorrect={false}
			/>
			{props.value !== "" && (
				<IconButton
					icon={ClearIcon}
					label={t("common.clearText")}
					onPress={() => props.onChangeText("")}
					style={styles.clearButton}
				/>
			)}
		</InputFrame>
	);
}

const styles = StyleSheet.create({ clearButton: { marginRight: -12 } });
