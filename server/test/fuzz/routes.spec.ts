import { type Mailbox, startMailbox } from "../mailbox";
import type { TestApp } from "../setup-app";
import { setupPaymentApp } from "../setup-payment-app";
import { listEdgeMutations, listInvalidMutations } from "./mutations";
import { OPERATIONS } from "./openapi-document";
import { sendCall } from "./send-call";
import { createValidCall } from "./valid-calls";

const VALIDATION_STATUSES = [400, 413, 415, 422];
/** A signed link answers 403 for any other record than its own. */
const UNKNOWN_RECORD_STATUSES = [403, 404];

let app: TestApp;
let mailbox: Mailbox;

beforeAll(async () => {
	mailbox = await startMailbox();
	({ app } = await setupPaymentApp({ SMTP_URL: mailbox.url }));
	app.onClose(mailbox.close);
});
afterAll(() => app.close());

describe.each(OPERATIONS)("$name", (operation) => {
	// The valid call succeeds, so each refusal was caused by its mutation alone.
	it("refuses each invalid variant of a call that it accepts", async () => {
		const validCall = await createValidCall(app, mailbox, operation);
		const unexpectedResults = [];

		for (const mutation of listInvalidMutations(operation, validCall)) {
			const result = await sendCall(app, operation, validCall, mutation);
			const namesNoRecord = operation.parameters.some(
				({ name, in: location }) =>
					location === "path" && name in (mutation.parameters ?? {}),
			);
			const isRefused =
				VALIDATION_STATUSES.includes(result.status) ||
				(namesNoRecord && UNKNOWN_RECORD_STATUSES.includes(result.status));
			if (!isRefused) unexpectedResults.push(result);
		}
		const { status, answer } = await sendCall(app, operation, validCall);

		expect(unexpectedResults).toEqual([]);
		expect(status, answer).toBeLessThan(300);
	});

	it("answers no extreme value with a server error", async () => {
		let validCall = await createValidCall(app, mailbox, operation);
		let mutations = listEdgeMutations(operation, validCall);
		const serverErrors = [];

		for (let index = 0; index < mutations.length; index++) {
			const mutation = mutations[index];
			const result = await sendCall(app, operation, validCall, mutation);
			if (result.status >= 500) serverErrors.push(result);
			// An accepted write can use up its records.
			if (result.status < 300 && operation.method !== "GET") {
				validCall = await createValidCall(app, mailbox, operation);
				mutations = listEdgeMutations(operation, validCall);
			}
		}

		expect(serverErrors).toEqual([]);
	});
});
