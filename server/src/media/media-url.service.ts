import { Injectable } from "@nestjs/common";
import { Clock } from "../clock/clock";
import { HOUR_MS } from "../clock/durations";
import { Settings } from "../settings/settings";
import { createSignature, verifySignature } from "../signature/signature";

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
		const signature = createSignature(
			this.settings.signingSecret,
			getSignedMessage(fileName, expires),
		);
		return `${this.settings.publicUrl}/media/audio/${fileName}?expires=${expires}&signature=${signature}`;
	}

	verifyAudioUrl(fileName: string, expires: number, signature: string) {
		const message = getSignedMessage(fileName, expires);
		return (
			expires > this.clock.now().getTime() &&
			verifySignature(this.settings.signingSecret, message, signature)
		);
	}
}

function getSignedMessage(fileName: string, expires: number): string {
	return `audio:${fileName}:${expires}`;
}
