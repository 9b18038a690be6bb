import { inspect } from "node:util";
import { DrizzleQueryError } from "drizzle-orm";
import { redactError } from "./redact-error";

it("keeps a failed query and its cause, without the parameters", () => {
	const error = new DrizzleQueryError(
		"select $1",
		["maya@example.com"],
		new Error("timeout"),
	);

	const logged = inspect(redactError(error));

	expect(logged).toContain("timeout in query: select $1");
	expect(logged).not.toContain("maya@example.com");
});

it("drops the properties that a library attached", () => {
	const error = Object.assign(new Error("refused"), {
		headers: { authorization: "sk_live" },
	});

	expect(inspect(redactError(error))).not.toContain("sk_live");
});
