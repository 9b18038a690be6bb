import { Injectable, type OnModuleInit } from "@nestjs/common";
import { DiscoveryService, MetadataScanner, Reflector } from "@nestjs/core";
import type { CronItem } from "graphile-worker";
import { redactError } from "../logging/redact-error";
import { JobTaskMetadata } from "./job-task.decorator";

type TaskHandler = (payload: unknown) => Promise<void>;

/** Collects the methods that carry `@JobTask`. */
@Injectable()
export class TaskRegistry implements OnModuleInit {
	readonly taskList: Record<string, TaskHandler> = {};
	readonly cronItems: CronItem[] = [];

	constructor(
		private readonly discovery: DiscoveryService,
		private readonly scanner: MetadataScanner,
		private readonly reflector: Reflector,
	) {}

	onModuleInit(): void {
		for (const { instance } of this.discovery.getProviders()) {
			const prototype = instance ? Object.getPrototypeOf(instance) : null;
			for (const methodName of this.scanner.getAllMethodNames(prototype)) {
				this.registerMethod(instance, prototype[methodName]);
			}
		}
	}

	private registerMethod(instance: object, method: TaskHandler): void {
		const task = this.reflector.get(JobTaskMetadata, method);
		if (!task) {
			return;
		}
		this.taskList[task.name] = async (payload) => {
			try {
				await method.call(instance, payload);
			} catch (error) {
				// The worker logs the error and stores it with the job.
				throw redactError(error);
			}
		};
		if (task.cron) {
			// The next occurrence is the retry.
			const options = { maxAttempts: 1, jobKey: task.name };
			this.cronItems.push({ task: task.name, match: task.cron, options });
		}
	}
}
