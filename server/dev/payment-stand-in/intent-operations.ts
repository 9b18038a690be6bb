import {
	createReply,
	getResource,
	Operation,
	OperationInput,
	ProtocolError,
	Reply,
} from "./operation";
import { CardOutcome, createId, Intent, State } from "./state";

const MINIMUM_AMOUNT = 50;
const MAXIMUM_AMOUNT = 99_999_999;

const DECLINE_CODES: Partial<Record<CardOutcome, string>> = {
	restricted: "expired_card",
	card_declined: "card_declined",
	authentication_required: "authentication_required",
};

export function chargeIntent(
	state: State,
	intent: Intent,
	hasTransfer = true,
): void {
	const { requestId, customerId, destination, amount } = intent;
	const transferId = hasTransfer ? createId("tr") : null;
	if (transferId) {
		state.transfers[transferId] = {
			id: transferId,
			requestId,
			destination,
			amount: intent.transferAmount,
		};
	}
	const id = createId("ch");
	state.charges[id] = {
		id,
		requestId,
		customerId,
		amount,
		transferId,
		isRefunded: false,
	};
	intent.status = "succeeded";
	intent.chargeId = id;
}

function formatIntent({ state, parameters }: OperationInput, intent: Intent) {
	const charge = intent.chargeId ? state.charges[intent.chargeId] : null;
	const isExpanded = parameters["expand[0]"] === "latest_charge";
	return {
		id: intent.id,
		object: "payment_intent",
		status: intent.status,
		amount: intent.amount,
		currency: intent.currency,
		latest_charge:
			charge && isExpanded
				? {
						id: charge.id,
						object: "charge",
						transfer: charge.transferId,
						refunded: charge.isRefunded,
					}
				: intent.chargeId,
		next_action:
			intent.status === "requires_action"
				? {
						type: "redirect_to_url",
						redirect_to_url: { url: intent.authentication?.url },
					}
				: null,
	};
}

function getUnsettledIntent({ state, id }: OperationInput): Intent {
	const intent = getResource(state.intents, id);
	if (intent.status === "succeeded" || intent.status === "canceled") {
		throw new ProtocolError(
			400,
			"payment_intent_unexpected_state",
			`PaymentIntent ${id} has status=${intent.status}`,
		);
	}
	return intent;
}

function createIntent(input: OperationInput): Reply {
	const { state, parameters } = input;
	const amount = Number(parameters.amount);
	if (!(amount >= MINIMUM_AMOUNT && amount <= MAXIMUM_AMOUNT)) {
		const code =
			amount > MAXIMUM_AMOUNT ? "amount_too_large" : "amount_too_small";
		throw new ProtocolError(400, code, `amount=${amount} is out of range`);
	}
	const id = createId("pi");
	const destination = parameters["transfer_data[destination]"];
	state.intents[id] = {
		id,
		status: "requires_payment_method",
		requestId: parameters["metadata[request_id]"],
		customerId: getResource(state.customers, parameters.customer).id,
		currency: parameters.currency,
		amount,
		destination: getResource(state.accounts, destination).id,
		transferAmount: Number(parameters["transfer_data[amount]"]),
		chargeId: null,
		authentication: null,
	};
	return createReply(formatIntent(input, state.intents[id]));
}

function confirmIntent(input: OperationInput): Reply {
	const { state, parameters, hostedUrl } = input;
	const intent = getUnsettledIntent(input);
	const card = getResource(state.cards, parameters.payment_method);
	if (card.customerId !== intent.customerId) {
		throw new ProtocolError(
			400,
			"payment_method_unexpected_state",
			`PaymentMethod ${card.id} belongs to another customer`,
		);
	}
	if (state.accounts[intent.destination].outcome !== "active") {
		throw new ProtocolError(
			400,
			"insufficient_capabilities_for_transfer",
			`Account ${intent.destination} cannot receive transfers`,
		);
	}
	const returnUrl = parameters.return_url;
	if (card.outcome === "authentication_required" && returnUrl) {
		const url = `${hostedUrl}/authentication/${intent.id}`;
		intent.status = "requires_action";
		intent.authentication = { url, returnUrl };
		return createReply(formatIntent(input, intent));
	}
	const code = DECLINE_CODES[card.outcome];
	if (code) {
		intent.status = "requires_payment_method";
		const error = {
			type: "card_error",
			code,
			decline_code: code === "card_declined" ? "generic_decline" : code,
			payment_intent: formatIntent(input, intent),
		};
		return { status: 402, body: { error } };
	}
	chargeIntent(state, intent, input.fault !== "missing_transfer");
	return {
		...createReply(formatIntent(input, intent)),
		isWithheld: card.outcome === "timeout",
	};
}

export const intentOperations: Operation[] = [
	{
		method: "post",
		path: "/v1/payment_intents",
		required: [
			"amount",
			"currency",
			"customer",
			"allowed_payment_method_types[0]",
			"capture_method",
			"transfer_data[destination]",
			"transfer_data[amount]",
			"metadata[request_id]",
		],
		execute: createIntent,
	},
	{
		method: "get",
		path: "/v1/payment_intents/:id",
		optional: ["expand[0]"],
		execute: (input) =>
			createReply(
				formatIntent(input, getResource(input.state.intents, input.id)),
			),
	},
	{
		method: "post",
		path: "/v1/payment_intents/:id/confirm",
		required: ["payment_method"],
		optional: ["off_session", "return_url", "expand[0]"],
		execute: confirmIntent,
	},
	{
		method: "post",
		path: "/v1/payment_intents/:id/cancel",
		optional: ["cancellation_reason", "expand[0]"],
		execute(input) {
			const intent = getUnsettledIntent(input);
			intent.status = "canceled";
			return createReply(formatIntent(input, intent));
		},
	},
];
