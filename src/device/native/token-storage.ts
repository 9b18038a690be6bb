import * as SecureStore from "expo-secure-store";
import type { TokenStorage } from "../types";

const KEY = "session";

// A token refresh can finish just after the screen locks.
const OPTIONS: SecureStore.SecureStoreOptions = {
	keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStorage: TokenStorage = {
	read() {
		try {
			return SecureStore.getItem(KEY, OPTIONS) || null;
		} catch {
			// Android cannot decrypt the value once its keystore has been reset.
			return null;
		}
	},
	write: (value) => SecureStore.setItem(KEY, value, OPTIONS),
	// deleteItemAsync could finish after the next write, so the value is overwritten instead.
	clear: () => SecureStore.setItem(KEY, "", OPTIONS),
};
