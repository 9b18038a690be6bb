import { Reflector } from "@nestjs/core";

type TaskOptions = {
	/** A five-field crontab pattern in UTC. One instance runs each occurrence. */
	cron?: string;
};

export const JobTaskMetadata = Reflector.createDecorator<
	TaskOptions & { name: string }
>();

/** Makes a provider's method the task that runs the jobs called `name`. */
export function JobTask(name: string, options?: TaskOptions): MethodDecorator {
	return JobTaskMetadata({ name, ...options });
}
