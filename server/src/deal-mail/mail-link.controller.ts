import { Controller, Get, Res } from "@nestjs/common";
import type { Response } from "express";
import { Public } from "../auth/auth.decorators";
import { HtmlPage } from "../page/page-layout";
import { renderReturnPage } from "../page/return-page";
import { IdParam } from "../validation/id-param.decorator";

/** Mail clients remove links to an app's scheme, so mails link to this page. */
@Controller("open/requests")
export class MailLinkController {
	@Get(":id")
	@Public()
	@HtmlPage()
	renderRequestLink(
		@IdParam() id: string,
		@Res({ passthrough: true }) response: Response,
	): string {
		return renderReturnPage(response, {
			title: "Continue in the app",
			message: "Your deal is in the Cuebird app on your phone.",
			appPath: `requests/${id}`,
		});
	}
}
