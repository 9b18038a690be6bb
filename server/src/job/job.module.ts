import { Module } from "@nestjs/common";
import { DiscoveryModule } from "@nestjs/core";
import { JobRunner } from "./job-runner";
import { TaskRegistry } from "./task-registry";

@Module({ imports: [DiscoveryModule], providers: [TaskRegistry, JobRunner] })
export class JobModule {}
