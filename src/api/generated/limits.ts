// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const limits = {
	"SignUpDto": {
		"fullName": {
			"minLength": 1,
			"maxLength": 100
		},
		"email": {
			"maxLength": 254
		},
		"password": {
			"minLength": 8,
			"maxLength": 128,
			"pattern": "^(?=.*\\p{L})(?=.*\\p{Nd})"
		},
		"mobile": {
			"pattern": "^\\+[1-9]\\d{7,14}$"
		}
	},
	"SignInDto": {
		"email": {
			"maxLength": 254
		},
		"password": {
			"minLength": 1,
			"maxLength": 128
		}
	},
	"RefreshTokenDto": {
		"refreshToken": {
			"minLength": 1,
			"maxLength": 200
		}
	},
	"ChangePasswordDto": {
		"currentPassword": {
			"minLength": 1,
			"maxLength": 128
		},
		"newPassword": {
			"minLength": 8,
			"maxLength": 128,
			"pattern": "^(?=.*\\p{L})(?=.*\\p{Nd})"
		}
	},
	"ForgotPasswordDto": {
		"email": {
			"maxLength": 254
		}
	},
	"ResetPasswordDto": {
		"email": {
			"maxLength": 254
		},
		"code": {
			"minLength": 6,
			"maxLength": 16
		},
		"newPassword": {
			"minLength": 8,
			"maxLength": 128,
			"pattern": "^(?=.*\\p{L})(?=.*\\p{Nd})"
		}
	},
	"SocialAccountDto": {
		"handle": {
			"minLength": 1,
			"maxLength": 100
		},
		"followers": {
			"minimum": 0,
			"maximum": 2000000000
		},
		"profileUrl": {
			"maxLength": 2000
		}
	},
	"UpdateUserDto": {
		"fullName": {
			"minLength": 1,
			"maxLength": 100
		},
		"bio": {
			"maxLength": 300
		},
		"socialAccounts": {
			"maxItems": 6
		}
	},
	"SongMediaDto": {
		"audio": {
			"maxLength": 20971520
		},
		"cover": {
			"maxLength": 10485760
		}
	},
	"PhotoDto": {
		"photo": {
			"maxLength": 10485760
		}
	},
	"CreateReportDto": {
		"description": {
			"minLength": 20,
			"maxLength": 1000
		}
	},
	"DeleteAccountDto": {
		"password": {
			"minLength": 1,
			"maxLength": 128
		}
	},
	"CreateRequestDto": {
		"amountCents": {
			"minimum": 100,
			"maximum": 50000000
		},
		"note": {
			"maxLength": 500
		}
	},
	"AcceptRequestDto": {
		"amountCents": {
			"minimum": 100,
			"maximum": 50000000
		}
	},
	"ProposeAmountDto": {
		"amountCents": {
			"minimum": 100,
			"maximum": 50000000
		},
		"seenAmountCents": {
			"minimum": 100,
			"maximum": 50000000
		}
	},
	"DeclineProofDto": {
		"reason": {
			"minLength": 10,
			"maxLength": 500
		}
	},
	"DisputeRequestDto": {
		"description": {
			"minLength": 20,
			"maxLength": 1000
		}
	},
	"ReadNotificationsDto": {
		"ids": {
			"maxItems": 100
		}
	},
	"StatementDto": {
		"year": {
			"minimum": 2000,
			"maximum": 2200
		}
	},
	"ContentRequirementsDto": {
		"brief": {
			"maxLength": 500
		},
		"deliveryDays": {
			"minimum": 1,
			"maximum": 90
		},
		"soundUrl": {
			"maxLength": 2000
		}
	},
	"CreateSongDto": {
		"title": {
			"minLength": 1,
			"maxLength": 120
		},
		"artist": {
			"minLength": 1,
			"maxLength": 120
		},
		"budgetCents": {
			"minimum": 100,
			"maximum": 1000000000
		}
	},
	"UpdateSongDto": {
		"title": {
			"minLength": 1,
			"maxLength": 120
		},
		"artist": {
			"minLength": 1,
			"maxLength": 120
		},
		"budgetCents": {
			"minimum": 100,
			"maximum": 1000000000
		}
	},
	"SubmitProofDto": {
		"urls": {
			"minItems": 1,
			"maxItems": 5,
			"items": {
				"maxLength": 2000
			}
		},
		"note": {
			"maxLength": 500
		}
	},
	"SendMessageDto": {
		"clientId": {
			"minLength": 1,
			"maxLength": 64
		},
		"text": {
			"minLength": 1,
			"maxLength": 2000
		}
	},
	"ReadReceiptDto": {
		"sequence": {
			"minimum": 0,
			"maximum": 2147483647
		}
	},
	"SocketAuthDto": {
		"accessToken": {
			"minLength": 1,
			"maxLength": 1000
		}
	}
} as const;

