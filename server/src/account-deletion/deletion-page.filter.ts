import {
	type ArgumentsHost,
	Catch,
	type ExceptionFilter,
} from "@nestjs/common";
import type { Request, Response } from "express";
import {
	InvalidCredentialsException,
	SuspendedException,
} from "../auth/auth.exceptions";
import {
	type ApiException,
	FieldErrorsException,
} from "../exceptions/api-exception";
import { toApiException } from "../exceptions/to-api-exception";
import { type Html, html } from "../page/html";
import { RateLimitedException } from "../rate-limit/rate-limit.exceptions";
import { Settings } from "../settings/settings";
import { AccountHasOpenDealsException } from "./account-deletion.exceptions";
import { renderDeletionForm } from "./deletion-pages";

/** Shows the form again, with the reason and the email that was typed. */
@Catch()
export class DeletionPageFilter implements ExceptionFilter {
	constructor(private readonly settings: Settings) {}

	catch(error: unknown, host: ArgumentsHost): void {
		const http = host.switchToHttp();
		const exception = toApiException(error, http.getRequest<Request>().id);
		const email: unknown = http.getRequest<Request>().body?.email;
		const page = renderDeletionForm(
			typeof email === "string" ? email : "",
			this.describeRefusal(exception),
		);
		http
			.getResponse<Response>()
			.status(exception.getStatus())
			.set(exception.headers)
			.type("html")
			.send(page);
	}

	private describeRefusal(exception: ApiException): Html {
		if (exception instanceof AccountHasOpenDealsException) {
			const items = exception.details.openDeals.map(
				(deal) => html`<li>“${deal.songTitle}” with ${deal.otherUserName}</li>`,
			);
			return html`<p>Finish these deals in the app first:</p><ul>${items}</ul>`;
		}
		if (exception instanceof RateLimitedException) {
			const minutes = Math.ceil(exception.details.retryAfterSeconds / 60);
			return html`Too many attempts. Try again in ${minutes} min.`;
		}
		if (exception instanceof SuspendedException) {
			return html`This account is suspended. To delete it, write to ${this.settings.operatorEmail}.`;
		}
		if (
			exception instanceof InvalidCredentialsException ||
			exception instanceof FieldErrorsException
		) {
			return html`That email and password don’t match an account.`;
		}
		return html`Something went wrong, and nothing was deleted. Please try again.`;
	}
}
