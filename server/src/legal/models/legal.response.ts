export class LegalSectionResponse {
	heading: string;
	paragraphs: string[];
}

export class LegalDocumentResponse {
	title: string;
	/** The date of the last revision, as YYYY-MM-DD. */
	updatedOn: string;
	sections: LegalSectionResponse[];
}