export const enumValues = {
	"LegalDocumentName": [
		"terms",
		"privacy"
	],
	"SignUpRole": [
		"owner",
		"influencer"
	],
	"UserRole": [
		"owner",
		"influencer",
		"admin"
	],
	"PaymentStatus": [
		"none",
		"pending",
		"active",
		"restricted"
	],
	"UserStatus": [
		"active",
		"suspended"
	],
	"Platform": [
		"tiktok",
		"instagram",
		"youtube",
		"facebook",
		"x",
		"other"
	],
	"ReportCategory": [
		"payment",
		"user",
		"content",
		"bug",
		"other"
	],
	"ReportStatus": [
		"open",
		"closed"
	],
	"RequestStatus": [
		"offered",
		"accepted",
		"rejected",
		"withdrawn",
		"proof_submitted",
		"approved",
		"declined",
		"paid",
		"payment_failed"
	],
	"RequestSort": [
		"recent",
		"deadline",
		"status",
		"amount",
		"followers"
	],
	"RequestEventType": [
		"offer_created",
		"offer_countered",
		"offer_revised",
		"offer_accepted",
		"counter_accepted",
		"offer_rejected",
		"offer_expired",
		"song_removed",
		"request_withdrawn",
		"delivery_overdue",
		"delivery_extended",
		"delivery_cancelled",
		"proof_submitted",
		"proof_approved",
		"proof_auto_approved",
		"proof_declined",
		"review_overdue",
		"budget_needed",
		"request_closed",
		"dispute_opened",
		"administrator_approved",
		"administrator_cancelled",
		"payout_sent",
		"payment_failed",
		"payment_overdue"
	],
	"PaymentFailureReason": [
		"card_declined",
		"card_expired",
		"authentication_required",
		"payment_account_inactive",
		"payout_account_restricted",
		"provider_unavailable"
	],
	"RequestAction": [
		"accept",
		"reject",
		"counter",
		"accept_counter",
		"revise",
		"withdraw",
		"submit_proof",
		"extend",
		"cancel",
		"approve",
		"decline",
		"dispute",
		"retry_payment"
	],
	"RequestActor": [
		"owner",
		"influencer",
		"server",
		"administrator"
	],
	"ProofLinkKind": [
		"post",
		"short_link",
		"other"
	],
	"ProofLinkWarning": [
		"used_in_other_request",
		"used_by_other_influencer",
		"handle_mismatch",
		"platform_not_requested"
	],
	"BlockReason": [
		"request_frozen",
		"payment_overdue",
		"budget_exceeded",
		"payment_account_inactive"
	],
	"Genre": [
		"pop",
		"hip_hop",
		"rnb",
		"electronic",
		"rock",
		"indie",
		"latin",
		"afrobeats",
		"country",
		"jazz",
		"classical",
		"other"
	],
	"SendRefusal": [
		"blocked",
		"participant_unavailable"
	],
	"MessageState": [
		"sent",
		"delivered",
		"read"
	]
} as const;
