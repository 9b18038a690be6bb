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
			"maxLength": 6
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
	"PaymentAccountStatus": [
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
	"PaymentStatus": [
		"none",
		"pending",
		"active",
		"restricted"
	]
} as const;
