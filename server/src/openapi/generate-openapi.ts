import { writeFile } from "node:fs/promises";
import { NestFactory } from "@nestjs/core";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import { configureAppModule } from "../app.module";
import { ErrorResponse } from "../exceptions/models/error.response";
import { exitWithError } from "../exceptions/startup-error";
import { ServerEvents } from "../realtime/models/server-events.response";
import { Settings } from "../settings/settings";
import { ClientEvents } from "../socket/models/client-events.dto";

/** Runs from the output of `nest build`, where the Swagger plugin has run. */
async function generateOpenApi(): Promise<void> {
	// Preview mode creates no provider, so it needs no database and no settings.
	const app = await NestFactory.create(
		configureAppModule({ settings: new Settings() }),
		{ preview: true, logger: ["error"] },
	);
	const config = new DocumentBuilder()
		.setTitle("Cuebird API")
		.setDescription("Every error has the ErrorResponse schema.")
		.setVersion("1.0.0")
		.addBearerAuth()
		.addSecurityRequirements("bearer")
		.build();
	const document = SwaggerModule.createDocument(app, config, {
		extraModels: [ClientEvents, ServerEvents, ErrorResponse],
	});
	await writeFile("openapi.json", `${JSON.stringify(document, null, "\t")}\n`);
}

generateOpenApi().catch(exitWithError);
