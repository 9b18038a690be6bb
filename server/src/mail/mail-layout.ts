import path from "node:path";
import { html } from "../page/html";

/** Every field is plain text. The subject is also the heading. */
export type MailContent = {
	subject: string;
	paragraphs: string[];
	/** Shown large, to be typed into the app. */
	code?: string;
	action?: { label: string; url: string };
	footnote?: string;
};

type Sender = { operatorName: string; operatorEmail: string };

/** Attached rather than linked, so that opening a mail makes no request. */
export const MARK_ATTACHMENT = {
	cid: "mark@cuebird",
	path: path.join(__dirname, "mark.png"),
};

export function renderMailText(content: MailContent, sender: Sender): string {
	const { paragraphs, code, action, footnote } = content;
	const link = action && `${action.label}: ${action.url}`;
	return [...paragraphs, code, link, footnote, getSignature(sender)]
		.filter(Boolean)
		.join("\n\n");
}

// Mail clients drop style sheets and SVG, so the layout is a table with inline styles.
export function renderMailHtml(content: MailContent, sender: Sender): string {
	const { subject, paragraphs, code, action, footnote } = content;
	return html`<!doctype html>
<html lang="en">
<head>
	<meta charset="utf-8">
	<meta name="viewport" content="width=device-width, initial-scale=1">
	<title>${subject}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#f3f1ee">
	<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:480px;table-layout:fixed;color:#1e1b1a;font:16px/24px Rubik,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;overflow-wrap:break-word">
		<tr><td style="padding:20px 24px;border-radius:16px 16px 0 0;background:#1e1b1a;color:#faf8f6;font-size:21px;font-weight:600"><img src="cid:${MARK_ATTACHMENT.cid}" width="28" height="28" alt="" style="margin-right:8px;vertical-align:middle">Cuebird</td></tr>
		<tr><td style="padding:28px 24px 12px;border-radius:0 0 16px 16px;background:#ffffff">
			<h1 style="margin:0 0 12px;font-size:22px;line-height:28px;font-weight:600">${subject}</h1>
			${paragraphs.map((text) => html`<p style="margin:0 0 16px">${text}</p>`)}
			${code && html`<p style="margin:0 0 16px;padding:20px 16px;border-radius:8px;background:#f3f1ee;font-size:32px;line-height:44px;font-weight:600;letter-spacing:8px;text-align:center">${code}</p>`}
			${action && html`<p style="margin:0 0 16px"><a href="${action.url}" style="display:block;padding:12px;border-radius:8px;background:#1e1b1a;color:#faf8f6;font-weight:500;text-align:center;text-decoration:none">${action.label}</a></p>`}
			${footnote && html`<p style="margin:0 0 16px;color:#5a5755;font-size:14px;line-height:20px">${footnote}</p>`}
		</td></tr>
		<tr><td style="padding:16px 24px;color:#5a5755;font-size:12px;line-height:16px">${getSignature(sender)}</td></tr>
	</table>
</body>
</html>`.markup;
}

function getSignature({ operatorName, operatorEmail }: Sender): string {
	return `Cuebird is run by ${operatorName}. Questions? Write to ${operatorEmail}.`;
}
