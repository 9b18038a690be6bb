import {
	Body,
	Controller,
	Get,
	Header,
	HttpCode,
	HttpStatus,
	Post,
	Query,
	Res,
} from "@nestjs/common";
import { ApiExcludeEndpoint } from "@nestjs/swagger";
import type { Response } from "express";
import {
	type AuthenticatedUser,
	CurrentUser,
	Public,
	Roles,
} from "../auth/auth.decorators";
import { html } from "../page/html";
import { renderPage } from "../page/page-layout";
import { StatementDto } from "./models/statement.dto";
import { StatementResponse } from "./models/statement.response";
import { StatementService } from "./statement.service";

@Controller("statements")
export class StatementController {
	constructor(private readonly statementService: StatementService) {}

	/** Returns a link to the caller's payments of one year. */
	@Roles("owner", "influencer")
	@Post()
	@HttpCode(HttpStatus.OK)
	createStatement(
		@CurrentUser() user: AuthenticatedUser,
		@Body() { year }: StatementDto,
	): StatementResponse {
		return { url: this.statementService.createStatementUrl(user, year) };
	}

	@Public()
	@Get("download")
	@ApiExcludeEndpoint()
	@Header("Cache-Control", "no-store")
	async downloadStatement(
		@Query("token") token: string,
		@Res({ passthrough: true }) response: Response,
	): Promise<string> {
		const statement = await this.statementService.findStatement(String(token));
		if (!statement) {
			response.status(HttpStatus.NOT_FOUND);
			return renderPage({
				title: "This link has expired",
				body: html`<p>Statement links work for a few minutes. Export the statement again from your profile in Cuebird.</p>`,
			});
		}
		response.attachment(statement.fileName);
		return statement.csv;
	}
}
