import { hashKey } from "@tanstack/react-query";

/** Sorts keys, and keeps undefined apart from null. */
function serializeValue(value: unknown): string {
	return hashKey([{ value }]);
}

/**
 * Returns the `fields` that differ from `initialFields`. A form can start from
 * cached data, so sending the others would undo an edit from another device.
 */
export function getChangedFields<Fields extends object>(
	fields: Fields,
	initialFields: Fields,
): Partial<Fields> {
	const changedFields: Partial<Fields> = {};
	for (const name in fields) {
		if (serializeValue(fields[name]) !== serializeValue(initialFields[name])) {
			changedFields[name] = fields[name];
		}
	}
	return changedFields;
}
