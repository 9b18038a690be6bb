import { t } from "i18next";
import { array, type InferType, mixed, object, string } from "yup";
import { getChangedFields } from "~/api/changed-fields";
import type { Schemas } from "~/api/client";
import { getFieldErrorMessage } from "~/api/error-message";
import { enumValues, limits } from "~/api/generated/limits";
import {
	createFieldSchema,
	createParsedSchema,
	createTextSchema,
	getParsedValue,
} from "~/components/form/schemas";
import type { LocalFile } from "~/device/types";
import { parseFollowers } from "~/utils/input/followers";
import { parseHandle } from "~/utils/input/handle";
import { parseLink } from "~/utils/input/link";
import { cleanText } from "~/utils/input/text";

type Platform = Schemas["Platform"];

export const MAXIMUM_ACCOUNT_COUNT =
	limits.UpdateUserDto.socialAccounts.maxItems;

const followersSchema = createFieldSchema((text) => {
	const result = parseFollowers(text);
	if ("error" in result) return getFieldErrorMessage(result.error);
	return result.value > limits.SocialAccountDto.followers.maximum
		? t("fieldErrors.too_large")
		: undefined;
});

const socialAccountSchema = object({
	platform: string<Platform>().oneOf(enumValues.Platform).required(),
	handle: string()
		.defined()
		.when("platform", ([platform]) =>
			createParsedSchema((text) => parseHandle(text, platform)),
		),
	followers: followersSchema,
	profileUrl: string()
		.defined()
		.when(["handle", "platform"], ([handle, platform], schema, { value }) => {
			// The link is filled in from the handle, whose own error says what to fix.
			const awaitsHandle =
				value === "" &&
				platform !== "other" &&
				"error" in parseHandle(handle, platform);
			return awaitsHandle ? schema : createParsedSchema(parseLink);
		}),
});

export const profileSchema = object({
	fullName: createTextSchema(limits.UpdateUserDto.fullName),
	bio: createTextSchema(limits.UpdateUserDto.bio),
	/** "unchanged" keeps the saved photo, and null removes it. */
	photo: mixed<LocalFile | "unchanged">().nullable().defined(),
	socialAccounts: array(socialAccountSchema).required(),
});

export type ProfileValues = InferType<typeof profileSchema>;
export type SocialAccountValues = InferType<typeof socialAccountSchema>;

export function getProfileValues(user: Schemas["UserResponse"]): ProfileValues {
	return {
		fullName: user.fullName,
		bio: user.bio ?? "",
		photo: "unchanged",
		socialAccounts: user.socialAccounts.map((account) => ({
			platform: account.platform,
			handle: account.handle,
			followers: String(account.followers),
			profileUrl: account.profileUrl,
		})),
	};
}

/** Converts the validated `values` that differ from `user`, except the photo, to the API's forms. */
export function toProfileChanges(
	values: ProfileValues,
	user: Schemas["UserResponse"],
) {
	const fields = {
		fullName: cleanText(values.fullName),
		bio: cleanText(values.bio),
		socialAccounts: values.socialAccounts.map((account) => ({
			platform: account.platform,
			handle: getParsedValue(parseHandle(account.handle, account.platform)),
			followers: getParsedValue(parseFollowers(account.followers)),
			profileUrl: getParsedValue(parseLink(account.profileUrl)),
		})),
	};
	return getChangedFields(fields, {
		fullName: user.fullName,
		bio: user.bio ?? "",
		socialAccounts: user.socialAccounts.map(
			({ id, userId, ...account }) => account,
		),
	});
}
