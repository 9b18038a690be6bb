import "reflect-metadata";
import { plainToInstance } from "class-transformer";
import { type ValidationError, validateSync } from "class-validator";
import { StartupError } from "../exceptions/startup-error";
import { Settings } from "./settings";

export type Environment = Record<string, string | undefined>;

/** @throws StartupError naming each variable that is missing or invalid. */
export function loadSettings(environment: Environment): Settings {
	const properties = Object.entries(environment)
		.filter(([name, value]) => /^[A-Z_]+$/.test(name) && value)
		.map(([name, value]) => [toPropertyName(name), value]);
	const settings = plainToInstance(Settings, Object.fromEntries(properties), {
		enableImplicitConversion: true,
	});
	const errors = validateSync(settings, { whitelist: true });
	if (errors.length > 0) {
		const lines = errors.map(describeError).join("\n");
		throw new StartupError(`Invalid settings (see .env.example):\n${lines}`);
	}
	return settings;
}

function toPropertyName(variableName: string): string {
	return variableName
		.toLowerCase()
		.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
}

// The value is left out of the message, because it may be a secret.
function describeError({ property, value, constraints }: ValidationError) {
	const variableName = property.replace(/[A-Z]/g, "_$&").toUpperCase();
	const [message] = Object.values(constraints ?? {});
	const problem =
		value === undefined ? "is not set" : message.replace(`${property} `, "");
	return `  ${variableName} ${problem}`;
}
