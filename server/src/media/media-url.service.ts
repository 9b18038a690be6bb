import { createHmac, timingSafeEqual } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { Clock } from "../clock/clock";
import { HOUR_MS } from "../clock/durations";
import { Settings } from "../settings/settings";

const AUDIO_WINDOW_MS = 6 * HOUR_MS;

@Injectable()
export class MediaUrlService {
	constructor(
		private readonly settings: Settings,
		private readonly clock: Clock,
	) {}

	getImageUrl(id: string): string;
	getImageUrl(id: string | null): string | null;
	getImageUrl(id: string | null): string | null {
		return id && `${this.settings.publicUrl}/media/images/${id}`;
	}

	/**
	 * The URL is the same throughout a window, so that caches hold, and it
	 * outlives that window by another, so that it never expires on arrival.
	 */
	getAudioUrl({ id, extension }: { id: string; extension: string }): string {
		const window = Math.floor(this.clock.now().getTime() / AUDIO_WINDOW_MS);
		const expires = (window + 2) * AUDIO_WINDOW_MS;
		const fileName = `${id}.${extension}`;
		const signature = this.signAudio(fileName, expires);
		return `${this.settings.publicUrl}/media/audio/${fileName}?expires=${expires}&signature=${signature}`;
	}

	verifyAudioUrl(fileName: string, expires: number, signature: string) {
		const expected = Buffer.from(this.signAudio(fileName, expires));
		const actual = Buffer.from(signature);
		return (
			expires > this.clock.now().getTime() &&
			actual.length === expected.length &&
			timingSafeEqual(actual, expected)
		);
	}

	private signAudio(fileName: string, expires: number): string {
		return createHmac("sha256", this.settings.signingSecret)
			.update(`audio:${fileName}:${expires}`)
			.digest("base64url");
	}
}
