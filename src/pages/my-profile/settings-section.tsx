import { type Href, router } from "expo-router";
import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { MenuRow, type MenuRowProps } from "~/components/item/menu-row";
import { SectionTitle } from "~/components/section-title";
import { Card } from "~/primitives/card";
import { Divider } from "~/primitives/divider";
import { ForwardIcon } from "~/primitives/icons";

type Props = { title?: string; children: ReactNode };

/** A titled card with a divider between its rows. */
export function SettingsSection({ title, children }: Props) {
	return (
		<View style={styles.section}>
			{title && <SectionTitle title={title} />}
			<Card style={styles.card}>
				{Children.map(children, (row, index) => (
					<>
						{index > 0 && <Divider />}
						{row}
					</>
				))}
			</Card>
		</View>
	);
}

type LinkRowProps = Omit<MenuRowProps, "onPress"> & { href: Href };

export function LinkRow({ href, ...props }: LinkRowProps) {
	return (
		<MenuRow
			{...props}
			trailingIcon={ForwardIcon}
			onPress={() => router.push(href)}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	section: { gap: theme.spacing.sm },
	card: { gap: 0, paddingTop: 2, paddingBottom: 2 },
}));
