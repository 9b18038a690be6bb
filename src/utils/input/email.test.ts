import { parseEmail } from "./email";

it.each([
	[" Name@Example.COM ", "name@example.com"],
	["\u200bname@example.com\u00a0", "name@example.com"],
	["mailto:name@example.com", "name@example.com"],
	["Tess A <tess@example.com>", "tess@example.com"],
	["o'neil+songs@mail.example.co.uk", "o'neil+songs@mail.example.co.uk"],
	["lúa@música.example", "lúa@música.example"],
])("parses %j as %j", (text, value) => {
	expect(parseEmail(text)).toEqual({ value });
});

it.each([
	["", "required"],
	["name", "email_invalid"],
	["name@example", "email_invalid"],
	["name@example,com", "email_invalid"],
	["name@@example.com", "email_invalid"],
	["first last@example.com", "email_invalid"],
	["first..last@example.com", "email_invalid"],
	["name@-example.com", "email_invalid"],
	[`${"a".repeat(65)}@example.com`, "email_invalid"],
])("refuses %j as %s", (text, error) => {
	expect(parseEmail(text)).toEqual({ error });
});
