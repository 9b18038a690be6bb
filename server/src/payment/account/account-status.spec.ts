import { getCardStatus } from "./account-status";

const card = {
	id: "pm_1",
	brand: "visa",
	last4: "4242",
	expiryMonth: 12,
	expiryYear: 2030,
};

it.each([
	["2030-12-31T23:59:59Z", "active"],
	["2031-01-01T00:00:00Z", "restricted"],
])("at %s, a card that expires in 12/2030 is %s", (time, expectedStatus) => {
	expect(getCardStatus(card, new Date(time))).toBe(expectedStatus);
});
