import { randomUUID } from "node:crypto";
import { Module } from "@nestjs/common";
import type { Request, Response } from "express";
import { LoggerModule } from "nestjs-pino";
import type { Options } from "pino-http";
import { Settings } from "../settings/settings";

/** Logs the route's pattern, never the URL, which can carry a credential. */
export function getLoggerOptions(level: string): Options<Request, Response> {
	const describeCall = (
		request: Request,
		response: Response,
		{ responseTime }: { responseTime: number },
	) => ({
		method: request.method,
		route: request.route?.path,
		statusCode: response.statusCode,
		responseTime,
	});
	return {
		level,
		quietReqLogger: true,
		quietResLogger: true,
		// The default would serialize each request's headers, only to drop them.
		wrapSerializers: false,
		serializers: { req: () => undefined },
		customAttributeKeys: { reqId: "requestId" },
		genReqId: (_request, response) => {
			const requestId = randomUUID();
			response.setHeader("X-Request-Id", requestId);
			return requestId;
		},
		customSuccessObject: describeCall,
		customErrorObject: (request, response, _error, fields) =>
			describeCall(request, response, fields),
	};
}

@Module({
	imports: [
		LoggerModule.forRootAsync({
			inject: [Settings],
			useFactory: (settings: Settings) => ({
				pinoHttp: { level: settings.logLevel },
				// createApp() logs the calls. This module's middleware would add an
				// AsyncLocalStorage, which slows every promise of the process.
				forRoutes: [],
			}),
		}),
	],
})
export class LoggingModule {}
