import { focusManager, onlineManager } from "@tanstack/react-query";
import {
	addNetworkStateListener,
	getNetworkStateAsync,
	type NetworkState,
} from "expo-network";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

// Android reports isInternetReachable as false on a network that reaches only the server.
function applyNetworkState(state: NetworkState) {
	onlineManager.setOnline(state.isConnected !== false);
}

function readNetworkState() {
	getNetworkStateAsync().then(applyNetworkState, () => applyNetworkState({}));
}

/** Reports connectivity and foreground changes to React Query. */
export function useDeviceStatusReporting() {
	useEffect(() => {
		readNetworkState();
		const networkSubscription = addNetworkStateListener(applyNetworkState);
		const appStateSubscription = AppState.addEventListener(
			"change",
			(state) => {
				focusManager.setFocused(state === "active");
				// A suspended app receives no network events.
				if (state === "active") {
					readNetworkState();
				}
			},
		);
		return () => {
			networkSubscription.remove();
			appStateSubscription.remove();
		};
	}, []);
}

const subscribeToOnlineState = (listener: () => void) =>
	onlineManager.subscribe(listener);

export function useIsOffline(): boolean {
	return useSyncExternalStore(
		subscribeToOnlineState,
		() => !onlineManager.isOnline(),
	);
}
