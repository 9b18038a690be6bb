/** Nothing listens on port 1: a test that needs a service passes its address. */
export const TEST_ENVIRONMENT = {
	DATABASE_URL: "postgres://127.0.0.1:1/cuebird",
	DATABASE_POOL_SIZE: "5",
	MEDIA_DIRECTORY: "media",
	PUBLIC_URL: "https://api.cuebird.example",
	SIGNING_SECRET: "test-signing-secret-of-32-characters",
	LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
	JOB_CONCURRENCY: "0",
	RATE_LIMIT_MULTIPLIER: "1000",
	PAYMENT_API_URL: "http://127.0.0.1:1",
	PAYMENT_API_KEY: "sk_test_cuebird",
	SMTP_URL: "smtp://127.0.0.1:1",
	MAIL_FROM: "Cuebird <hello@cuebird.example>",
	OPERATOR_NAME: "Cuebird Test Ltd",
	OPERATOR_EMAIL: "support@cuebird.example",
};
