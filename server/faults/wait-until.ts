import { MINUTE_MS } from "../src/clock/durations";

/** The bound is only reached by a failing test, so it is far above any delay. */
export const POLLING = { timeout: 8 * MINUTE_MS, interval: 50 };

export function waitUntil<Result>(getResult: () => Result | Promise<Result>) {
	return vi.waitUntil(getResult, POLLING);
}
