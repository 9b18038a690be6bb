import { getStringAsync } from "expo-clipboard";
import { type UseFormReturn, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FormTextField } from "~/components/form/form-text-field";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { AddIcon, ClearIcon, PasteIcon } from "~/primitives/icons";
import { showErrorToast } from "~/primitives/toast";
import { extractLinks } from "~/utils/input/link";
import {
	getFilledLinks,
	isBlank,
	type ProofValues,
	proofLimits,
} from "./schema";

const MAXIMUM_LINK_COUNT = proofLimits.urls.maxItems;

export function LinkFields({ form }: { form: UseFormReturn<ProofValues> }) {
	const { t } = useTranslation();
	const { control } = form;
	const { fields, append, remove } = useFieldArray({
		control,
		name: "links",
	});

	function setLink(index: number, url: string) {
		const name = `links.${index}.url` as const;
		form.setValue(name, url, {
			shouldDirty: true,
			shouldValidate: form.getFieldState(name).invalid,
		});
	}

	/** Fills the blank fields first, and adds fields for the rest. */
	function addLinks(urls: string[]) {
		const links = form.getValues("links");
		const blankIndexes = links.flatMap((link, index) =>
			isBlank(link) ? index : [],
		);
		const capacity = blankIndexes.length + MAXIMUM_LINK_COUNT - links.length;
		for (const [urlIndex, url] of urls.slice(0, capacity).entries()) {
			const blankIndex = blankIndexes[urlIndex];
			if (blankIndex === undefined) append({ url }, { shouldFocus: false });
			else setLink(blankIndex, url);
		}
		if (urls.length > capacity) {
			showErrorToast(
				t("requests.proof.tooManyPasted", { maximum: MAXIMUM_LINK_COUNT }),
			);
		}
	}

	function omitEnteredUrls(urls: string[]): string[] {
		const enteredUrls = getFilledLinks(form.getValues("links")).map(
			({ url }) => url,
		);
		return urls.filter((url) => !enteredUrls.includes(url));
	}

	async function pasteLinks() {
		// Reading fails when the user refuses the system's paste prompt.
		const pastedUrls = extractLinks(await getStringAsync().catch(() => ""));
		const newUrls = omitEnteredUrls(pastedUrls);
		if (pastedUrls.length === 0) {
			showErrorToast(t("requests.proof.nothingToPaste"));
		} else if (newUrls.length === 0) {
			showErrorToast(t("fieldErrors.duplicate"));
		} else {
			addLinks(newUrls);
		}
	}

	/** Reduces text that the keyboard pasted into a field to its links, one per field. */
	function changeLink(index: number, text: string) {
		const previousText = form.getValues(`links.${index}.url`);
		const isPasted = text.length - previousText.length > 1;
		const [url = text, ...otherUrls] = isPasted ? extractLinks(text) : [];
		setLink(index, url);
		addLinks(omitEnteredUrls(otherUrls));
	}

	return (
		<>
			{fields.map(({ id }, index) => (
				<FormTextField
					key={id}
					control={control}
					name={`links.${index}.url`}
					label={t("requests.proof.link", { number: index + 1 })}
					placeholder={t("requests.proof.linkPlaceholder")}
					inputMode="url"
					textContentType="URL"
					autoCapitalize="none"
					autoCorrect={false}
					onChangeText={(text) => changeLink(index, text)}
					trailing={
						fields.length > 1 && (
							<IconButton
								icon={ClearIcon}
								label={t("requests.proof.removeLink", { number: index + 1 })}
								onPress={() => remove(index)}
							/>
						)
					}
				/>
			))}
			<View style={styles.buttons}>
				<Button
					variant="outlined"
					size="small"
					icon={PasteIcon}
					label={t("requests.proof.paste")}
					onPress={() => void pasteLinks()}
					style={styles.button}
				/>
				{fields.length < MAXIMUM_LINK_COUNT && (
					<Button
						variant="outlined"
						size="small"
						icon={AddIcon}
						label={t("requests.proof.addLink")}
						onPress={() => append({ url: "" })}
						style={styles.button}
					/>
				)}
			</View>
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
	button: { flexGrow: 1 },
}));
