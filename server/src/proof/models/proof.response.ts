import { ApiProperty } from "@nestjs/swagger";
import { PLATFORMS, type Platform } from "../../user/user.table";
import {
	PROOF_LINK_KINDS,
	PROOF_LINK_WARNINGS,
	type ProofLinkKind,
	type ProofLinkWarning,
} from "../proof.constants";

export class ProofLinkResponse {
	url: string;
	host: string;

	@ApiProperty({ enum: PLATFORMS, enumName: "Platform" })
	platform: Platform;

	/** A short link cannot be compared with full links. */
	@ApiProperty({ enum: PROOF_LINK_KINDS, enumName: "ProofLinkKind" })
	kind: ProofLinkKind;

	/** The account that the link names, if it names one. */
	handle: string | null;

	@ApiProperty({
		enum: PROOF_LINK_WARNINGS,
		enumName: "ProofLinkWarning",
		isArray: true,
	})
	warnings: ProofLinkWarning[];
}

export class ProofResponse {
	id: string;
	requestId: string;
	urls: string[];
	links: ProofLinkResponse[];
	note: string | null;
	submittedAt: Date;
}
