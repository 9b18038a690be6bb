import { Module } from "@nestjs/common";
import { SongModule } from "../song/song.module";
import { FeeController } from "./fee.controller";

@Module({ imports: [SongModule], controllers: [FeeController] })
export class FeeModule {}
