import { randomUUID } from "node:crypto";
import { submitHostedPage } from "../dev/payment-stand-in/server";
import type { CardOutcome } from "../dev/payment-stand-in/state";
import type { RequestParty } from "../src/request/request.constants";
import { waitUntil } from "./wait-until";

export const PASSWORD = "fault-run-password-1";

type CallOptions = {
	body?: object;
	/** An error code that means that an earlier attempt took effect. */
	repeatCode?: string;
};

type Session = { accessToken: string; user: { id: string } };

/** A user who repeats each call until the server gives a definite answer. */
export class ApiUser {
	readonly email = `${randomUUID()}@example.com`;
	id = "";
	accessToken = "";

	constructor(public serverUrl: string) {}

	static async signUp(serverUrl: string, role: RequestParty) {
		const user = new ApiUser(serverUrl);
		await user.startSession("/auth/signup", {
			role,
			fullName: `Test ${role}`,
			mobile: "+14155550123",
			termsAccepted: true,
		});
		return user;
	}

	async completeOnboarding(outcome: CardOutcome = "active"): Promise<this> {
		const { url } = await this.post<{ url: string }>(
			"/payment-account/onboarding",
			{ body: { country: "US" } },
		);
		await submitHostedPage(url, outcome);
		await this.post("/payment-account/refresh");
		return this;
	}

	get<Body>(path: string): Promise<Body> {
		return this.callUntilAnswered("GET", path, {});
	}

	post<Body>(path: string, options: CallOptions = {}): Promise<Body> {
		return this.callUntilAnswered("POST", path, options);
	}

	/** One attempt. */
	sendRequest(method: string, path: string, body?: object): Promise<Response> {
		const isForm = body instanceof FormData;
		return fetch(this.serverUrl + path, {
			method,
			body: isForm ? body : JSON.stringify(body),
			headers: {
				Authorization: `Bearer ${this.accessToken}`,
				...(!isForm && { "Content-Type": "application/json" }),
			},
		});
	}

	private async startSession(path: string, fields: object = {}) {
		const { accessToken, user } = await this.post<Session>(path, {
			body: { email: this.email, password: PASSWORD, ...fields },
		});
		this.id = user.id;
		this.accessToken = accessToken;
	}

	private async callUntilAnswered<Body>(
		method: string,
		path: string,
		options: CallOptions,
	): Promise<Body> {
		const { status, text } = await waitUntil(() =>
			this.sendRequest(method, path, options.body)
				.then(readDefiniteAnswer)
				.catch(() => undefined),
		);
		const body = JSON.parse(text || "{}");
		if (body.code === "unauthorized") {
			await this.startSession("/auth/signin");
			return this.callUntilAnswered(method, path, options);
		}
		if (status >= 400 && body.code !== options.repeatCode) {
			throw new Error(`${method} ${path} gave status=${status}: ${text}`);
		}
		return body;
	}
}

async function readDefiniteAnswer(response: Response) {
	const text = await response.text();
	return response.status < 500 && { status: response.status, text };
}
