import { onlineManager, useQueryClient } from "@tanstack/react-query";
import {
	createContext,
	type ReactNode,
	use,
	useEffect,
	useState,
	useSyncExternalStore,
} from "react";
import { AppState } from "react-native";
import { refreshAccessToken } from "~/api/transport";
import { useDevice } from "~/device/context";
import type { Device } from "~/device/types";
import {
	endSession,
	getSession,
	getTokens,
	type Session,
} from "~/state/session";
import { getAccountStorage } from "~/utils/storage";
import { applyFrame } from "./cache-updates";
import { Connection } from "./connection";
import { Outbox } from "./outbox";

type Realtime = { session: Session; connection: Connection; outbox: Outbox };

const RealtimeContext = createContext<Realtime | null>(null);

function createRealtime(device: Device, session: Session): Realtime {
	const connection = new Connection({
		url: `${device.apiUrl.replace(/^http/, "ws")}/ws`,
		openSocket: device.openSocket,
		// This account's outbox must never be sent with the next account's token.
		getAccessToken: () =>
			getSession() === session ? getTokens()?.accessToken : undefined,
		refreshAccessToken,
		onSuspended: () => endSession("suspended"),
	});
	const outbox = new Outbox(getAccountStorage(session.userId), connection);
	return { session, connection, outbox };
}

/** Keeps `connection` started while the phone is online, until the returned function is called. */
function connectWhileOnline(connection: Connection) {
	const applyOnlineState = (isOnline: boolean) =>
		isOnline ? connection.start() : connection.stop();
	applyOnlineState(onlineManager.isOnline());
	const unsubscribe = onlineManager.subscribe(applyOnlineState);
	// The system can drop the socket of a background app without closing it.
	const appStateSubscription = AppState.addEventListener("change", (state) => {
		if (state === "active") {
			connection.verify();
		}
	});
	return () => {
		unsubscribe();
		appStateSubscription.remove();
		connection.stop();
	};
}

type Props = { session: Session; children: ReactNode };

/** Owns the socket and the outbox of one session: key it by `session.userId`. */
export function RealtimeProvider({ session, children }: Props) {
	const device = useDevice();
	const queryClient = useQueryClient();
	const [realtime] = useState(() => createRealtime(device, session));

	useEffect(() => {
		const { connection, outbox, session } = realtime;
		// The cache takes an acknowledged message before the outbox drops it, so it never leaves the screen.
		const unsubscribe = connection.subscribe((frame) =>
			applyFrame(queryClient, session.userId, frame),
		);
		const stopOutbox = outbox.start();
		const disconnect = connectWhileOnline(connection);
		return () => {
			unsubscribe();
			stopOutbox();
			disconnect();
		};
	}, [realtime, queryClient]);

	return <RealtimeContext value={realtime}>{children}</RealtimeContext>;
}

export function useRealtime(): Realtime {
	const realtime = use(RealtimeContext);
	if (!realtime) {
		throw new Error("useRealtime was called outside RealtimeProvider");
	}
	return realtime;
}

export function useOutboxEntries() {
	const { outbox } = useRealtime();
	return useSyncExternalStore(outbox.subscribe, outbox.getEntries);
}

export const useUnsentMessageCount = () => useOutboxEntries().length;
