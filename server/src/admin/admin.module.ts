import { Module } from "@nestjs/common";
import { PaymentModule } from "../payment/payment.module";
import { SongRemovalModule } from "../song-removal/song-removal.module";
import { AdminService } from "./admin.service";

@Module({
	imports: [PaymentModule, SongRemovalModule],
	providers: [AdminService],
})
export class AdminModule {}
