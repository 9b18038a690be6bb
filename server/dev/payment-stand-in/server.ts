import { once } from "node:events";
import { AddressInfo } from "node:net";
import express from "express";
import { FONT_DIRECTORY } from "../../src/page/page-styles";
import { createApiRouter } from "./api-router";
import { createHostedRouter } from "./hosted-router";
import type { FaultKind } from "./operation";
import { loadState, saveState } from "./state";

type Fault = {
	kind: FaultKind;
	/** Matched against `<METHOD> <path>`. Default: every call. */
	route?: RegExp;
	/** How many calls fail. Default: 1. */
	count?: number;
};

type PaymentStandInOptions = {
	secretKey?: string;
	port?: number;
	listenAddress?: string;
	/** The name by which a browser or a phone reaches the hosted pages. */
	hostedHostname?: string;
	/** Keeps accounts, cards and payments across restarts. */
	stateFile?: string;
};

export type PaymentStandIn = Awaited<ReturnType<typeof startPaymentStandIn>>;

/** Serves the part of the provider's protocol that the adapter uses. */
export async function startPaymentStandIn({
	secretKey = "sk_test_cuebird",
	port = 0,
	listenAddress = "127.0.0.1",
	hostedHostname = "127.0.0.1",
	stateFile,
}: PaymentStandInOptions = {}) {
	const state = loadState(stateFile);
	const persistState = () => saveState(state, stateFile);
	let faults: Required<Fault>[] = [];

	function takeFault(route: string) {
		const fault = faults.find((it) => it.count > 0 && it.route.test(route));
		if (fault) fault.count--;
		return fault?.kind;
	}

	const server = express()
		.use("/fonts", express.static(FONT_DIRECTORY))
		.use(
			createApiRouter({
				state,
				secretKey,
				hostedHostname,
				takeFault,
				persistState,
			}),
		)
		.use(createHostedRouter(state, persistState))
		.listen(port, listenAddress);
	await once(server, "listening");

	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		secretKey,
		/** Live: a test may read it, or change it as the provider would. */
		state,
		getCharges: (requestId: string) =>
			Object.values(state.charges).filter((it) => it.requestId === requestId),
		getTransfers: (requestId: string) =>
			Object.values(state.transfers).filter((it) => it.requestId === requestId),
		injectFault({ kind, route = /./, count = 1 }: Fault) {
			faults.push({ kind, route, count });
		},
		clearFaults() {
			faults = [];
		},
		async close() {
			server.close();
			server.closeAllConnections();
			await once(server, "close");
		},
	};
}

/** Submits the form of a hosted page as a user would, and returns its redirect. */
export async function submitHostedPage(
	url: string,
	outcome: string,
): Promise<string> {
	const response = await fetch(url, {
		method: "POST",
		body: new URLSearchParams({ outcome }),
		redirect: "manual",
	});
	const location = response.headers.get("Location");
	if (!location) {
		throw new Error(`outcome=${outcome} gave status=${response.status}`);
	}
	return location;
}
