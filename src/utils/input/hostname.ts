const LABEL = /^(?!-)[a-z\d\u00a1-\uffff-]{1,63}$/i;

/** Tests for a public DNS name, internationalized or not. An IP address is none. */
export function isHostname(text: string): boolean {
	const labels = text.split(".");
	const topLevelDomain = labels[labels.length - 1] ?? "";
	return (
		labels.length >= 2 &&
		labels.every((label) => LABEL.test(label) && !label.endsWith("-")) &&
		/^\D./.test(topLevelDomain)
	);
}
