import { Module } from "@nestjs/common";
import { RequestModule } from "../request/request.module";
import { PaymentAccountModule } from "./account/payment-account.module";
import { PaymentController } from "./payment.controller";
import { PaymentService } from "./payment.service";
import { PaymentRecordService } from "./payment-record.service";
import { ReconciliationService } from "./reconciliation.service";
import { ResolutionService } from "./resolution.service";
import { SettlementService } from "./settlement.service";

@Module({
	imports: [PaymentAccountModule, RequestModule],
	controllers: [PaymentController],
	providers: [
		PaymentService,
		PaymentRecordService,
		SettlementService,
		ReconciliationService,
		ResolutionService,
	],
	exports: [ResolutionService],
})
export class PaymentModule {}
