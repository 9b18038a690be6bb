import { createServer } from "node:http";
import { WebSocket, WebSocketServer } from "ws";
import { listenOnLoopback } from "~test/server/listen";
import { openSocket } from "./socket";

it("reports the opening, the frames and the close code in order", async () => {
	Object.assign(globalThis, { WebSocket });
	const server = createServer();
	new WebSocketServer({ server }).on("connection", (peer) =>
		peer.on("message", (data) => {
			peer.send(`echo ${data}`);
			peer.close(4001);
		}),
	);
	const port = await listenOnLoopback(server);
	const events: string[] = [];

	const closeCode = await new Promise((resolve) => {
		const socket = openSocket(`ws://127.0.0.1:${port}`, {
			onOpen: () => {
				events.push("open");
				socket.send("hello");
			},
			onMessage: (text) => events.push(text),
			onClose: resolve,
		});
	});
	server.close();

	expect([...events, closeCode]).toEqual(["open", "echo hello", 4001]);
});
