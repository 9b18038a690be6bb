// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const limits = {} as const;

export const enumValues = {
	"PaymentStatus": [
		"none",
		"pending",
		"active",
		"restricted"
	]
} as const;
