import { isIPv6 } from "node:net";

const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/i;

/** An IPv4 address, or an IPv6 /64, since one client owns a whole /64. */
export function getClientNetwork(address: string): string {
	const unmapped = address.replace(IPV4_MAPPED_PREFIX, "");
	if (!isIPv6(unmapped)) {
		return unmapped;
	}
	const [head, tail = []] = unmapped
		.split("::")
		.map((groups) => groups.split(":").filter(Boolean));
	const zeros = Array<string>(8 - head.length - tail.length).fill("0");
	return [...head, ...zeros, ...tail]
		.slice(0, 4)
		.map((group) => Number.parseInt(group, 16).toString(16))
		.join(":");
}
