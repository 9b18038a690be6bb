import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ProofLinkRow } from "~/components/request/proof-link-row";
import { Divider } from "~/primitives/divider";
import { Text } from "~/primitives/text";
import type { BodyProps } from "./body-props";

type Props = Pick<BodyProps, "request" | "detail"> & { showsChecks?: boolean };

/** The links and the note of the latest proof. */
export function ProofLinks({ request, detail, showsChecks }: Props) {
	const { t } = useTranslation();
	const note = detail?.proofs.at(-1)?.note;
	return (
		<View style={styles.links}>
			{request.proofLinks.map((link) => (
				<Fragment key={link.url}>
					<ProofLinkRow link={link} showsChecks={showsChecks} />
					<Divider />
				</Fragment>
			))}
			{note && (
				<Text style={styles.note}>{t("requests.quote", { text: note })}</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	links: { marginTop: -theme.spacing.sm },
	note: { paddingTop: 12 },
}));
