import { createServer } from "node:http";
import type { Request, Response } from "express";
import { pinoHttp } from "pino-http";
import supertest from "supertest";
import { getLoggerOptions } from "./logging.module";

it.each([200, 500])(
	"logs a %i without the URL or the headers",
	async (statusCode) => {
		const lines: string[] = [];
		const logCall = pinoHttp(getLoggerOptions("info"), {
			write: (line) => lines.push(line),
		});
		const server = createServer((request, response) => {
			logCall(request as Request, response as Response);
			response.writeHead(statusCode).end();
		});

		const response = await supertest(server)
			.get("/licenses/secret?signature=secret")
			.auth("secret", { type: "bearer" });

		expect(JSON.parse(lines[0])).toMatchObject({
			statusCode,
			requestId: response.headers["x-request-id"],
		});
		expect(lines[0]).not.toContain("secret");
	},
);
