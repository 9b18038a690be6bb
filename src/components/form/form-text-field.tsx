import { use } from "react";
import {
	type Control,
	type FieldPathByValue,
	type FieldValues,
	useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { KeyboardController } from "react-native-keyboard-controller";
import { TextField, type TextFieldProps } from "~/primitives/text-field";
import { cleanText, countCharacters } from "~/utils/input/text";
import { IsFormLockedContext } from "./form-context";

export type FormTextFieldProps<Values extends FieldValues> = TextFieldProps & {
	control: Control<Values>;
	name: FieldPathByValue<Values, string>;
	/** Shows a counter. Longer text is kept and refused, never cut. */
	characterLimit?: number;
};

/** Return moves to the next field, unless the field is multiline or has `onSubmitEditing`. */
export function FormTextField<Values extends FieldValues>({
	control,
	name,
	characterLimit,
	...props
}: FormTextFieldProps<Values>) {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ control, name });
	const isLocked = use(IsFormLockedContext);
	const returnKeyProps: Partial<TextFieldProps> = props.onSubmitEditing
		? { returnKeyType: "done" }
		: {
				returnKeyType: "next",
				submitBehavior: "submit",
				onSubmitEditing: () => KeyboardController.setFocusTo("next"),
			};
	const counter =
		characterLimit === undefined
			? undefined
			: t("common.characterCount", {
					used: countCharacters(cleanText(field.value)),
					maximum: characterLimit,
				});

	return (
		<TextField
			{...(props.multiline ? {} : returnKeyProps)}
			ref={field.ref}
			value={field.value}
			readOnly={isLocked}
			onChangeText={field.onChange}
			onBlur={field.onBlur}
			errorMessage={fieldState.error?.message}
			counter={counter}
			{...props}
		/>
	);
}
