// The projects' Babel preset targets a phone; this file runs in plain Node.
const { require: requireTypeScript } = require("tsx/cjs/api");

module.exports = async () => {
	const { startServer } = requireTypeScript(
		"../server/start-server.ts",
		__filename,
	);
	globalThis.stopServer = await startServer();
};
