import { Module } from "@nestjs/common";
import { RequestModule } from "../request/request.module";
import { DeadlineService } from "./deadline.service";

@Module({
	imports: [RequestModule],
	providers: [DeadlineService],
	exports: [DeadlineService],
})
export class DeadlineModule {}
