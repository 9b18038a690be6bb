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
    "/users/me/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["AccountDeletionController_deleteAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/songs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["SongController_getSong"];
        put?: never;
        post?: never;
        /** Hides the song and rejects its waiting offers. */
        delete: operations["SongRemovalController_deleteSong"];
        options?: never;
        head?: never;
        patch: operations["SongController_updateSong"];
        trace?: never;
    };
    "/requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["RequestController_listRequests"];
        put?: never;
        post: operations["RequestController_createOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["RequestController_getRequest"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Commits the amount. */
        post: operations["RequestActionController_acceptOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests/{id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["RequestActionController_rejectOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests/{id}/counter": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Proposes another amount. The request stays offered. */
        post: operations["RequestActionController_counterOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests/{id}/accept-counter": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accepts the owner's counter-offer, under all the checks of accept. */
        post: operations["RequestActionController_acceptCounter"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests/{id}/revise": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["RequestActionController_reviseOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests/{id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["RequestActionController_withdrawRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests/{id}/extend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sets a new delivery date once the current one has passed. */
        post: operations["RequestActionController_extendDelivery"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Rejects an accepted request whose delivery date has passed. */
        post: operations["RequestActionController_cancelDeal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests/{id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Answers with status approved; a job then makes the payment. */
        post: operations["RequestActionController_approveProof"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["RequestActionController_declineProof"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests/{id}/dispute": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Files a report and keeps the request open for the administrator. */
        post: operations["RequestActionController_openDispute"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["NotificationController_listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["NotificationController_markRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests/{id}/retry-payment": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Charges the owner's current card, and answers with the outcome. */
        post: operations["PaymentController_retryPayment"];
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
    "/statements": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Returns a link to the caller's payments of one year. */
        post: operations["StatementController_createStatement"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/songs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Browse: active songs with remaining budget, newest first. */
        get: operations["SongController_browseSongs"];
        put?: never;
        post: operations["SongController_createSong"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/songs/mine": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["SongController_listOwnSongs"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/requests/{id}/proofs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** The first proof, or the one resubmission after a decline. */
        post: operations["ProofController_submitProof"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fees": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** What an amount would cost the owner, for forms. */
        get: operations["FeeController_getFee"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["DashboardController_getDashboard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboard/queue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** How many requests wait for the owner, across songs. */
        get: operations["DashboardController_getOwnerQueue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The conversations that have a message, by their newest one. */
        get: operations["ConversationController_listConversations"];
        put?: never;
        /** The pair's one conversation, which is created if needed. */
        post: operations["ConversationController_openConversation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["ConversationController_getConversation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Newest first. Fetching a message marks it as delivered. */
        get: operations["ConversationController_listMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/badges": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["BadgeController_getBadges"];
        put?: never;
        post?: never;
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
        PaymentStatus: "none" | "pending" | "active" | "restricted";
        /** @enum {string} */
        UserStatus: "active" | "suspended";
        /** @enum {string} */
        Platform: "tiktok" | "instagram" | "youtube" | "facebook" | "x" | "other";
        SocialAccountResponse: {
            platform: components["schemas"]["Platform"];
            id: string;
            userId: string;
            handle: string;
            /** @description Self-reported. */
            followers: number;
            profileUrl: string;
        };
        UserStatisticsResponse: {
            /** @description The user has no paid deal, late delivery or declined proof yet. */
            isNew: boolean;
            paidDealCount: number;
            /** @description An influencer's share of deals delivered on time, 0 to 100. */
            onTimePercent: number | null;
            /** @description An owner's share of reviewed deals that were approved, 0 to 100. */
            approvalPercent: number | null;
            /** @description The median of an owner's latest review times. */
            typicalReviewSeconds: number | null;
        };
        UserResponse: {
            role: components["schemas"]["UserRole"];
            paymentStatus: components["schemas"]["PaymentStatus"];
            status: components["schemas"]["UserStatus"];
            email: string;
            mobile: string;
            photoId: string | null;
            mailEnabled: boolean;
            /** Format: date-time */
            termsAcceptedAt: string;
            bio: string | null;
            socialAccounts: components["schemas"]["SocialAccountResponse"][];
            userStatistics: components["schemas"]["UserStatisticsResponse"];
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
            /** @description The digits from the mail: `minLength` or `maxLength` of them. */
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
            /** @description Mail about unread deal events. Deadline reminders are always sent. */
            mailEnabled?: boolean;
        };
        ProfileResponse: {
            role: components["schemas"]["UserRole"];
            /** @description Whether the viewer has blocked this user. */
            isBlocked: boolean;
            bio: string | null;
            socialAccounts: components["schemas"]["SocialAccountResponse"][];
            userStatistics: components["schemas"]["UserStatisticsResponse"];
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
        DeleteAccountDto: {
            password: string;
        };
        /** @enum {string} */
        RequestStatus: "offered" | "accepted" | "rejected" | "withdrawn" | "proof_submitted" | "approved" | "declined" | "paid" | "payment_failed";
        OpenDealResponse: {
            status: components["schemas"]["RequestStatus"];
            /** @description The request's ID. */
            id: string;
            songTitle: string;
            otherUserName: string;
        };
        OpenDealsErrorResponse: {
            openDeals: components["schemas"]["OpenDealResponse"][];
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
        /** @enum {string} */
        RequestSort: "recent" | "deadline" | "status" | "amount" | "followers";
        /**
         * @description The reason for the status, such as offer_expired.
         * @enum {string}
         */
        RequestEventType: "offer_created" | "offer_countered" | "offer_revised" | "offer_accepted" | "counter_accepted" | "offer_rejected" | "offer_expired" | "song_removed" | "request_withdrawn" | "delivery_overdue" | "delivery_extended" | "delivery_cancelled" | "proof_submitted" | "proof_approved" | "proof_auto_approved" | "proof_declined" | "review_overdue" | "budget_needed" | "request_closed" | "dispute_opened" | "administrator_approved" | "administrator_cancelled" | "payout_sent" | "payment_failed" | "payment_overdue";
        /** @enum {string} */
        PaymentFailureReason: "card_declined" | "card_expired" | "authentication_required" | "payment_account_inactive" | "payout_account_restricted" | "provider_unavailable";
        /** @enum {string} */
        RequestAction: "accept" | "reject" | "counter" | "accept_counter" | "revise" | "withdraw" | "submit_proof" | "extend" | "cancel" | "approve" | "decline" | "dispute" | "retry_payment";
        /**
         * @description Whose turn it is; null once the request is closed.
         * @enum {string}
         */
        RequestActor: "owner" | "influencer" | "server" | "administrator";
        RequestSongResponse: {
            /** @description The caller can open the song with GET /songs/:id. */
            isAvailable: boolean;
            id: string;
            title: string;
            artist: string;
            coverUrl: string | null;
            coverBlurhash: string | null;
            /** @description Three hex colors, or none without a cover. */
            coverColors: string[];
            remainingCents: number;
        };
        OwnerSummaryResponse: {
            id: string;
            fullName: string;
            photoUrl: string | null;
            /** @description The owner's payment account is active. */
            paymentReady: boolean;
            userStatistics: components["schemas"]["UserStatisticsResponse"];
        };
        InfluencerSummaryResponse: {
            id: string;
            fullName: string;
            photoUrl: string | null;
            largestSocialAccount: components["schemas"]["SocialAccountResponse"] | null;
            userStatistics: components["schemas"]["UserStatisticsResponse"];
        };
        ContentRequirementsResponse: {
            /** @description Empty for any platform. */
            platforms: components["schemas"]["Platform"][];
            /** @description What the owner asks for. */
            brief: string | null;
            /** @description The days from acceptance to the delivery date. */
            deliveryDays: number;
            /** @description The link of the song's official sound. */
            soundUrl: string | null;
        };
        /**
         * @description A short link cannot be compared with full links.
         * @enum {string}
         */
        ProofLinkKind: "post" | "short_link" | "other";
        /** @enum {string} */
        ProofLinkWarning: "used_in_other_request" | "used_by_other_influencer" | "handle_mismatch" | "platform_not_requested";
        ProofLinkResponse: {
            platform: components["schemas"]["Platform"];
            /** @description A short link cannot be compared with full links. */
            kind: components["schemas"]["ProofLinkKind"];
            warnings: components["schemas"]["ProofLinkWarning"][];
            url: string;
            host: string;
            /** @description The account that the link names, if it names one. */
            handle: string | null;
        };
        /** @enum {string} */
        BlockReason: "request_frozen" | "payment_overdue" | "budget_exceeded" | "payment_account_inactive";
        BlockedActionResponse: {
            action: components["schemas"]["RequestAction"];
            reason: components["schemas"]["BlockReason"];
        };
        PromotionRequestResponse: {
            status: components["schemas"]["RequestStatus"];
            /** @description The reason for the status, such as offer_expired. */
            lastEventType: components["schemas"]["RequestEventType"];
            paymentFailureReason: components["schemas"]["PaymentFailureReason"] | null;
            allowedActions: components["schemas"]["RequestAction"][];
            /** @description Whose turn it is; null once the request is closed. */
            waitingOn: components["schemas"]["RequestActor"] | null;
            id: string;
            songId: string;
            ownerId: string;
            influencerId: string;
            song: components["schemas"]["RequestSongResponse"];
            owner: components["schemas"]["OwnerSummaryResponse"];
            influencer: components["schemas"]["InfluencerSummaryResponse"];
            currency: string;
            /** @description What the influencer receives. */
            amountCents: number;
            /** @description The owner's unanswered counter-offer. */
            counterAmountCents: number | null;
            /** @description The owner's fee on amountCents; fixed at acceptance. */
            feeCents: number;
            totalCents: number;
            /** @description The song's remaining budget. */
            remainingCents: number;
            /** @description Null unless offered. Negative when the amount exceeds the budget. */
            remainingAfterAcceptCents: number | null;
            /** @description An offer, or a resubmission, does not fit the remaining budget. */
            exceedsBudget: boolean;
            note: string | null;
            declineReason: string | null;
            contentRequirements: components["schemas"]["ContentRequirementsResponse"];
            /** @description The links of the latest proof. */
            proofLinks: components["schemas"]["ProofLinkResponse"][];
            proofCount: number;
            /** @description The latest proof is approved at deadlineAt unless the owner reviews it. */
            isAutoApprovable: boolean;
            /** @description The caller's actions to show disabled, each with the reason. */
            blockedActions: components["schemas"]["BlockedActionResponse"][];
            isOpen: boolean;
            /** @description One of the two users is suspended. */
            isFrozen: boolean;
            /** @description A dispute waits for the administrator. */
            isDisputed: boolean;
            /**
             * Format: date-time
             * @description The end of the current wait. While accepted, it is the delivery date.
             */
            deadlineAt: string | null;
            isOverdue: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
        };
        PromotionRequestPageResponse: {
            items: components["schemas"]["PromotionRequestResponse"][];
            nextCursor: string | null;
        };
        RequestEventResponse: {
            type: components["schemas"]["RequestEventType"];
            actor: components["schemas"]["RequestActor"];
            /** @description The status after the event. */
            status: components["schemas"]["RequestStatus"];
            paymentFailureReason: components["schemas"]["PaymentFailureReason"] | null;
            id: number;
            /** @description The counter's amount on offer_countered, otherwise the request's. */
            amountCents: number;
            /**
             * Format: date-time
             * @description The deadline after the event.
             */
            deadlineAt: string | null;
            declineReason: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        ProofResponse: {
            id: string;
            requestId: string;
            urls: string[];
            links: components["schemas"]["ProofLinkResponse"][];
            note: string | null;
            /** Format: date-time */
            submittedAt: string;
        };
        PromotionRequestDetailResponse: {
            status: components["schemas"]["RequestStatus"];
            /** @description The reason for the status, such as offer_expired. */
            lastEventType: components["schemas"]["RequestEventType"];
            paymentFailureReason: components["schemas"]["PaymentFailureReason"] | null;
            allowedActions: components["schemas"]["RequestAction"][];
            /** @description Whose turn it is; null once the request is closed. */
            waitingOn: components["schemas"]["RequestActor"] | null;
            id: string;
            songId: string;
            ownerId: string;
            influencerId: string;
            song: components["schemas"]["RequestSongResponse"];
            owner: components["schemas"]["OwnerSummaryResponse"];
            influencer: components["schemas"]["InfluencerSummaryResponse"];
            currency: string;
            /** @description What the influencer receives. */
            amountCents: number;
            /** @description The owner's unanswered counter-offer. */
            counterAmountCents: number | null;
            /** @description The owner's fee on amountCents; fixed at acceptance. */
            feeCents: number;
            totalCents: number;
            /** @description The song's remaining budget. */
            remainingCents: number;
            /** @description Null unless offered. Negative when the amount exceeds the budget. */
            remainingAfterAcceptCents: number | null;
            /** @description An offer, or a resubmission, does not fit the remaining budget. */
            exceedsBudget: boolean;
            note: string | null;
            declineReason: string | null;
            contentRequirements: components["schemas"]["ContentRequirementsResponse"];
            /** @description The links of the latest proof. */
            proofLinks: components["schemas"]["ProofLinkResponse"][];
            proofCount: number;
            /** @description The latest proof is approved at deadlineAt unless the owner reviews it. */
            isAutoApprovable: boolean;
            /** @description The caller's actions to show disabled, each with the reason. */
            blockedActions: components["schemas"]["BlockedActionResponse"][];
            isOpen: boolean;
            /** @description One of the two users is suspended. */
            isFrozen: boolean;
            /** @description A dispute waits for the administrator. */
            isDisputed: boolean;
            /**
             * Format: date-time
             * @description The end of the current wait. While accepted, it is the delivery date.
             */
            deadlineAt: string | null;
            isOverdue: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** @description Oldest first. */
            events: components["schemas"]["RequestEventResponse"][];
            /** @description Oldest first. */
            proofs: components["schemas"]["ProofResponse"][];
            /** @description The public page of the license that acceptance issues. */
            licenseUrl: string | null;
            influencerBio: string | null;
            influencerSocialAccounts: components["schemas"]["SocialAccountResponse"][];
            /** @description The song's audio, for download from acceptance unless the deal ends unpaid. */
            audioUrl: string | null;
        };
        CreateRequestDto: {
            amountCents: number;
            note?: string | null;
            /** Format: uuid */
            songId: string;
        };
        AcceptRequestDto: {
            /** @description The amount that the user saw. A mismatch is refused. */
            amountCents: number;
        };
        ProposeAmountDto: {
            amountCents: number;
            /** @description The amount that this one answers. A mismatch is refused. */
            seenAmountCents?: number;
        };
        ExtendDeliveryDto: {
            /**
             * Format: date-time
             * @description In the future, by at most 90 days.
             */
            dueAt: string;
        };
        DeclineProofDto: {
            reason: string;
        };
        DisputeRequestDto: {
            description: string;
        };
        NotificationSongResponse: {
            id: string;
            title: string;
            coverUrl: string | null;
            coverBlurhash: string | null;
        };
        NotificationResponse: {
            type: components["schemas"]["RequestEventType"];
            id: string;
            userId: string;
            /** @description The request's ID. */
            recordId: string;
            read: boolean;
            /** Format: date-time */
            createdAt: string;
            /** @description The amount at the time of the event. */
            amountCents: number;
            currency: string;
            /** @description The request's other party. */
            person: components["schemas"]["UserSummaryResponse"];
            song: components["schemas"]["NotificationSongResponse"];
        };
        NotificationPageResponse: {
            items: components["schemas"]["NotificationResponse"][];
            nextCursor: string | null;
        };
        ReadNotificationsDto: {
            /** @description Leave it out to mark all as read. */
            ids?: string[];
        };
        RetryPaymentResponse: {
            status: components["schemas"]["RequestStatus"];
            /** @description The reason for the status, such as offer_expired. */
            lastEventType: components["schemas"]["RequestEventType"];
            paymentFailureReason: components["schemas"]["PaymentFailureReason"] | null;
            allowedActions: components["schemas"]["RequestAction"][];
            /** @description Whose turn it is; null once the request is closed. */
            waitingOn: components["schemas"]["RequestActor"] | null;
            id: string;
            songId: string;
            ownerId: string;
            influencerId: string;
            song: components["schemas"]["RequestSongResponse"];
            owner: components["schemas"]["OwnerSummaryResponse"];
            influencer: components["schemas"]["InfluencerSummaryResponse"];
            currency: string;
            /** @description What the influencer receives. */
            amountCents: number;
            /** @description The owner's unanswered counter-offer. */
            counterAmountCents: number | null;
            /** @description The owner's fee on amountCents; fixed at acceptance. */
            feeCents: number;
            totalCents: number;
            /** @description The song's remaining budget. */
            remainingCents: number;
            /** @description Null unless offered. Negative when the amount exceeds the budget. */
            remainingAfterAcceptCents: number | null;
            /** @description An offer, or a resubmission, does not fit the remaining budget. */
            exceedsBudget: boolean;
            note: string | null;
            declineReason: string | null;
            contentRequirements: components["schemas"]["ContentRequirementsResponse"];
            /** @description The links of the latest proof. */
            proofLinks: components["schemas"]["ProofLinkResponse"][];
            proofCount: number;
            /** @description The latest proof is approved at deadlineAt unless the owner reviews it. */
            isAutoApprovable: boolean;
            /** @description The caller's actions to show disabled, each with the reason. */
            blockedActions: components["schemas"]["BlockedActionResponse"][];
            isOpen: boolean;
            /** @description One of the two users is suspended. */
            isFrozen: boolean;
            /** @description A dispute waits for the administrator. */
            isDisputed: boolean;
            /**
             * Format: date-time
             * @description The end of the current wait. While accepted, it is the delivery date.
             */
            deadlineAt: string | null;
            isOverdue: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** @description Oldest first. */
            events: components["schemas"]["RequestEventResponse"][];
            /** @description Oldest first. */
            proofs: components["schemas"]["ProofResponse"][];
            /** @description The public page of the license that acceptance issues. */
            licenseUrl: string | null;
            influencerBio: string | null;
            influencerSocialAccounts: components["schemas"]["SocialAccountResponse"][];
            /** @description The song's audio, for download from acceptance unless the deal ends unpaid. */
            audioUrl: string | null;
            /** @description The bank's page. Open it, then read the request again. */
            authenticationUrl: string | null;
        };
        OnboardingDto: {
            /** @description One of payoutCountries. Required on an influencer's first call only. */
            country?: string;
        };
        OnboardingResponse: {
            /** @description The provider's hosted page. It may work only once, for a few minutes. */
            url: string;
        };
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
        StatementDto: {
            /** @description A calendar year in UTC. */
            year: number;
        };
        StatementResponse: {
            /** @description A CSV download that needs no token, and expires in five minutes. */
            url: string;
        };
        /** @enum {string} */
        Genre: "pop" | "hip_hop" | "rnb" | "electronic" | "rock" | "indie" | "latin" | "afrobeats" | "country" | "jazz" | "classical" | "other";
        SongResponse: {
            genre: components["schemas"]["Genre"];
            ownerId: string;
            owner: components["schemas"]["OwnerSummaryResponse"];
            /** @description Signed; it expires after some hours. */
            audioUrl: string;
            durationSec: number;
            budgetCents: number;
            committedCents: number;
            paidCents: number;
            currency: string;
            active: boolean;
            contentRequirements: components["schemas"]["ContentRequirementsResponse"];
            /** Format: date-time */
            createdAt: string;
            /** @description For the owner; 0 for an influencer. */
            openOfferCount: number;
            /** @description For the owner, who can then only toggle `active` and add budget. */
            hasOpenDeals: boolean;
            /** @description For an influencer: their open request on this song. */
            openRequestId: string | null;
            id: string;
            title: string;
            artist: string;
            coverUrl: string | null;
            coverBlurhash: string | null;
            /** @description Three hex colors, or none without a cover. */
            coverColors: string[];
            remainingCents: number;
        };
        SongPageResponse: {
            items: components["schemas"]["SongResponse"][];
            nextCursor: string | null;
        };
        ContentRequirementsDto: {
            brief?: string | null;
            platforms?: components["schemas"]["Platform"][];
            /** @description 7 when omitted. */
            deliveryDays?: number;
            /** Format: uri */
            soundUrl?: string | null;
        };
        CreateSongDto: {
            title: string;
            artist: string;
            genre: components["schemas"]["Genre"];
            budgetCents: number;
            /**
             * Format: uuid
             * @description Also the idempotency key: a second call updates the same song.
             */
            audioId: string;
            /** Format: uuid */
            coverId?: string | null;
            active: boolean;
            contentRequirements?: components["schemas"]["ContentRequirementsDto"];
        };
        UpdateSongDto: {
            title?: string;
            artist?: string;
            genre?: components["schemas"]["Genre"];
            budgetCents?: number;
            /**
             * Format: uuid
             * @description Also the idempotency key: a second call updates the same song.
             */
            audioId?: string;
            /** Format: uuid */
            coverId?: string | null;
            active?: boolean;
            contentRequirements?: components["schemas"]["ContentRequirementsDto"];
        };
        SubmitProofDto: {
            /** @description Links to distinct posts, each https. The error of one is on `urls.<index>`. */
            urls: string[];
            note?: string | null;
        };
        FeeResponse: {
            feeCents: number;
            totalCents: number;
            /** @description Null without songId. Negative when the amount exceeds the budget. */
            remainingAfterAcceptCents: number | null;
        };
        DashboardResponse: {
            /** @description The number of paid requests. */
            songsUsed: number;
            earningsCents: number;
            /** @description The number of distinct owners with a paid request. */
            ownerCount: number;
            /** @description The number of offered, accepted and proof_submitted requests. */
            pending: number;
            /** @description The money still to come: accepted and not yet paid. */
            upcomingCents: number;
            currency: string;
            /** @description The requests with the latest events, newest first. */
            recentActivity: components["schemas"]["PromotionRequestResponse"][];
        };
        OwnerQueueResponse: {
            totalCount: number;
            offerCount: number;
            proofCount: number;
            lateDeliveryCount: number;
            failedPaymentCount: number;
        };
        /**
         * @description Why no message can be sent now.
         * @enum {string}
         */
        SendRefusal: "blocked" | "participant_unavailable";
        MessageMatchResponse: {
            sequence: number;
            /** @description The matching line, cut so that the term is near its start. */
            text: string;
            /** Format: date-time */
            sentAt: string;
        };
        ConversationResponse: {
            /** @description The number of unread messages, by user ID. */
            unread: {
                [key: string]: number;
            };
            /** @description Why no message can be sent now. */
            sendRefusal: components["schemas"]["SendRefusal"] | null;
            id: string;
            participantIds: string[];
            /** @description The other user. */
            participant: components["schemas"]["UserSummaryResponse"];
            lastMessageText: string | null;
            /** Format: date-time */
            lastMessageAt: string | null;
            lastMessageSenderId: string | null;
            lastSequence: number;
            /** @description The caller's entry of `unread`. */
            unreadCount: number;
            /** @description The participant has received the messages up to this one. */
            deliveredSequence: number;
            /** @description The participant has read the messages up to this one. */
            readSequence: number;
            /** @description In a search, the newest message that matches. */
            match: components["schemas"]["MessageMatchResponse"] | null;
        };
        ConversationPageResponse: {
            items: components["schemas"]["ConversationResponse"][];
            nextCursor: string | null;
        };
        OpenConversationDto: {
            /** Format: uuid */
            participantId: string;
        };
        /** @enum {string} */
        MessageState: "sent" | "delivered" | "read";
        MessageResponse: {
            state: components["schemas"]["MessageState"];
            id: string;
            conversationId: string;
            senderId: string;
            clientId: string;
            /** @description Counts from 1 in each conversation, without gaps. */
            sequence: number;
            text: string;
            /** Format: date-time */
            sentAt: string;
        };
        MessagePageResponse: {
            items: components["schemas"]["MessageResponse"][];
            nextCursor: string | null;
        };
        BadgesResponse: {
            unreadMessageCount: number;
            unreadNotificationCount: number;
        };
        SendMessageDto: {
            /** @description Unique among the sender's messages. A repeat gets the stored message. */
            clientId: string;
            text: string;
            /** Format: uuid */
            conversationId: string;
        };
        ReadReceiptDto: {
            sequence: number;
            /** Format: uuid */
            conversationId: string;
        };
        SocketAuthDto: {
            accessToken: string;
        };
        EmptyEvent: Record<string, never>;
        ClientEvents: {
            "message.send": components["schemas"]["SendMessageDto"];
            "message.read": components["schemas"]["ReadReceiptDto"];
            auth: components["schemas"]["SocketAuthDto"];
            ping: components["schemas"]["EmptyEvent"];
        };
        MessageAckEvent: {
            clientId: string;
            message: components["schemas"]["MessageResponse"];
        };
        MessageErrorEvent: {
            clientId: string;
            /** @description An ErrorResponse code, or the field code of `text`. */
            code: string;
            retryAfterSeconds: number | null;
        };
        MessageNewEvent: {
            message: components["schemas"]["MessageResponse"];
        };
        ReceiptEvent: {
            conversationId: string;
            sequence: number;
            userId: string;
        };
        NotificationNewEvent: {
            notification: components["schemas"]["NotificationResponse"];
        };
        RequestChangedEvent: {
            requestId: string;
            songId: string;
        };
        ServerEvents: {
            "auth.ok": components["schemas"]["EmptyEvent"];
            "message.ack": components["schemas"]["MessageAckEvent"];
            "message.error": components["schemas"]["MessageErrorEvent"];
            "message.new": components["schemas"]["MessageNewEvent"];
            "message.delivered": components["schemas"]["ReceiptEvent"];
            "message.read": components["schemas"]["ReceiptEvent"];
            "notification.new": components["schemas"]["NotificationNewEvent"];
            "notification.read": components["schemas"]["EmptyEvent"];
            "request.changed": components["schemas"]["RequestChangedEvent"];
            pong: components["schemas"]["EmptyEvent"];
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
            query?: {
                /** @description The previous page's `nextCursor`. */
                cursor?: string;
                limit?: number;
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
    AccountDeletionController_deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeleteAccountDto"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OpenDealsErrorResponse"];
                };
            };
        };
    };
    SongController_getSong: {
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
                    "application/json": components["schemas"]["SongResponse"];
                };
            };
        };
    };
    SongRemovalController_deleteSong: {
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
    SongController_updateSong: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateSongDto"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SongResponse"];
                };
            };
        };
    };
    RequestController_listRequests: {
        parameters: {
            query?: {
                /** @description The previous page's `nextCursor`. */
                cursor?: string;
                limit?: number;
                status?: components["schemas"]["RequestStatus"][];
                /**
                 * @description Latest update (the default), nearest deadline, lowest amount or most
                 *     followers first. `status` groups by status, then sorts by deadline.
                 */
                sort?: components["schemas"]["RequestSort"];
                songId?: string;
                /** @description Only requests that wait for the caller. */
                waiting?: boolean;
                /** @description Only open, or only closed, requests. A declined one can be either. */
                open?: boolean;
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
                    "application/json": components["schemas"]["PromotionRequestPageResponse"];
                };
            };
        };
    };
    RequestController_createOffer: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateRequestDto"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PromotionRequestDetailResponse"];
                };
            };
        };
    };
    RequestController_getRequest: {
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
                    "application/json": components["schemas"]["PromotionRequestDetailResponse"];
                };
            };
        };
    };
    RequestActionController_acceptOffer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AcceptRequestDto"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PromotionRequestDetailResponse"];
                };
            };
        };
    };
    RequestActionController_rejectOffer: {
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
                    "application/json": components["schemas"]["PromotionRequestDetailResponse"];
                };
            };
        };
    };
    RequestActionController_counterOffer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProposeAmountDto"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PromotionRequestDetailResponse"];
                };
            };
        };
    };
    RequestActionController_acceptCounter: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AcceptRequestDto"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PromotionRequestDetailResponse"];
                };
            };
        };
    };
    RequestActionController_reviseOffer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProposeAmountDto"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PromotionRequestDetailResponse"];
                };
            };
        };
    };
    RequestActionController_withdrawRequest: {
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
                    "application/json": components["schemas"]["PromotionRequestDetailResponse"];
                };
            };
        };
    };
    RequestActionController_extendDelivery: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ExtendDeliveryDto"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PromotionRequestDetailResponse"];
                };
            };
        };
    };
    RequestActionController_cancelDeal: {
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
                    "application/json": components["schemas"]["PromotionRequestDetailResponse"];
                };
            };
        };
    };
    RequestActionController_approveProof: {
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
                    "application/json": components["schemas"]["PromotionRequestDetailResponse"];
                };
            };
        };
    };
    RequestActionController_declineProof: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeclineProofDto"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PromotionRequestDetailResponse"];
                };
            };
        };
    };
    RequestActionController_openDispute: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DisputeRequestDto"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PromotionRequestDetailResponse"];
                };
            };
        };
    };
    NotificationController_listNotifications: {
        parameters: {
            query?: {
                /** @description The previous page's `nextCursor`. */
                cursor?: string;
                limit?: number;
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
                    "application/json": components["schemas"]["NotificationPageResponse"];
                };
            };
        };
    };
    NotificationController_markRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadNotificationsDto"];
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
    PaymentController_retryPayment: {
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
                    "application/json": components["schemas"]["RetryPaymentResponse"];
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
    StatementController_createStatement: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StatementDto"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StatementResponse"];
                };
            };
        };
    };
    SongController_browseSongs: {
        parameters: {
            query?: {
                /** @description The previous page's `nextCursor`. */
                cursor?: string;
                limit?: number;
                /** @description Words of the title or artist. Case and accents are ignored. */
                search?: string;
                genre?: components["schemas"]["Genre"];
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
                    "application/json": components["schemas"]["SongPageResponse"];
                };
            };
        };
    };
    SongController_createSong: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateSongDto"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SongResponse"];
                };
            };
        };
    };
    SongController_listOwnSongs: {
        parameters: {
            query?: {
                /** @description The previous page's `nextCursor`. */
                cursor?: string;
                limit?: number;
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
                    "application/json": components["schemas"]["SongPageResponse"];
                };
            };
        };
    };
    ProofController_submitProof: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubmitProofDto"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PromotionRequestDetailResponse"];
                };
            };
        };
    };
    FeeController_getFee: {
        parameters: {
            query: {
                /** @description An offer, or a whole budget. */
                amountCents: number;
                songId?: string;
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
                    "application/json": components["schemas"]["FeeResponse"];
                };
            };
        };
    };
    DashboardController_getDashboard: {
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
                    "application/json": components["schemas"]["DashboardResponse"];
                };
            };
        };
    };
    DashboardController_getOwnerQueue: {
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
                    "application/json": components["schemas"]["OwnerQueueResponse"];
                };
            };
        };
    };
    ConversationController_listConversations: {
        parameters: {
            query?: {
                /** @description The previous page's `nextCursor`. */
                cursor?: string;
                limit?: number;
                /** @description Matches the participant's name and the text of every message. */
                search?: string;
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
                    "application/json": components["schemas"]["ConversationPageResponse"];
                };
            };
        };
    };
    ConversationController_openConversation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OpenConversationDto"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationResponse"];
                };
            };
        };
    };
    ConversationController_getConversation: {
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
                    "application/json": components["schemas"]["ConversationResponse"];
                };
            };
        };
    };
    ConversationController_listMessages: {
        parameters: {
            query?: {
                /** @description The previous page's `nextCursor`. */
                cursor?: string;
                limit?: number;
                /** @description Leaves out this message and older ones. The order stays newest first. */
                afterSequence?: number;
                /** @description Leaves out this message and newer ones. `cursor` takes its place. */
                beforeSequence?: number;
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
                content: {
                    "application/json": components["schemas"]["MessagePageResponse"];
                };
            };
        };
    };
    BadgeController_getBadges: {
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
                    "application/json": components["schemas"]["BadgesResponse"];
                };
            };
        };
    };
}
