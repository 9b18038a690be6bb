import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";
import { promisify } from "node:util";
import { listenOnLoopback } from "~test/server/listen";

const DEV_DIRECTORY = path.join(__dirname, "../../dev");
const BUILD_DIRECTORY = path.join(DEV_DIRECTORY, "dist");

/** Chromium infers the other types from the content. */
const CONTENT_TYPES: Record<string, string> = {
	".html": "text/html; charset=utf-8",
	".js": "text/javascript; charset=utf-8",
	".css": "text/css",
	".svg": "image/svg+xml",
};

export async function exportWebBuild() {
	await promisify(execFile)(
		"npx",
		["expo", "export", "--platform", "web", "--no-minify"],
		{
			cwd: DEV_DIRECTORY,
			env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
		},
	);
}

/** Serves index.html for every path that names no file, as a single-page app needs. */
export async function serveWebBuild() {
	const server = createServer(async (request, response) => {
		const { pathname } = new URL(request.url ?? "/", "http://localhost");
		const filePath = path.extname(pathname) ? pathname : "index.html";
		try {
			const content = await readFile(path.join(BUILD_DIRECTORY, filePath));
			const contentType = CONTENT_TYPES[path.extname(filePath)];
			response.writeHead(
				200,
				contentType ? { "Content-Type": contentType } : {},
			);
			response.end(content);
		} catch {
			response.writeHead(404).end();
		}
	});
	const port = await listenOnLoopback(server);
	return { url: `http://127.0.0.1:${port}`, server };
}
