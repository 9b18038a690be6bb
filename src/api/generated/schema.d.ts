// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["HealthController_checkHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["SettingsController_getSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payment-account/onboarding": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts or resumes setup, or changes the card or bank details. */
        post: operations["PaymentAccountController_startOnboarding"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payment-account/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reads the account's status from the provider. */
        post: operations["PaymentAccountController_refreshAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        OperatorResponse: {
            name: string;
            email: string;
        };
        DeadlinesResponse: {
            offerExpiryDays: number;
            proofReviewHours: number;
            declineResponseDays: number;
            paymentOverdueHours: number;
        };
        SettingsResponse: {
            /** @description ISO 4217 code of the marketplace's one currency. */
            currency: string;
            /** @description ISO 3166-1 alpha-2 codes. */
            payoutCountries: string[];
            feePercent: number;
            minimumFeeCents: number;
            operator: components["schemas"]["OperatorResponse"];
            deadlines: components["schemas"]["DeadlinesResponse"];
        };
        OnboardingDto: {
            /** @description One of payoutCountries. Required on an influencer's first call only. */
            country?: string;
        };
        OnboardingResponse: {
            /** @description The provider's hosted page. It may work only once, for a few minutes. */
            url: string;
        };
        /** @enum {string} */
        PaymentStatus: "none" | "pending" | "active" | "restricted";
        CardResponse: {
            brand: string;
            last4: string;
            expiryMonth: number;
            expiryYear: number;
        };
        PaymentAccountResponse: {
            paymentStatus: components["schemas"]["PaymentStatus"];
            /** @description An influencer's, once onboarding has started. */
            country: string | null;
            /** @description An owner's saved card. */
            card: components["schemas"]["CardResponse"] | null;
        };
        ErrorResponse: {
            statusCode: number;
            /** @description Stable and translatable, such as `budget_exceeded`. */
            code: string;
            /** @description For developers. */
            message: string;
            /** @description With 422: a code per field. Nested keys are dotted, as in `urls.1`. */
            fieldErrors?: {
                [key: string]: string;
            };
            /** @description With 429: the value of the Retry-After header. */
            retryAfterSeconds?: number;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    HealthController_checkHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
        };
    };
    SettingsController_getSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SettingsResponse"];
                };
            };
        };
    };
    PaymentAccountController_startOnboarding: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OnboardingDto"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OnboardingResponse"];
                };
            };
        };
    };
    PaymentAccountController_refreshAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentAccountResponse"];
                };
            };
        };
    };
}
