import {
	Controller,
	Get,
	Header,
	HttpStatus,
	Param,
	Res,
} from "@nestjs/common";
import { isUUID } from "class-validator";
import type { Response } from "express";
import { Public } from "../auth/auth.decorators";
import { HtmlPage } from "../page/page-layout";
import { Settings } from "../settings/settings";
import { LicenseService } from "./license.service";
import { renderLicensePage, renderMissingLicensePage } from "./license-page";

@Controller("licenses")
export class LicenseController {
	constructor(
		private readonly licenseService: LicenseService,
		private readonly settings: Settings,
	) {}

	@Public()
	@Get(":id")
	@HtmlPage()
	@Header("X-Robots-Tag", "noindex")
	@Header("Cache-Control", "no-store")
	async getLicensePage(
		@Param("id") id: string,
		@Res({ passthrough: true }) response: Response,
	): Promise<string> {
		const license = isUUID(id) && (await this.licenseService.findLicense(id));
		if (!license) {
			response.status(HttpStatus.NOT_FOUND);
			return renderMissingLicensePage();
		}
		return renderLicensePage(license, this.settings.operatorName);
	}
}
