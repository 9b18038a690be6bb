import {
	mkdir,
	open,
	readdir,
	rename,
	rm,
	stat,
	writeFile,
} from "node:fs/promises";
import path from "node:path";
import { Injectable } from "@nestjs/common";
import { Settings } from "../settings/settings";

/** Beside the stored files, so that storing an upload is a rename. */
export function getIncomingDirectory(settings: Settings): string {
	return path.resolve(settings.mediaDirectory, "incoming");
}

export const getAudioFileName = (extension: string) => `audio.${extension}`;
export const getImageFileName = (width: number) => `${width}.webp`;

/** One directory per media row, sharded by the first digits of its ID. */
@Injectable()
export class MediaStorage {
	constructor(private readonly settings: Settings) {}

	getDirectory(id: string): string {
		return path.resolve(this.settings.mediaDirectory, id.slice(0, 2), id);
	}

	async writeFile(id: string, fileName: string, content: Buffer) {
		await writeFile(await this.createPath(id, fileName), content, {
			flush: true,
		});
	}

	async moveFile(id: string, fileName: string, sourcePath: string) {
		// Flushed, so that a power failure cannot leave a song with truncated audio.
		const file = await open(sourcePath, "r+");
		await file.sync().finally(() => file.close());
		await rename(sourcePath, await this.createPath(id, fileName));
	}

	async deleteFiles(id: string): Promise<void> {
		await rm(this.getDirectory(id), { recursive: true, force: true });
	}

	/** Removes what a killed instance was receiving. */
	async deleteIncomingFiles(modifiedBefore: Date): Promise<void> {
		const directory = getIncomingDirectory(this.settings);
		for (const fileName of await readdir(directory)) {
			const filePath = path.join(directory, fileName);
			// A finished upload moves its file away at any moment.
			const stats = await stat(filePath).catch(() => undefined);
			if (stats && stats.mtime < modifiedBefore) {
				await rm(filePath, { force: true });
			}
		}
	}

	private async createPath(id: string, fileName: string): Promise<string> {
		await mkdir(this.getDirectory(id), { recursive: true });
		return path.join(this.getDirectory(id), fileName);
	}
}
