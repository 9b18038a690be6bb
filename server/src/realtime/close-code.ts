export enum CloseCode {
	GoingAway = 1001,
	InternalError = 1011,
	/** Events may have been lost. The client catches up when it reconnects. */
	Resynchronize = 1013,
	Unauthorized = 4401,
	Suspended = 4403,
	AuthTimeout = 4408,
}
