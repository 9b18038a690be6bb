import { Module } from "@nestjs/common";
import { AuthModule } from "../auth/auth.module";
import { RequestModule } from "../request/request.module";
import { SongRemovalModule } from "../song-removal/song-removal.module";
import { AccountDeletionController } from "./account-deletion.controller";
import { AccountDeletionService } from "./account-deletion.service";

@Module({
	imports: [AuthModule, SongRemovalModule, RequestModule],
	controllers: [AccountDeletionController],
	providers: [AccountDeletionService],
})
export class AccountDeletionModule {}
