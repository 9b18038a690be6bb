import type { Readable, Writable } from "node:stream";

/**
 * Lets all uploads together parse one chunk per turn of the event loop. Each
 * would otherwise parse its own on every turn, and other calls, which take
 * several turns, would slow down with the number of uploads.
 */
export class UploadScheduler {
	private readonly waitingParsers: Writable[] = [];

	/** A corked `parser` buffers its chunk, and backpressure pauses `request`. */
	pipeRequest(request: Readable, parser: Writable): void {
		request.on("data", () => {
			if (parser.writableCorked) return;
			parser.cork();
			this.waitingParsers.push(parser);
			if (this.waitingParsers.length === 1) this.scheduleTurn();
		});
		request.pipe(parser);
	}

	private scheduleTurn(): void {
		setImmediate(() => {
			const parser = this.waitingParsers.shift();
			if (this.waitingParsers.length > 0) this.scheduleTurn();
			parser?.uncork();
		});
	}
}
