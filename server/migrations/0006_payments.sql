CREATE SCHEMA "admin";
--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('pending', 'succeeded', 'failed');--> statement-breakpoint
CREATE TABLE "admin"."audit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "admin"."audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"action" text NOT NULL,
	"record_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"database_user" text DEFAULT session_user NOT NULL,
	"outcome" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "audit_log_reason_check" CHECK (reason ~ '\S')
);
--> statement-breakpoint
CREATE TABLE "licenses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"song_title" text NOT NULL,
	"song_artist" text NOT NULL,
	"owner_name" text NOT NULL,
	"influencer_name" text NOT NULL,
	"platforms" "platform"[] NOT NULL,
	"terms" text[] NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "licenses_requestId_unique" UNIQUE("request_id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"fee_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"status" "payment_status" DEFAULT 'pending' NOT NULL,
	"provider_intent_id" text,
	"provider_transfer_id" text,
	"idempotency_key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"charged_at" timestamp (3) with time zone,
	"cancellation_requested_at" timestamp (3) with time zone,
	"reconciled_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_requestId_unique" UNIQUE("request_id"),
	CONSTRAINT "payments_providerIntentId_unique" UNIQUE("provider_intent_id"),
	CONSTRAINT "payments_transfer_check" CHECK (("payments"."status" = 'succeeded') = ("payments"."provider_transfer_id" is not null))
);
--> statement-breakpoint
ALTER TABLE "licenses" ADD CONSTRAINT "licenses_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "requests_unpaid_index" ON "requests" USING btree ("id") WHERE status in ('approved', 'payment_failed');