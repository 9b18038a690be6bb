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
    "/legal/{document}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["LegalController_getDocument"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["AuthController_signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["AuthController_signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["AuthController_refreshSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["AuthController_signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ends the user's other sessions. */
        post: operations["PasswordController_changePassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/forgot": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Answers the same for an unknown email. */
        post: operations["PasswordController_requestResetCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ends all of the user's sessions. */
        post: operations["PasswordController_resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["UserController_getUser"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["UserController_updateUser"];
        trace?: never;
    };
    "/users/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["UserController_getProfile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/images/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["MediaController_getImage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/audio/{fileName}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Supports Range requests. */
        get: operations["MediaController_getAudio"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/songs/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["UploadController_uploadSongMedia"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/me/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** The photo shows once `PATCH /users/me` names its `photoId`. */
        post: operations["UploadController_uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/me/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["BlockController_listBlockedUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/block": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["BlockController_blockUser"];
        post?: never;
        delete: operations["BlockController_unblockUser"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["ReportController_createReport"];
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
        /** @enum {string} */
        LegalDocumentName: "terms" | "privacy";
        LegalSectionResponse: {
            heading: string;
            paragraphs: string[];
        };
        LegalDocumentResponse: {
            title: string;
            /** @description The date of the last revision, as YYYY-MM-DD. */
            updatedOn: string;
            sections: components["schemas"]["LegalSectionResponse"][];
        };
        /** @enum {string} */
        SignUpRole: "owner" | "influencer";
        SignUpDto: {
            role: components["schemas"]["SignUpRole"];
            fullName: string;
            /** Format: email */
            email: string;
            password: string;
            /** @description E.164, with 8 to 15 digits. */
            mobile: string;
            termsAccepted: boolean;
        };
        /** @enum {string} */
        UserRole: "owner" | "influencer" | "admin";
        /** @enum {string} */
        PaymentAccountStatus: "none" | "pending" | "active" | "restricted";
        /** @enum {string} */
        UserStatus: "active" | "suspended";
        /** @enum {string} */
        Platform: "tiktok" | "instagram" | "youtube" | "facebook" | "x" | "other";
        SocialAccountResponse: {
            platform: components["schemas"]["Platform"];
            id: string;
            handle: string;
            /** @description Self-reported. */
            followers: number;
            profileUrl: string;
        };
        UserResponse: {
            role: components["schemas"]["UserRole"];
            paymentStatus: components["schemas"]["PaymentAccountStatus"];
            status: components["schemas"]["UserStatus"];
            email: string;
            mobile: string;
            photoId: string | null;
            /** Format: date-time */
            termsAcceptedAt: string;
            bio: string | null;
            socialAccounts: components["schemas"]["SocialAccountResponse"][];
            /** Format: date-time */
            createdAt: string;
            id: string;
            fullName: string;
            photoUrl: string | null;
        };
        SessionResponse: {
            user: components["schemas"]["UserResponse"];
            /** @description A Bearer token that lasts 15 minutes. */
            accessToken: string;
            /** @description Replaces the previous one. */
            refreshToken: string;
        };
        SignInDto: {
            /** Format: email */
            email: string;
            password: string;
        };
        RefreshTokenDto: {
            refreshToken: string;
        };
        TokensResponse: {
            /** @description A Bearer token that lasts 15 minutes. */
            accessToken: string;
            /** @description Replaces the previous one. */
            refreshToken: string;
        };
        ChangePasswordDto: {
            currentPassword: string;
            newPassword: string;
        };
        ForgotPasswordDto: {
            /** Format: email */
            email: string;
        };
        ResetPasswordDto: {
            /** Format: email */
            email: string;
            /** @description The digits from the mail. */
            code: string;
            newPassword: string;
        };
        SocialAccountDto: {
            platform: components["schemas"]["Platform"];
            /** @description Without the leading @. */
            handle: string;
            followers: number;
            /** Format: uri */
            profileUrl: string;
        };
        UpdateUserDto: {
            fullName?: string;
            bio?: string | null;
            /** @description Replaces the whole list. */
            socialAccounts?: components["schemas"]["SocialAccountDto"][];
            /**
             * Format: uuid
             * @description From `POST /users/me/photo`. Null removes the photo.
             */
            photoId?: string | null;
        };
        ProfileResponse: {
            role: components["schemas"]["UserRole"];
            /** @description Whether the viewer has blocked this user. */
            isBlocked: boolean;
            bio: string | null;
            socialAccounts: components["schemas"]["SocialAccountResponse"][];
            /** Format: date-time */
            createdAt: string;
            id: string;
            fullName: string;
            photoUrl: string | null;
        };
        SongMediaDto: {
            /**
             * Format: binary
             * @description MP3 or M4A.
             */
            audio?: string;
            /**
             * Format: binary
             * @description JPEG, PNG or WebP. It is cropped square.
             */
            cover?: string;
        };
        SongMediaResponse: {
            audioId: string | null;
            audioUrl: string | null;
            durationSec: number | null;
            coverId: string | null;
            coverUrl: string | null;
        };
        PhotoDto: {
            /**
             * Format: binary
             * @description JPEG, PNG or WebP. It is cropped square.
             */
            photo: string;
        };
        PhotoResponse: {
            photoId: string;
            photoUrl: string;
        };
        UserSummaryResponse: {
            id: string;
            fullName: string;
            photoUrl: string | null;
        };
        BlockedUserPageResponse: {
            items: components["schemas"]["UserSummaryResponse"][];
            nextCursor: string | null;
        };
        /** @enum {string} */
        ReportCategory: "payment" | "user" | "content" | "bug" | "other";
        CreateReportDto: {
            category: components["schemas"]["ReportCategory"];
            description: string;
            /**
             * Format: uuid
             * @description A song, a user, or one of the reporter's requests or conversations.
             */
            relatedId?: string | null;
        };
        /** @enum {string} */
        ReportStatus: "open" | "closed";
        ReportResponse: {
            category: components["schemas"]["ReportCategory"];
            status: components["schemas"]["ReportStatus"];
            id: string;
            userId: string;
            description: string;
            relatedId: string | null;
            /** Format: date-time */
            createdAt: string;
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
    LegalController_getDocument: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                document: components["schemas"]["LegalDocumentName"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LegalDocumentResponse"];
                };
            };
        };
    };
    AuthController_signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpDto"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
        };
    };
    AuthController_signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInDto"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
        };
    };
    AuthController_refreshSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenDto"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokensResponse"];
                };
            };
        };
    };
    AuthController_signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenDto"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    PasswordController_changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChangePasswordDto"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    PasswordController_requestResetCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ForgotPasswordDto"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    PasswordController_resetPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResetPasswordDto"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    UserController_getUser: {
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
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
        };
    };
    UserController_updateUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateUserDto"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
        };
    };
    UserController_getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProfileResponse"];
                };
            };
        };
    };
    MediaController_getImage: {
        parameters: {
            query?: {
                /** @description Gives the nearest stored width at or above it, or the largest. */
                width?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    MediaController_getAudio: {
        parameters: {
            query: {
                expires: number;
                signature: string;
            };
            header?: never;
            path: {
                fileName: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    UploadController_uploadSongMedia: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["SongMediaDto"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SongMediaResponse"];
                };
            };
        };
    };
    UploadController_uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["PhotoDto"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoResponse"];
                };
            };
        };
    };
    BlockController_listBlockedUsers: {
        parameters: {
            query: {
                /** @description The previous page's `nextCursor`. */
                cursor?: string;
                limit: number;
            };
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
                    "application/json": components["schemas"]["BlockedUserPageResponse"];
                };
            };
        };
    };
    BlockController_blockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    BlockController_unblockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    ReportController_createReport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateReportDto"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportResponse"];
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
