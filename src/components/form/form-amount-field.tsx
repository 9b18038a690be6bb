import type { FieldValues } from "react-hook-form";
import { formatAmountInput, getCurrencySymbol } from "~/utils/format-number";
import { FormTextField, type FormTextFieldProps } from "./form-text-field";

export function FormAmountField<Values extends FieldValues>({
	currency,
	...props
}: FormTextFieldProps<Values> & { currency: string }) {
	return (
		<FormTextField
			prefix={getCurrencySymbol(currency)}
			placeholder={formatAmountInput(0)}
			inputMode="decimal"
			{...props}
		/>
	);
}
