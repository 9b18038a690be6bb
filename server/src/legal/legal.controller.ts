import { Controller, Get, Param } from "@nestjs/common";
import { ApiParam } from "@nestjs/swagger";
import { Public } from "../auth/auth.decorators";
import { RecordNotFoundException } from "../exceptions/api-exception";
import { html } from "../page/html";
import { HtmlPage, renderPage } from "../page/page-layout";
import { Settings } from "../settings/settings";
import { LegalDocumentResponse } from "./models/legal.response";
import { getPrivacyPolicy } from "./privacy-policy";
import { getTerms } from "./terms";

const DOCUMENTS = new Map([
	["terms", getTerms],
	["privacy", getPrivacyPolicy],
]);
const DATE_FORMAT = new Intl.DateTimeFormat("en", {
	dateStyle: "long",
	timeZone: "UTC",
});

@Controller()
export class LegalController {
	constructor(private readonly settings: Settings) {}

	@Public()
	@Get("legal/:document")
	@ApiParam({
		name: "document",
		enum: [...DOCUMENTS.keys()],
		enumName: "LegalDocumentName",
	})
	getDocument(@Param("document") name: string): LegalDocumentResponse {
		const getDocument = DOCUMENTS.get(name);
		if (!getDocument) {
			throw new RecordNotFoundException("legal document", name);
		}
		return getDocument(this.settings);
	}

	@Public()
	@Get("terms")
	@HtmlPage()
	getTermsPage(): string {
		return renderDocument(getTerms(this.settings));
	}

	@Public()
	@Get("privacy")
	@HtmlPage()
	getPrivacyPage(): string {
		return renderDocument(getPrivacyPolicy(this.settings));
	}
}

function renderDocument({ title, updatedOn, sections }: LegalDocumentResponse) {
	const body = html`
		<p class="muted">Last updated ${DATE_FORMAT.format(new Date(updatedOn))}</p>
		${sections.map(
			({ heading, paragraphs }) =>
				html`<h2>${heading}</h2>${paragraphs.map((text) => html`<p>${text}</p>`)}`,
		)}`;
	return renderPage({ title, body });
}
