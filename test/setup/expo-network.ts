import type { NetworkState } from "expo-network";

type Listener = (state: NetworkState) => void;

const listeners = new Set<Listener>();
let state: NetworkState = { isConnected: true };

export const getNetworkStateAsync = async () => state;

export function addNetworkStateListener(listener: Listener) {
	listeners.add(listener);
	return { remove: () => listeners.delete(listener) };
}

export function setConnected(isConnected: boolean) {
	state = { isConnected };
	for (const listener of listeners) {
		listener(state);
	}
}
