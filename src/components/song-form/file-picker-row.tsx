import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ErrorText } from "~/primitives/error-text";
import { Icon, type IconSource } from "~/primitives/icon";
import { IconButton } from "~/primitives/icon-button";
import { ClearIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";

type Props = {
	/** The accessible name of the row's action. */
	label: string;
	title: string;
	description: string;
	/** Shown when there is no `preview`. */
	icon: IconSource;
	preview?: ReactNode;
	errorMessage: string | undefined;
	isDisabled: boolean;
	onPress: () => void;
	/** Given once the row holds a file. */
	removal?: { label: string; onPress: () => void };
	/** Shown inside the frame, under the row. */
	children?: ReactNode;
};

export function FilePickerRow({ removal, errorMessage, ...props }: Props) {
	const hasFile = removal !== undefined;
	styles.useVariants({ hasFile, isInvalid: errorMessage !== undefined });
	return (
		<View style={styles.field}>
			<View style={styles.frame}>
				<View style={styles.row}>
					<Pressable
						aria-label={props.label}
						accessibilityValue={hasFile ? { text: props.title } : undefined}
						accessibilityHint={errorMessage ?? props.description}
						disabled={props.isDisabled}
						onPress={props.onPress}
						style={styles.button}
					>
						{props.preview ?? (
							<View style={styles.iconTile}>
								<Icon source={props.icon} size={26} isFilled={hasFile} />
							</View>
						)}
						<View style={styles.texts}>
							<Text
								variant="label"
								numberOfLines={hasFile ? 1 : undefined}
								ellipsizeMode="middle"
							>
								{props.title}
							</Text>
							<Text variant="secondary" color="secondary">
								{props.description}
							</Text>
						</View>
					</Pressable>
					{removal && (
						<IconButton
							icon={ClearIcon}
							isDisabled={props.isDisabled}
							{...removal}
						/>
					)}
				</View>
				{props.children}
			</View>
			<ErrorText message={errorMessage} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	field: { gap: 6 },
	frame: {
		overflow: "hidden",
		borderWidth: 1,
		borderRadius: theme.radius.card,
		borderColor: theme.colors.border,
		backgroundColor: theme.colors.surface,
		variants: {
			hasFile: { true: {}, false: { borderStyle: "dashed" } },
			isInvalid: { true: { borderColor: theme.colors.tone.error }, false: {} },
		},
	},
	row: { flexDirection: "row", alignItems: "center" },
	button: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 14,
		padding: 12,
	},
	iconTile: {
		width: theme.sizes.thumbnail,
		height: theme.sizes.thumbnail,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.divider,
	},
	texts: { flex: 1 },
}));
