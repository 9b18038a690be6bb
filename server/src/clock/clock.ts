/** The source of all business time. SQL's now() is not used for it. */
export class Clock {
	now(): Date {
		return new Date();
	}
}
