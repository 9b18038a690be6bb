/** Markup that is safe to send. Only the `html` tag creates it. */
class Html {
	constructor(readonly markup: string) {}
}

export type { Html };

type HtmlValue =
	Html | string | number | false | null | undefined | HtmlValue[];

/** A template tag that escapes each value. Attribute values must be quoted. */
export function html(
	parts: TemplateStringsArray,
	...values: HtmlValue[]
): Html {
	return new Html(String.raw({ raw: parts }, ...values.map(renderValue)));
}

function renderValue(value: HtmlValue): string {
	if (value instanceof Html) {
		return value.markup;
	}
	if (Array.isArray(value)) {
		return value.map(renderValue).join("");
	}
	if (value === false || value === null || value === undefined) {
		return "";
	}
	return String(value).replace(
		/[&<>"']/g,
		(character) => `&#${character.charCodeAt(0)};`,
	);
}
