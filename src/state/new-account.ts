let newAccountId: string | null = null;

export function markNewAccount(userId: string): void {
	newAccountId = userId;
}

/** Returns true once after `userId` has signed up. */
export function consumeNewAccount(userId: string): boolean {
	const isNew = newAccountId === userId;
	newAccountId = null;
	return isNew;
}
