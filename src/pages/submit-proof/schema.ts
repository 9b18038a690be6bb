import { t } from "i18next";
import { array, type InferType, object, string, ValidationError } from "yup";
import { getFieldErrorMessage } from "~/api/error-message";
import { limits } from "~/api/generated/limits";
import { createTextSchema } from "~/components/form/schemas";
import { parseLink } from "~/utils/input/link";
import { cleanText } from "~/utils/input/text";

export const proofLimits = limits.SubmitProofDto;

type LinkValue = { url: string };

export function isBlank({ url }: LinkValue): boolean {
	return cleanText(url) === "";
}

/** Returns the link that a field holds, or its text when that is not a valid link. */
function normalizeLink({ url }: LinkValue): string {
	const result = parseLink(url);
	return "error" in result ? url : result.value;
}

/** Returns the links to send, each with the index of its field. Blank fields are skipped. */
export function getFilledLinks(links: LinkValue[]) {
	return links.flatMap((link, index) =>
		isBlank(link) ? [] : [{ index, url: normalizeLink(link) }],
	);
}

function getLinkErrors(links: LinkValue[]) {
	const filledLinks = getFilledLinks(links);
	if (filledLinks.length === 0) {
		return [{ index: 0, message: t("requests.proof.linkRequired") }];
	}
	return filledLinks.flatMap(({ index, url }) => {
		const result = parseLink(url);
		if ("error" in result) {
			return { index, message: getFieldErrorMessage(result.error) };
		}
		const isRepeated = filledLinks.some(
			(other) => other.index < index && other.url === url,
		);
		return isRepeated ? { index, message: t("fieldErrors.duplicate") } : [];
	});
}

export const proofSchema = object({
	links: array(object({ url: string().defined() }))
		.defined()
		.test((links, context) => {
			const errors = getLinkErrors(links).map(({ index, message }) =>
				context.createError({ path: `links.${index}.url`, message }),
			);
			return errors.length === 0 || new ValidationError(errors);
		}),
	note: createTextSchema(proofLimits.note),
});

export type ProofValues = InferType<typeof proofSchema>;
