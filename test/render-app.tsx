import { onlineManager } from "@tanstack/react-query";
import {
	cleanupAsync,
	render,
	screen,
	userEvent,
} from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { AppProviders } from "~/providers";
import { preferenceStorage } from "~/utils/storage";
import { createTestDevice, type TestDevice } from "./device";
import { serializeSession, type TestUser } from "./factories/user";
import { TestNetwork } from "./network";
import { setConnected } from "./setup/expo-network";

export type BeforeRender = (context: {
	device: TestDevice;
	network: TestNetwork;
}) => void;

type Options = {
	/** Starts signed in as this user. */
	user?: TestUser;
	location?: string;
	/** Runs before the first render, to inject a fault or prepare the device. */
	beforeRender?: BeforeRender;
};

const routes = getMockContext("./src/app");
// On a cold cache, compiling the screens takes longer than a test's timeout.
for (const routePath of routes.keys()) {
	routes(routePath);
}

const networks: TestNetwork[] = [];

afterEach(async () => {
	await cleanupAsync();
	await Promise.all(networks.splice(0).map((network) => network.stop()));
	setConnected(true);
	onlineManager.setOnline(true);
	preferenceStorage.clearAll();
});

/** Renders the whole app against the real server. Query it through `screen`. */
export async function renderApp({
	user,
	location = "/",
	beforeRender,
}: Options = {}) {
	const network = new TestNetwork();
	networks.push(network);
	const device = createTestDevice(await network.start(), network);
	if (user) {
		device.tokenStorage.write(serializeSession(user));
	}
	beforeRender?.({ device, network });

	const startApp = (startLocation: string) =>
		render(
			<AppProviders device={device}>
				<ExpoRoot context={routes} location={startLocation} />
			</AppProviders>,
		);
	startApp(location);

	return {
		device,
		network,
		actor: userEvent.setup(),
		/** A cold start on the same device: only stored state survives. */
		restartApp(startLocation = "/") {
			screen.unmount();
			startApp(startLocation);
		},
	};
}
