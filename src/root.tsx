// Unistyles and i18next must be configured before any route module loads.
import "~/theme";
import "~/i18n";
import { ExpoRoot } from "expo-router";
import type { Device } from "~/device/types";
import { AppProviders } from "~/providers";

const routes = require.context("./app");

export function App({ device }: { device: Device }) {
	return (
		<AppProviders device={device}>
			<ExpoRoot context={routes} />
		</AppProviders>
	);
}
