import { Module } from "@nestjs/common";
import { RequestModule } from "../request/request.module";
import { ProofController } from "./proof.controller";
import { ProofService } from "./proof.service";

@Module({
	imports: [RequestModule],
	controllers: [ProofController],
	providers: [ProofService],
	exports: [ProofService],
})
export class ProofModule {}
