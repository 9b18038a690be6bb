import { Module } from "@nestjs/common";
import { PaymentModule } from "../payment/payment.module";
import { SongModule } from "../song/song.module";
import { AdminService } from "./admin.service";

@Module({ imports: [PaymentModule, SongModule], providers: [AdminService] })
export class AdminModule {}
