import { signOut } from "./auth";
import { api, type Schemas } from "./client";
import { ApiError } from "./error";

export type OpenDeal = Schemas["OpenDealResponse"];

type OpenDealsError = ApiError & { body: Schemas["OpenDealsErrorResponse"] };

/** Deletes the account, then erases what the device holds of it. */
export async function deleteAccount(password: string): Promise<void> {
	await api.post("/users/me/deletion", { body: { password } });
	signOut();
}

function isOpenDealsError(error: unknown): error is OpenDealsError {
	return error instanceof ApiError && error.code === "account_has_open_deals";
}

/** Returns the deals for which a deletion was refused; none for any other `error`. */
export function getOpenDeals(error: unknown): OpenDeal[] {
	return isOpenDealsError(error) ? error.body.openDeals : [];
}
