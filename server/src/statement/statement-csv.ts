import { stringify } from "csv-stringify/sync";
import type { RequestParty } from "../request/request.constants";

type StatementRow = {
	requestId: string;
	paidAt: Date | null;
	title: string;
	artist: string;
	otherPartyName: string;
	amountCents: number;
	feeCents: number;
	currency: string;
};

const SONG_HEADERS = { date: "Date (UTC)", title: "Song", artist: "Artist" };
const REFERENCE_HEADERS = { currency: "Currency", requestId: "Reference" };

const HEADERS: Record<RequestParty, Record<string, string>> = {
	owner: {
		...SONG_HEADERS,
		otherPartyName: "Influencer",
		amount: "Paid to influencer",
		fee: "Service fee",
		total: "Total charged",
		...REFERENCE_HEADERS,
	},
	influencer: {
		...SONG_HEADERS,
		otherPartyName: "Song owner",
		amount: "Amount received",
		...REFERENCE_HEADERS,
	},
};

const formatCents = (cents: number) => (cents / 100).toFixed(2);

export function formatStatement(party: RequestParty, rows: StatementRow[]) {
	const records = rows.map((row) => ({
		...row,
		date: row.paidAt?.toISOString().slice(0, 10),
		amount: formatCents(row.amountCents),
		fee: formatCents(row.feeCents),
		total: formatCents(row.amountCents + row.feeCents),
	}));
	return stringify(records, {
		columns: HEADERS[party],
		header: true,
		// Without a byte order mark, Excel does not read the file as UTF-8.
		bom: true,
		// Quoted, so that a spreadsheet which splits on ";" finds no new cell.
		quoted_match: /[;\t\r\n]/,
		escape_formulas: true,
		record_delimiter: "windows",
	});
}
