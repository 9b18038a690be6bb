export type LocalFile = { uri: string; name: string; mimeType: string };

/** `sizeBytes` is 0 when the file cannot be read. */
export type AudioFile = LocalFile & { sizeBytes: number };

export type PickResult<File> =
	| { status: "picked"; file: File }
	| { status: "canceled" }
	| { status: "denied" };

/** Synchronous, so that the session is known before the first render. */
export interface TokenStorage {
	read(): string | null;
	write(value: string): void;
	clear(): void;
}

export interface SocketListeners {
	onOpen(): void;
	onMessage(text: string): void;
	/** Also called when the connection could not be opened. */
	onClose(code: number): void;
}

export interface Socket {
	send(text: string): void;
	close(): void;
}

export type NotificationPermission = "granted" | "denied" | "undetermined";

export type SystemNotification = {
	/** A notification replaces an earlier one with the same `id`. */
	id: string;
	title: string;
	body: string;
	/** The route that a tap opens. */
	path: string;
};

export type NotificationTap = Pick<SystemNotification, "id" | "path">;

export interface SystemNotifications {
	getPermission(): Promise<NotificationPermission>;
	/** `channelName` is shown in Android's notification settings. */
	requestPermission(channelName: string): Promise<NotificationPermission>;
	show(notification: SystemNotification): Promise<void>;
	dismiss(id: string): Promise<void>;
	dismissAll(): Promise<void>;
	/** Also reports, once, the tap that launched the app. Returns the unsubscribe function. */
	subscribeToTaps(listener: (tap: NotificationTap) => void): () => void;
}

/** The capabilities of a phone that a browser or a test runner lacks. */
export interface Device {
	apiUrl: string;
	tokenStorage: TokenStorage;
	notifications: SystemNotifications;
	/** Offers any audio file: the caller checks the extension and the size. */
	pickAudio(): Promise<PickResult<AudioFile>>;
	/** Returns a square JPEG from the photo library. */
	pickSquareImage(): Promise<PickResult<LocalFile>>;
	appendFile(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
	/** Resolves when the user is back in the app, whatever they did on the page. */
	openHostedPage(url: string): Promise<void>;
	/** Downloads `url` for the user to keep, as `baseName` with the URL's extension. */
	saveFile(url: string, baseName: string): Promise<void>;
	openSettings(): Promise<void>;
	openSocket(url: string, listeners: SocketListeners): Socket;
}
