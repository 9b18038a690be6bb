import { openBrowserAsync } from "expo-web-browser";
import { t } from "i18next";
import { showErrorToast } from "~/primitives/toast";

/** Opens `url` in the in-app browser. An Android device without a browser rejects. */
export async function openLink(url: string): Promise<void> {
	try {
		await openBrowserAsync(url);
	} catch {
		showErrorToast(t("requests.links.openFailed"));
	}
}
