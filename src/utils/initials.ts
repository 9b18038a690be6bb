/** Returns the first letters of the first and last words of `fullName`. */
export function getInitials(fullName: string): string {
	const [first = "", ...others] = fullName
		.split(/\s+/)
		.flatMap((word) => word.match(/[\p{L}\p{N}]\p{M}*/u) ?? []);
	return `${first}${others.at(-1) ?? ""}`.toUpperCase();
}
