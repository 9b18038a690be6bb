import { createMMKV, type MMKV } from "react-native-mmkv";

/** Settings of this device, shared by every account that signs in on it. */
export const preferenceStorage = createMMKV({ id: "preferences" });

const accountStorages = new Map<string, MMKV>();

/** Holds one account's query cache and chat outbox. */
export function getAccountStorage(userId: string): MMKV {
	const storage =
		accountStorages.get(userId) ?? createMMKV({ id: `account-${userId}` });
	accountStorages.set(userId, storage);
	return storage;
}
