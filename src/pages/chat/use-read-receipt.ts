import { focusManager } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import type { Message } from "~/api/message";
import { useRealtime } from "~/realtime/context";

/** Reports the newest incoming message as read, while the chat is on screen and the app in front. */
export function useReadReceipt(
	conversationId: string,
	messages: Message[] = [],
) {
	const { connection, session } = useRealtime();
	const sequence = messages.findLast(
		({ senderId }) => senderId !== session.userId,
	)?.sequence;

	useFocusEffect(
		useCallback(() => {
			function sendReceipt() {
				if (sequence !== undefined && focusManager.isFocused()) {
					connection.send("message.read", { conversationId, sequence });
				}
			}
			sendReceipt();
			const unsubscribeFromFocus = focusManager.subscribe(sendReceipt);
			const unsubscribeFromFrames = connection.subscribe(({ event }) => {
				if (event === "auth.ok") {
					sendReceipt();
				}
			});
			return () => {
				unsubscribeFromFocus();
				unsubscribeFromFrames();
			};
		}, [connection, conversationId, sequence]),
	);
}
