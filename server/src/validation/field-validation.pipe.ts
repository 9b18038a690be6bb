import {
	type ArgumentMetadata,
	BadRequestException,
	type ValidationError,
	ValidationPipe,
} from "@nestjs/common";
import {
	type FieldErrors,
	FieldErrorsException,
} from "../exceptions/api-exception";

const MAXIMUM_DEPTH = 5;
const FIELD_CODE_PATTERN = /^[a-z_]+$/;
const CODES_BY_CONSTRAINT: Record<string, string> = {
	min: "too_small",
	max: "too_large",
	minLength: "too_short",
	maxLength: "too_long",
	arrayMinSize: "required",
	arrayMaxSize: "too_many",
	arrayUnique: "duplicate",
};

/** Answers 422 with a code per field. A validator's `message` can be the code. */
export class FieldValidationPipe extends ValidationPipe {
	constructor() {
		super({
			transform: true,
			whitelist: true,
			stopAtFirstError: true,
			exceptionFactory: (errors) =>
				new FieldErrorsException(getFieldErrors(errors)),
		});
	}

	override async transform(value: unknown, metadata: ArgumentMetadata) {
		// class-transformer recurses without a limit, and class-validator accepts
		// an array in place of an object.
		if (
			metadata.type === "body" &&
			(Array.isArray(value) || exceedsDepth(value, MAXIMUM_DEPTH))
		) {
			throw new BadRequestException(
				`The body must be an object of at most ${MAXIMUM_DEPTH} levels`,
			);
		}
		return super.transform(value, metadata);
	}
}

function exceedsDepth(value: unknown, depth: number): boolean {
	if (typeof value !== "object" || value === null) {
		return false;
	}
	return (
		depth === 0 ||
		Object.values(value).some((child) => exceedsDepth(child, depth - 1))
	);
}

function getFieldErrors(errors: ValidationError[], prefix = ""): FieldErrors {
	const fieldErrors: FieldErrors = {};
	for (const error of errors) {
		const field = prefix + error.property;
		if (error.constraints) {
			fieldErrors[field] = getFieldCode(error.value, error.constraints);
		} else if (error.children) {
			Object.assign(fieldErrors, getFieldErrors(error.children, `${field}.`));
		}
	}
	return fieldErrors;
}

function getFieldCode(value: unknown, constraints: Record<string, string>) {
	if (value === undefined || value === null || value === "") {
		return "required";
	}
	const [[constraintName, message]] = Object.entries(constraints);
	if (FIELD_CODE_PATTERN.test(message)) {
		return message;
	}
	return CODES_BY_CONSTRAINT[constraintName] ?? "invalid";
}
