import { createHmac, timingSafeEqual } from "node:crypto";

/** Start `message` with its purpose, so that a signature serves only that. */
export function createSignature(secret: string, message: string): string {
	return createHmac("sha256", secret).update(message).digest("base64url");
}

export function verifySignature(
	secret: string,
	message: string,
	signature: string,
): boolean {
	const expected = Buffer.from(createSignature(secret, message));
	const actual = Buffer.from(signature);
	return actual.length === expected.length && timingSafeEqual(actual, expected);
}
