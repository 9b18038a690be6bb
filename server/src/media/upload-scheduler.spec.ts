import { once } from "node:events";
import { PassThrough, Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { setImmediate } from "node:timers/promises";
import { UploadScheduler } from "./upload-scheduler";

it("passes each upload on whole and in order", async () => {
	const scheduler = new UploadScheduler();
	const chunks = ["a", "b", "c"].map((letter) => letter.repeat(70_000));
	const parsers = [new PassThrough(), new PassThrough()];

	for (const parser of parsers)
		scheduler.pipeRequest(Readable.from(chunks), parser);

	expect(await Promise.all(parsers.map(text))).toEqual([
		chunks.join(""),
		chunks.join(""),
	]);
});

it("serves one upload per turn of the event loop", async () => {
	const scheduler = new UploadScheduler();
	const parsers = [new PassThrough(), new PassThrough()];
	for (const parser of parsers) {
		const request = new PassThrough();
		scheduler.pipeRequest(request, parser);
		request.write("chunk");
	}

	await once(parsers[0], "readable");
	const lengthsAfterFirstTurn = parsers.map((parser) => parser.readableLength);
	await setImmediate();

	expect(lengthsAfterFirstTurn).toEqual([5, 0]);
	expect(parsers[1].readableLength).toBe(5);
});
