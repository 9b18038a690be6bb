import { api, type Schemas } from "./client";

export function requestResetCode(email: string) {
	return api.post("/auth/forgot", { body: { email } });
}

export function resetPassword(body: Schemas["ResetPasswordDto"]) {
	return api.post("/auth/reset", { body });
}
