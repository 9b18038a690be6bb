import { networkInterfaces } from "node:os";
import path from "node:path";
import concurrently from "concurrently";

function getLanAddress() {
	const address = Object.values(networkInterfaces())
		.flat()
		.find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
	return address?.address ?? "localhost";
}

const port = process.env.PORT ?? "4000";
const expoPort = process.env.EXPO_PORT ?? "8081";
const publicUrl = process.env.PUBLIC_URL ?? `http://${getLanAddress()}:${port}`;
const isLoopback = ["localhost", "127.0.0.1"].includes(
	new URL(publicUrl).hostname,
);

const { result } = concurrently(
	[
		{
			name: "server",
			command: "npm run dev --prefix server",
			env: { PORT: port, PUBLIC_URL: publicUrl },
		},
		{
			name: "app",
			command: `expo start dev --dev-client --port ${expoPort} --host ${isLoopback ? "localhost" : "lan"}`,
			env: { EXPO_PUBLIC_API_URL: publicUrl },
			// Expo prints its QR code and takes key commands only on a terminal of its own.
			raw: true,
		},
	],
	{ cwd: path.join(__dirname, ".."), killOthersOn: ["failure", "success"] },
);

result.catch(() => {
	process.exitCode = 1;
});
