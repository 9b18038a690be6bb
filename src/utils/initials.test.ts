import { getInitials } from "./initials";

it.each([
	["Tess Adeyemi", "TA"],
	["lúa", "L"],
	["Ana María de la Ó", "AÓ"],
	["✨ Kit (Lam) ✨", "KL"],
	["林小雨", "林"],
])("returns the initials of %s", (fullName, expected) => {
	expect(getInitials(fullName)).toBe(expected);
});
