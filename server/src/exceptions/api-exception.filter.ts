import {
	type ArgumentsHost,
	Catch,
	type ExceptionFilter,
} from "@nestjs/common";
import type { Response } from "express";
import { toApiException } from "./to-api-exception";

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
	catch(error: unknown, host: ArgumentsHost): void {
		const response = host.switchToHttp().getResponse<Response>();
		const exception = toApiException(error, response.req.id);
		if (response.headersSent) {
			response.destroy();
			return;
		}
		const { code, message, details, headers } = exception;
		const statusCode = exception.getStatus();
		response
			.status(statusCode)
			.set(headers)
			.type("json")
			.send({ statusCode, code, message, ...details });
	}
}
