export class StatementResponse {
	/** A CSV download that needs no token, and expires in five minutes. */
	url: string;
}
