import { hash, verify } from "@node-rs/argon2";

// NFKC, so that a password matches however a keyboard composes its accents.
// The library's default is Argon2id with OWASP's parameters.
export function hashPassword(password: string): Promise<string> {
	return hash(password.normalize("NFKC"));
}

export function verifyPassword(passwordHash: string, password: string) {
	return verify(passwordHash, password.normalize("NFKC"));
}
