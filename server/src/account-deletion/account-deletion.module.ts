import { Module } from "@nestjs/common";
import { AuthModule } from "../auth/auth.module";
import { RequestModule } from "../request/request.module";
import { SongModule } from "../song/song.module";
import { AccountDeletionController } from "./account-deletion.controller";
import { AccountDeletionService } from "./account-deletion.service";

@Module({
	imports: [AuthModule, SongModule, RequestModule],
	controllers: [AccountDeletionController],
	providers: [AccountDeletionService],
})
export class AccountDeletionModule {}
