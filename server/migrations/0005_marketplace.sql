CREATE TYPE "public"."payment_failure_reason" AS ENUM('card_declined', 'card_expired', 'authentication_required', 'payment_account_inactive', 'payout_account_restricted', 'provider_unavailable');--> statement-breakpoint
CREATE TYPE "public"."reminder_status" AS ENUM('pending', 'queued', 'sent');--> statement-breakpoint
CREATE TYPE "public"."request_actor" AS ENUM('owner', 'influencer', 'server', 'administrator');--> statement-breakpoint
CREATE TYPE "public"."request_event_type" AS ENUM('offer_created', 'offer_countered', 'offer_revised', 'offer_accepted', 'counter_accepted', 'offer_rejected', 'offer_expired', 'song_removed', 'request_withdrawn', 'delivery_overdue', 'delivery_extended', 'delivery_cancelled', 'proof_submitted', 'proof_approved', 'proof_auto_approved', 'proof_declined', 'review_overdue', 'budget_needed', 'request_closed', 'dispute_opened', 'administrator_approved', 'administrator_cancelled', 'payout_sent', 'payment_failed', 'payment_overdue');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('offered', 'accepted', 'rejected', 'withdrawn', 'proof_submitted', 'approved', 'declined', 'paid', 'payment_failed');--> statement-breakpoint
CREATE TYPE "public"."genre" AS ENUM('pop', 'hip_hop', 'rnb', 'electronic', 'rock', 'indie', 'latin', 'afrobeats', 'country', 'jazz', 'classical', 'other');--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "request_event_type" NOT NULL,
	"record_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"is_mail_pending" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "proof_posts" (
	"request_id" uuid NOT NULL,
	"post_hash" text NOT NULL,
	CONSTRAINT "proof_posts_request_id_post_hash_pk" PRIMARY KEY("request_id","post_hash")
);
--> statement-breakpoint
CREATE TABLE "proofs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"number" smallint NOT NULL,
	"links" jsonb NOT NULL,
	"note" text,
	"submitted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "request_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "request_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_id" uuid NOT NULL,
	"type" "request_event_type" NOT NULL,
	"actor" "request_actor" NOT NULL,
	"status" "request_status" NOT NULL,
	"amount_cents" integer NOT NULL,
	"deadline_at" timestamp (3) with time zone,
	"decline_reason" text,
	"payment_failure_reason" "payment_failure_reason",
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"song_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"influencer_id" uuid NOT NULL,
	"status" "request_status" NOT NULL,
	"is_open" boolean NOT NULL,
	"amount_cents" integer NOT NULL,
	"counter_amount_cents" integer,
	"fee_cents" integer,
	"note" text,
	"content_requirements" jsonb NOT NULL,
	"proof_count" smallint DEFAULT 0 NOT NULL,
	"decline_reason" text,
	"payment_failure_reason" "payment_failure_reason",
	"is_delivered_on_time" boolean,
	"is_proof_approved" boolean,
	"waiting_on" "request_actor",
	"deadline_at" timestamp (3) with time zone,
	"reminder_status" "reminder_status" DEFAULT 'pending' NOT NULL,
	"overdue_at" timestamp (3) with time zone,
	"paused_at" timestamp (3) with time zone,
	"deadline_order" timestamp (3) with time zone GENERATED ALWAYS AS (coalesce(deadline_at, (
	case when is_open then timestamp '2500-01-01' else timestamp '2900-01-01' end
	- (updated_at at time zone 'UTC' - timestamp '2000-01-01')
) at time zone 'UTC')) STORED NOT NULL,
	"last_event_type" "request_event_type" NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"proof_submitted_at" timestamp (3) with time zone,
	"disputed_at" timestamp (3) with time zone,
	"approved_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "requests_amount_check" CHECK (amount_cents > 0),
	CONSTRAINT "requests_open_check" CHECK (status = 'declined' or is_open = (status not in ('rejected', 'withdrawn', 'paid')))
);
--> statement-breakpoint
CREATE TABLE "songs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"artist" text NOT NULL,
	"genre" "genre" NOT NULL,
	"search_text" text GENERATED ALWAYS AS (to_search_text(' ' || title || ' ' || artist)) STORED NOT NULL,
	"audio_id" uuid,
	"audio_extension" text NOT NULL,
	"duration_sec" integer NOT NULL,
	"cover_id" uuid,
	"cover_blurhash" text,
	"cover_colors" text[] DEFAULT '{}' NOT NULL,
	"content_requirements" jsonb NOT NULL,
	"currency" text NOT NULL,
	"budget_cents" integer NOT NULL,
	"committed_cents" integer DEFAULT 0 NOT NULL,
	"paid_cents" integer DEFAULT 0 NOT NULL,
	"open_offer_count" integer DEFAULT 0 NOT NULL,
	"open_deal_count" integer DEFAULT 0 NOT NULL,
	"active" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "songs_totals_check" CHECK (committed_cents >= 0 and paid_cents >= 0),
	CONSTRAINT "songs_budget_check" CHECK (paid_cents + committed_cents <= budget_cents),
	CONSTRAINT "songs_audio_check" CHECK (audio_id is not null or deleted_at is not null)
);
--> statement-breakpoint
CREATE TABLE "user_totals" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"paid_count" integer DEFAULT 0 NOT NULL,
	"paid_cents" bigint DEFAULT 0 NOT NULL,
	"pending_count" integer DEFAULT 0 NOT NULL,
	"committed_cents" bigint DEFAULT 0 NOT NULL,
	"delivery_count" integer DEFAULT 0 NOT NULL,
	"on_time_delivery_count" integer DEFAULT 0 NOT NULL,
	"review_count" integer DEFAULT 0 NOT NULL,
	"approved_review_count" integer DEFAULT 0 NOT NULL,
	"waiting_offer_count" integer DEFAULT 0 NOT NULL,
	"waiting_proof_count" integer DEFAULT 0 NOT NULL,
	"late_delivery_count" integer DEFAULT 0 NOT NULL,
	"failed_payment_count" integer DEFAULT 0 NOT NULL,
	"overdue_payment_count" integer DEFAULT 0 NOT NULL,
	"owner_count" integer DEFAULT 0 NOT NULL,
	"recent_review_seconds" integer[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_record_id_requests_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proof_posts" ADD CONSTRAINT "proof_posts_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proofs" ADD CONSTRAINT "proofs_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_events" ADD CONSTRAINT "request_events_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_influencer_id_users_id_fk" FOREIGN KEY ("influencer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "songs" ADD CONSTRAINT "songs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "songs" ADD CONSTRAINT "songs_audio_id_media_id_fk" FOREIGN KEY ("audio_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "songs" ADD CONSTRAINT "songs_cover_id_media_id_fk" FOREIGN KEY ("cover_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_totals" ADD CONSTRAINT "user_totals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE not read;--> statement-breakpoint
CREATE INDEX "notifications_mail_index" ON "notifications" USING btree ("created_at") WHERE is_mail_pending;--> statement-breakpoint
CREATE INDEX "proof_posts_post_index" ON "proof_posts" USING btree ("post_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "proofs_request_index" ON "proofs" USING btree ("request_id","number");--> statement-breakpoint
CREATE INDEX "request_events_request_index" ON "request_events" USING btree ("request_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "requests_open_index" ON "requests" USING btree ("song_id","influencer_id") WHERE is_open;--> statement-breakpoint
CREATE INDEX "requests_influencer_song_index" ON "requests" USING btree ("influencer_id","song_id");--> statement-breakpoint
CREATE INDEX "requests_pair_index" ON "requests" USING btree ("owner_id","influencer_id","status");--> statement-breakpoint
CREATE INDEX "requests_song_recent_index" ON "requests" USING btree ("song_id","status","updated_at","id");--> statement-breakpoint
CREATE INDEX "requests_owner_recent_index" ON "requests" USING btree ("owner_id","status","updated_at","id");--> statement-breakpoint
CREATE INDEX "requests_influencer_recent_index" ON "requests" USING btree ("influencer_id","status","updated_at","id");--> statement-breakpoint
CREATE INDEX "requests_owner_queue_index" ON "requests" USING btree ("owner_id","status","deadline_order","id") WHERE waiting_on = 'owner';--> statement-breakpoint
CREATE INDEX "requests_influencer_deadline_index" ON "requests" USING btree ("influencer_id","status","deadline_order","id");--> statement-breakpoint
CREATE INDEX "requests_running_deadline_index" ON "requests" USING btree ("deadline_at") WHERE deadline_at is not null and overdue_at is null and paused_at is null;--> statement-breakpoint
CREATE INDEX "requests_paused_index" ON "requests" USING btree ("paused_at") WHERE paused_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "songs_audio_index" ON "songs" USING btree ("audio_id");--> statement-breakpoint
CREATE INDEX "songs_cover_index" ON "songs" USING btree ("cover_id");--> statement-breakpoint
CREATE INDEX "songs_owner_index" ON "songs" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "songs_browse_index" ON "songs" USING btree ("created_at","id") WHERE (songs.active and songs.deleted_at is null and songs.budget_cents > songs.committed_cents + songs.paid_cents);--> statement-breakpoint
CREATE INDEX "songs_browse_genre_index" ON "songs" USING btree ("genre","created_at","id") WHERE (songs.active and songs.deleted_at is null and songs.budget_cents > songs.committed_cents + songs.paid_cents);--> statement-breakpoint
CREATE INDEX "songs_search_index" ON "songs" USING gin ("search_text" gin_trgm_ops) WHERE (songs.active and songs.deleted_at is null and songs.budget_cents > songs.committed_cents + songs.paid_cents);