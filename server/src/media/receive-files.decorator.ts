import {
	applyDecorators,
	BadRequestException,
	type CallHandler,
	type ExecutionContext,
	HttpException,
	mixin,
	type NestInterceptor,
	type Type,
	UseInterceptors,
} from "@nestjs/common";
import { ApiConsumes } from "@nestjs/swagger";

/**
 * Runs one of Nest's file interceptors, which reports a cut-off upload and some
 * malformed ones as server errors. Only a failed system call is the server's.
 */
export function ReceiveFiles(BaseInterceptor: Type<NestInterceptor>) {
	class UploadInterceptor extends BaseInterceptor {
		override async intercept(context: ExecutionContext, next: CallHandler) {
			try {
				// Resolves before the route's handler runs, so its errors pass by.
				return await super.intercept(context, next);
			} catch (error) {
				throw error instanceof HttpException || "syscall" in Object(error)
					? error
					: new BadRequestException("The upload is incomplete or malformed");
			}
		}
	}
	return applyDecorators(
		UseInterceptors(mixin(UploadInterceptor)),
		ApiConsumes("multipart/form-data"),
	);
}
