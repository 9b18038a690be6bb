import { once } from "node:events";
import type { Server } from "node:net";

/** Listens on loopback and returns the port. Port 0 lets the system choose. */
export async function listenOnLoopback(server: Server, port = 0) {
	await once(server.listen(port, "127.0.0.1"), "listening");
	const address = server.address();
	if (!address || typeof address === "string") {
		throw new Error(`Expected a TCP address, received address=${address}`);
	}
	return address.port;
}
