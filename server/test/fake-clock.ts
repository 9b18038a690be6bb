import { Clock } from "../src/clock/clock";

/**
 * Starts at the real time and ticks one millisecond per reading, so that
 * records created in turn have distinct, ordered times.
 */
export class FakeClock extends Clock {
	private time = Date.now();

	override now(): Date {
		this.time += 1;
		return new Date(this.time);
	}

	advance(milliseconds: number): void {
		this.time += milliseconds;
	}
}
