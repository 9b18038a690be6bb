import {
	Pressable as NativePressable,
	type PressableProps,
	type ViewProps,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";

type Props = Omit<PressableProps, "style"> & Pick<ViewProps, "style">;

/** The base of every control: a button for assistive technology that dims on press. */
export function Pressable({ style, ...props }: Props) {
	return (
		<NativePressable
			role="button"
			{...props}
			style={({ pressed }) => [style, pressed && styles.pressed]}
		/>
	);
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
