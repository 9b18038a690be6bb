import { Linking } from "react-native";
import type { Device } from "../types";
import { getApiUrl } from "./api-url";
import { pickAudio } from "./audio-picker";
import { appendFile } from "./file-part";
import { openHostedPage } from "./hosted-page";
import { pickSquareImage } from "./image-picker";
import { notifications } from "./notifications";
import { saveFile } from "./save-file";
import { openSocket } from "./socket";
import { tokenStorage } from "./token-storage";

export const nativeDevice: Device = {
	apiUrl: getApiUrl(),
	tokenStorage,
	notifications,
	pickAudio,
	pickSquareImage,
	appendFile,
	openHostedPage,
	saveFile,
	openSettings: () => Linking.openSettings(),
	openSocket,
};
