import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import helmet from "helmet";
import { Logger } from "nestjs-pino";
import { pinoHttp } from "pino-http";
import { type AppDependencies, configureAppModule } from "./app.module";
import { ApiExceptionFilter } from "./exceptions/api-exception.filter";
import { StablePrototypeAdapter } from "./express-adapter";
import { getLoggerOptions } from "./logging/logging.module";
import { FONT_DIRECTORY } from "./page/page-styles";
import { createSocketAdapter } from "./realtime/socket-adapter";
import { FieldValidationPipe } from "./validation/field-validation.pipe";

/** Builds the server for every entry point. The database must be migrated. */
export async function createApp(
	dependencies: AppDependencies,
): Promise<NestExpressApplication> {
	const app = await NestFactory.create<NestExpressApplication>(
		configureAppModule(dependencies),
		new StablePrototypeAdapter(),
		{ bufferLogs: true, abortOnError: false },
	);
	app.useLogger(app.get(Logger));
	app.set("trust proxy", dependencies.settings.trustedProxyCount);
	app.set("etag", false);
	app.use(pinoHttp(getLoggerOptions(dependencies.settings.logLevel)));
	app.use(
		helmet({
			// Pages use relative URLs, and the proxy decides the scheme.
			contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
			// Media is protected by its URL, and is embedded by other origins.
			crossOriginResourcePolicy: { policy: "cross-origin" },
		}),
	);
	app.useStaticAssets(FONT_DIRECTORY, { prefix: "/fonts", maxAge: "30d" });
	app.useGlobalPipes(new FieldValidationPipe());
	app.useGlobalFilters(new ApiExceptionFilter());
	app.useWebSocketAdapter(createSocketAdapter(app));
	return app;
}
