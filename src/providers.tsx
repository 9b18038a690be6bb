import { QueryClientProvider } from "@tanstack/react-query";
import { createStore, Provider as StoreProvider } from "jotai";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import {
	clearQueryCache,
	createQueryClient,
	persistQueryCache,
	restoreQueryCache,
	saveQueryCache,
} from "~/api/query-client";
import { setApiUrl } from "~/api/transport";
import { DeviceContext } from "~/device/context";
import type { Device } from "~/device/types";
import { useDeviceStatusReporting } from "~/hooks/offline";
import { getSession, restoreSession, useSession } from "~/state/session";

type Props = { device: Device; children: ReactNode };

/** Gives each session its own query cache and store, so that none sees another's state. */
function AccountProviders({ children }: { children: ReactNode }) {
	const session = useSession();
	const { queryClient, store } = useMemo(() => {
		const queryClient = createQueryClient();
		if (session) {
			restoreQueryCache(queryClient, session.userId);
		}
		return { queryClient, store: createStore() };
	}, [session]);

	useEffect(() => {
		if (!session) {
			return;
		}
		const stopPersisting = persistQueryCache(queryClient, session.userId);
		return () => {
			stopPersisting();
			if (getSession() === session) {
				saveQueryCache(queryClient, session.userId);
			} else {
				clearQueryCache(session.userId);
			}
		};
	}, [queryClient, session]);

	return (
		<QueryClientProvider client={queryClient}>
			<StoreProvider store={store}>{children}</StoreProvider>
		</QueryClientProvider>
	);
}

export function AppProviders({ device, children }: Props) {
	// An effect would run after the first paint, and after the children's first requests.
	useState(() => {
		setApiUrl(device.apiUrl);
		restoreSession(device.tokenStorage);
	});
	useDeviceStatusReporting();

	return (
		<DeviceContext value={device}>
			<AccountProviders>{children}</AccountProviders>
		</DeviceContext>
	);
}
