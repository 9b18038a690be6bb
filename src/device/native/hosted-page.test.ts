import { openHostedPage } from "./hosted-page";

const mockOpenSession = jest.fn();

jest.mock("expo-web-browser", () => ({
	openAuthSessionAsync: (url: string, returnUrl: string) =>
		mockOpenSession(url, returnUrl),
}));

const PAGE_URL = "https://provider.example.com/setup";

beforeEach(() => {
	mockOpenSession.mockResolvedValue({ type: "dismiss" });
});

it("opens a session that ends on the app's scheme", async () => {
	await openHostedPage(PAGE_URL);

	expect(mockOpenSession).toHaveBeenCalledWith(PAGE_URL, "cuebird://");
});

it("opens one session for concurrent calls", async () => {
	await Promise.all([openHostedPage(PAGE_URL), openHostedPage(PAGE_URL)]);

	expect(mockOpenSession).toHaveBeenCalledTimes(1);
});

it("opens a new session after one has failed", async () => {
	mockOpenSession.mockRejectedValueOnce(new Error("No browser is installed"));
	await expect(openHostedPage(PAGE_URL)).rejects.toThrow("No browser");

	await openHostedPage(PAGE_URL);

	expect(mockOpenSession).toHaveBeenCalledTimes(2);
});
