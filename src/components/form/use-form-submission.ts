import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import {
	type FieldPath,
	type FieldValues,
	get,
	type UseFormReturn,
} from "react-hook-form";
import { ApiError } from "~/api/error";
import { getErrorMessage, getFieldErrorMessage } from "~/api/error-message";
import { useIsOffline } from "~/hooks/offline";
import { playErrorHaptic } from "~/primitives/haptics";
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
	isSaved: boolean;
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
	const isOffline = useIsOffline();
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
			for (const { name, code } of getFieldErrors(error)) {
				form.setError(name, { message: getFieldErrorMessage(code) });
			}
		},
		onSettled: () => {
			isSavingRef.current = false;
		},
	});

	function saveValues(values: Values) {
		// The return key submits too, and is not disabled with the button.
		if (isOffline || isSavingRef.current) return;
		isSavingRef.current = true;
		mutation.mutate(values, {
			onSuccess: (result) => {
				liftDiscardGuard();
				onSaved?.(result);
			},
		});
	}

	const { error } = mutation;

	// A locked field takes no focus, so this waits for the render that unlocks the form.
	const focusRefusedField = useEffectEvent((saveError: Error | null) => {
		const [firstError] = getFieldErrors(saveError);
		if (firstError) form.setFocus(firstError.name);
	});
	useEffect(() => focusRefusedField(error), [error]);

	return {
		submit: () => void form.handleSubmit(saveValues, playErrorHaptic)(),
		isSubmitting: mutation.isPending,
		isSaved: mutation.isSuccess,
		hasInvalidFields: Object.keys(errors).length > 0,
		errorMessage:
			error && getFieldErrors(error).length === 0
				? getErrorMessage(error)
				: undefined,
	};
}
