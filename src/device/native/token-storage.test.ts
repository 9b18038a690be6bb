import * as SecureStore from "expo-secure-store";
import { tokenStorage } from "./token-storage";

jest.mock("expo-secure-store", () => {
	const items = new Map<string, string>();
	return {
		getItem: jest.fn((key: string) => items.get(key) ?? null),
		setItem: (key: string, value: string) => items.set(key, value),
	};
});

it("reads the value that was written", () => {
	tokenStorage.write("tokens");

	expect(tokenStorage.read()).toBe("tokens");
});

it("reads null after clear", () => {
	tokenStorage.write("tokens");

	tokenStorage.clear();

	expect(tokenStorage.read()).toBeNull();
});

it("reads null when the value cannot be decrypted", () => {
	tokenStorage.write("tokens");
	jest.mocked(SecureStore.getItem).mockImplementationOnce(() => {
		throw new Error("Could not decrypt the value");
	});

	expect(tokenStorage.read()).toBeNull();
});
