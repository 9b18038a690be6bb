import { parseAmount } from "./amount";

describe.each([",", ".", "\u202f"])("with group separator %j", (separator) => {
	it.each([
		["80", 8000],
		["$80", 8000],
		["US$ 80", 8000],
		["80 usd", 8000],
		["80,00\u00a0€", 8000],
		["80.00", 8000],
		["80.", 8000],
		["\u202d 80\u200b\u202c", 8000],
		["19.99", 1999],
		["19,99", 1999],
		["19.9", 1990],
		[".5", 50],
		["0.99", 99],
		["1,250.50", 125050],
		["1.250,50", 125050],
		["1 250,50", 125050],
		["1\u202f250", 125000],
		["1’250.50", 125050],
		["1,250,000", 125000000],
		["1,25,000.00", 12500000],
		["١٩٫٩٩", 1999],
		["८०", 8000],
		["１９．９９", 1999],
	])("parses %j as %i cents", (text, cents) => {
		expect(parseAmount(text, separator)).toEqual({ value: cents });
	});

	it.each([
		["", "required"],
		[" $ ", "required"],
		["-5", "amount_negative"],
		["−$5", "amount_negative"],
		["abc", "amount_invalid"],
		["1e3", "amount_invalid"],
		["5k", "amount_invalid"],
		[".", "amount_invalid"],
		["1.2.3", "amount_invalid"],
		["1,250,50", "amount_invalid"],
		["12 50", "amount_invalid"],
		["0.250", "amount_too_many_decimals"],
		["1250,500", "amount_too_many_decimals"],
		["1,250.505", "amount_too_many_decimals"],
		["99999999999999999", "too_large"],
	])("refuses %j as %s", (text, error) => {
		expect(parseAmount(text, separator)).toEqual({ error });
	});
});

it.each([
	["1,250", ",", { value: 125000 }],
	["1.250", ".", { value: 125000 }],
	["1,250", ".", { error: "amount_too_many_decimals" }],
	["1.250", ",", { error: "amount_too_many_decimals" }],
])("reads %j by the group separator %j", (text, separator, expected) => {
	expect(parseAmount(text, separator)).toEqual(expected);
});
