import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

type Target = { host: string; port: number };

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;

/** Forwards each loopback connection to the address that `getTarget` gives. */
export async function startTcpProxy(getTarget: () => Target | Promise<Target>) {
	const clients = new Set<Socket>();
	let pendingDrop: { pattern: RegExp; onDrop: () => void } | undefined;

	const server = createServer({ noDelay: true }, async (client) => {
		clients.add(client);
		client.on("close", () => clients.delete(client));
		client.on("error", () => client.destroy());
		const upstream = connect({ ...(await getTarget()), noDelay: true });
		client.on("data", (chunk) => {
			if (pendingDrop?.pattern.test(chunk.toString("latin1"))) {
				pendingDrop.onDrop();
				pendingDrop = undefined;
				upstream.destroy();
			}
		});
		pipeline(client, upstream, client, () => client.destroy());
	});
	await once(server.listen(0, "127.0.0.1"), "listening");

	function dropConnections(): void {
		for (const client of clients) {
			client.destroy();
		}
	}

	return {
		host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
		dropConnections,
		/** Drops the next connection that sends `pattern`, before forwarding it. */
		dropNextMatch(pattern: RegExp): Promise<void> {
			return new Promise((onDrop) => {
				pendingDrop = { pattern, onDrop };
			});
		},
		async close(): Promise<void> {
			server.close();
			dropConnections();
			await once(server, "close");
		},
	};
}

/** A proxy in front of one database, so that only its connections are dropped. */
export async function startDatabaseProxy(databaseUrl: string) {
	const url = new URL(databaseUrl);
	const target = { host: url.hostname, port: Number(url.port || 5432) };
	const proxy = await startTcpProxy(() => target);
	url.host = proxy.host;
	return { ...proxy, databaseUrl: url.href };
}
