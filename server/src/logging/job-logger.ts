import { Logger as NestLogger } from "@nestjs/common";
import { Logger } from "graphile-worker";

const logger = new NestLogger("Job");

export const jobLogger = new Logger(() => (level, message) => {
	if (level === "error") {
		logger.error(message);
	} else if (level === "warning") {
		logger.warn(message);
	}
});
