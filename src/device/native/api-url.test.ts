import Constants from "expo-constants";
import { getApiUrl } from "./api-url";

jest.mock("expo-constants", () => ({ expoConfig: {} }));

function setExtra(extra: object) {
	Object.assign(Constants, { expoConfig: { extra } });
}

it("returns extra.apiUrl without a trailing slash", () => {
	setExtra({ apiUrl: "https://api.example.com/" });

	expect(getApiUrl()).toBe("https://api.example.com");
});

it("throws when extra.apiUrl is missing", () => {
	setExtra({});

	expect(getApiUrl).toThrow("extra.apiUrl is missing");
});
