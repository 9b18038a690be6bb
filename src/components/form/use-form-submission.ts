import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import {
	type FieldPath,
	type FieldValues,
	get,
	type UseFormReturn,
} from "react-hook-form";
import { ApiError } from "~/api/error";
import { playErrorHaptic } from "~/primitives/haptics";
import { getErrorMessage, getFieldErrorMessage } from "~/utils/error-message";
import { useDiscardGuard } from "./use-discard-guard";

type Options<Values extends FieldValues, Result> = {
	/** Sends the valid values. */
	save: (values: Values) => Promise<Result>;
	/** Runs after `save`, unless the screen has closed meanwhile. */
	onSaved?: (result: Result) => void;
	/** Maps the server's field names to the form's, where they differ. */
	fieldNames?: Record<string, FieldPath<Values>>;
	/** False for a form that is quick to retype, such as Sign in. */
	confirmsDiscard?: boolean;
};

export type FormSubmission = {
	submit: () => void;
	isSubmitting: boolean;
	hasInvalidFields: boolean;
	/** The failure that belongs to no field. */
	errorMessage: string | undefined;
};

/** Validates and saves a form once at a time, and shows each refusal under its field. */
export function useFormSubmission<Values extends FieldValues, Result>(
	form: UseFormReturn<Values>,
	{
		save,
		onSaved,
		fieldNames = {},
		confirmsDiscard = true,
	}: Options<Values, Result>,
): FormSubmission {
	const { isDirty, errors } = form.formState;
	const liftDiscardGuard = useDiscardGuard(confirmsDiscard && isDirty);
	// State would update too late for a second tap in the same frame.
	const isSavingRef = useRef(false);

	function isFormField(name: string): name is FieldPath<Values> {
		return get(form.getValues(), name) !== undefined;
	}

	function getFieldErrors(error: unknown) {
		if (!(error instanceof ApiError)) return [];
		return Object.entries(error.fieldErrors).flatMap(([serverName, code]) => {
			const name = fieldNames[serverName] ?? serverName;
			return isFormField(name) ? [{ name, code }] : [];
		});
	}

	const mutation = useMutation({
		mutationFn: (values: Values) => save(values),
		onError: (error) => {
			playErrorHaptic();
			for (const [index, { name, code }] of getFieldErrors(error).entries()) {
				const message = getFieldErrorMessage(code);
				form.setError(name, { message }, { shouldFocus: index === 0 });
			}
		},
		onSettled: () => {
			isSavingRef.current = false;
		},
	});

	function saveValues(values: Values) {
		if (isSavingRef.current) return;
		isSavingRef.current = true;
		mutation.mutate(values, {
			onSuccess: (result) => {
				liftDiscardGuard();
				onSaved?.(result);
			},
		});
	}

	const { error } = mutation;
	return {
		submit: () => void form.handleSubmit(saveValues, playErrorHaptic)(),
		isSubmitting: mutation.isPending,
		hasInvalidFields: Object.keys(errors).length > 0,
		errorMessage:
			error && getFieldErrors(error).length === 0
				? getErrorMessage(error)
				: undefined,
	};
}
