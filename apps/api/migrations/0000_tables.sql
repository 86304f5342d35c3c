CREATE TABLE "one_time_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" integer GENERATED ALWAYS AS IDENTITY (sequence name "one_time_codes_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1 CYCLE),
	"contact" text NOT NULL,
	"for_user_id" uuid,
	"code_hash" text NOT NULL,
	"wrong_guesses" integer DEFAULT 0 NOT NULL,
	"used" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "partners" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"verified" boolean DEFAULT false NOT NULL,
	"logo_url" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text,
	"role" text DEFAULT 'youth' NOT NULL,
	"partner_id" uuid,
	"handle" text,
	"display_name" text,
	"birth_year" integer,
	"home_lat" double precision,
	"home_lng" double precision,
	"home_name" text,
	"radius_km" integer DEFAULT 15 NOT NULL,
	"interest_tags" text[] DEFAULT '{}' NOT NULL,
	"push_opt_in" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"shared_types" text[] DEFAULT '{"checked_in","interested","redeemed"}' NOT NULL,
	"balance" integer DEFAULT 0 NOT NULL,
	"ledger_length" integer DEFAULT 0 NOT NULL,
	"goal_reward_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	"suspended_at" timestamp(3) with time zone,
	"deleted_at" timestamp(3) with time zone,
	"erased_at" timestamp(3) with time zone,
	CONSTRAINT "users_contact_unique" UNIQUE("auth_id"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle"),
	CONSTRAINT "users_role" CHECK ("users"."role" in ('youth', 'partner', 'moderator')),
	CONSTRAINT "users_balance_not_negative" CHECK ("users"."balance" >= 0),
	CONSTRAINT "users_handle_form" CHECK ("users"."handle" ~ '^[a-z0-9_]{3,20}$'),
	CONSTRAINT "users_radius" CHECK ("users"."radius_km" between 5 and 50),
	CONSTRAINT "users_only_staff_have_a_partner" CHECK (("users"."role" = 'partner') = ("users"."partner_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"opportunity_id" uuid NOT NULL,
	"method" text DEFAULT 'location' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"captured_at" timestamp(3) with time zone NOT NULL,
	"week" integer NOT NULL,
	"partner_id" uuid,
	"hours" double precision,
	"service_hours" double precision,
	"status" text NOT NULL,
	"reject_code" text,
	"flagged_at" timestamp(3) with time zone,
	"flag_closed_at" timestamp(3) with time zone,
	"synced_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "check_ins_status" CHECK ("check_ins"."status" in ('pending', 'accepted', 'rejected'))
);
--> statement-breakpoint
CREATE TABLE "community_impact" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"hours" double precision NOT NULL,
	"attended" integer NOT NULL,
	"service_hours" double precision NOT NULL,
	"partners_helped" integer NOT NULL,
	CONSTRAINT "community_impact_only_row" CHECK ("community_impact"."only_row")
);
--> statement-breakpoint
CREATE TABLE "chip_ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"delta" integer NOT NULL,
	"balance_after" integer NOT NULL,
	"reason" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"title" text NOT NULL,
	"target" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "chip_ledger_reason" CHECK ("chip_ledger"."reason" in ('checkin', 'redemption', 'refund', 'milestone')),
	CONSTRAINT "chip_ledger_sign" CHECK ("chip_ledger"."delta" <> 0 and ("chip_ledger"."delta" < 0) = ("chip_ledger"."reason" = 'redemption'))
);
--> statement-breakpoint
CREATE TABLE "decisions" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "decisions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"action" text NOT NULL,
	"actor_id" uuid,
	"member_id" uuid,
	"subject_id" uuid,
	"title" text,
	"note" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "decisions_action" CHECK ("decisions"."action" in ('approved', 'rejected', 'lapsed', 'opportunity_cancelled', 'opportunity_taken_down', 'reward_restocked', 'reward_paused', 'reward_resumed', 'code_fulfilled', 'code_cancelled', 'attendance_confirmed', 'attendance_declined', 'report_closed', 'flag_closed', 'member_suspended', 'member_restored', 'birth_year_corrected', 'partner_created', 'partner_verified', 'partner_unverified', 'staff_invited', 'staff_removed', 'moderator_granted'))
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"data" "bytea" NOT NULL,
	"approved" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"opportunity_id" uuid,
	"reported_user_id" uuid,
	"text" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "reports_status" CHECK ("reports"."status" in ('open', 'closed')),
	CONSTRAINT "reports_one_subject" CHECK (num_nonnulls("reports"."opportunity_id", "reports"."reported_user_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"subject_id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"partner_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"content" json NOT NULL,
	"approved" json,
	"state" text DEFAULT 'waiting' NOT NULL,
	"reject_reason" text,
	"submitted_at" timestamp(3) with time zone NOT NULL,
	"lapses_at" timestamp(3) with time zone,
	CONSTRAINT "submissions_kind" CHECK ("submissions"."kind" in ('opportunity', 'reward', 'pathway', 'partner')),
	CONSTRAINT "submissions_state" CHECK ("submissions"."state" in ('waiting', 'rejected', 'lapsed'))
);
--> statement-breakpoint
CREATE TABLE "announced_opportunities" (
	"opportunity_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target" text NOT NULL,
	"about_user_id" uuid,
	"once_key" text,
	"read_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "notifications_type" CHECK ("notifications"."type" in ('new_opportunity', 'streak', 'milestone', 'event_reminder', 'friend_request', 'redemption', 'notice'))
);
--> statement-breakpoint
CREATE TABLE "opportunities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"tags" text[] NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address" text NOT NULL,
	"time_zone" text NOT NULL,
	"start_at" timestamp(3) with time zone NOT NULL,
	"end_at" timestamp(3) with time zone NOT NULL,
	"check_in_radius_m" integer DEFAULT 150 NOT NULL,
	"chip_value" integer NOT NULL,
	"capacity" integer,
	"service_hours" numeric(6, 2) DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"reject_reason" text,
	"version" integer DEFAULT 1 NOT NULL,
	"published_at" timestamp(3) with time zone,
	"interest_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"map_cell" integer GENERATED ALWAYS AS (floor((lat + 90) * 2)::int * 720 + floor((lng + 180) * 2)::int % 720) STORED NOT NULL,
	"tag_bits" integer GENERATED ALWAYS AS (('mentoring' = any(tags))::int * 1 + ('service' = any(tags))::int * 2 + ('sports' = any(tags))::int * 4 + ('health' = any(tags))::int * 8 + ('outdoors' = any(tags))::int * 16 + ('arts' = any(tags))::int * 32 + ('learning' = any(tags))::int * 64 + ('careers' = any(tags))::int * 128 + ('tech' = any(tags))::int * 256 + ('leadership' = any(tags))::int * 512 + ('animals' = any(tags))::int * 1024 + ('community' = any(tags))::int * 2048) STORED NOT NULL,
	"search_text" text GENERATED ALWAYS AS (replace(replace(replace(replace(replace(replace(replace(replace(replace(regexp_replace(lower(translate(normalize(title || ' ' || address || ' ' || description, NFKD), 'ẞÆŒØŁĐÐÞΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЄІҐ', 'ßæœøłđðþαβγδεζηθικλμνξοπρστυφχψωабвгдежзиклмнопрстуфхцчшщъыьэюяєіґ')), '[\u0300-\u036f''’‘`.]', '', 'g'), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'ø', 'o'), 'ł', 'l'), 'đ', 'd'), 'ð', 'd'), 'þ', 'th'), 'ı', 'i')) STORED NOT NULL,
	CONSTRAINT "opportunities_status" CHECK ("opportunities"."status" in ('draft', 'pending', 'published', 'rejected', 'cancelled')),
	CONSTRAINT "opportunities_chip_value" CHECK ("opportunities"."chip_value" between 1 and 100),
	CONSTRAINT "opportunities_end_after_start" CHECK ("opportunities"."end_at" > "opportunities"."start_at"),
	CONSTRAINT "opportunities_interest_not_negative" CHECK ("opportunities"."interest_count" >= 0),
	CONSTRAINT "opportunities_published_was_approved" CHECK ("opportunities"."status" <> 'published' or "opportunities"."published_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "opportunity_cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"opening" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "swipes" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"opportunity_id" uuid NOT NULL,
	"direction" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"removed_at" timestamp(3) with time zone,
	"end_at" timestamp(3) with time zone DEFAULT 'infinity' NOT NULL,
	CONSTRAINT "swipes_one_each" PRIMARY KEY("opportunity_id","user_id"),
	CONSTRAINT "swipes_direction" CHECK ("swipes"."direction" in ('interest', 'pass'))
);
--> statement-breakpoint
CREATE TABLE "milestone_completions" (
	"user_id" uuid NOT NULL,
	"milestone_id" uuid NOT NULL,
	"completed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "milestone_completions_user_id_milestone_id_pk" PRIMARY KEY("user_id","milestone_id")
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pathway_id" uuid NOT NULL,
	"title" text NOT NULL,
	"position" integer NOT NULL,
	"chip_bonus" integer NOT NULL,
	"retired_at" timestamp(3) with time zone,
	CONSTRAINT "milestones_bonus" CHECK ("milestones"."chip_bonus" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "pathways" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"reject_reason" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "pathways_status" CHECK ("pathways"."status" in ('pending', 'live', 'rejected'))
);
--> statement-breakpoint
CREATE TABLE "task_completions" (
	"user_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"completed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "task_completions_user_id_task_id_pk" PRIMARY KEY("user_id","task_id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"milestone_id" uuid NOT NULL,
	"title" text NOT NULL,
	"position" integer NOT NULL,
	"kind" text NOT NULL,
	"opportunity_tag" text,
	"retired_at" timestamp(3) with time zone,
	CONSTRAINT "tasks_kind" CHECK ("tasks"."kind" in ('manual', 'checkin'))
);
--> statement-breakpoint
CREATE TABLE "abandoned_redemptions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "abandoned_redemptions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "redemptions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"reward_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"cost" integer NOT NULL,
	"code" text NOT NULL,
	"status" text DEFAULT 'issued' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"fulfilled_at" timestamp(3) with time zone,
	"cancelled_at" timestamp(3) with time zone,
	"cancel_reason" text,
	"closed_by" uuid,
	CONSTRAINT "redemptions_code_unique" UNIQUE("code"),
	CONSTRAINT "redemptions_status" CHECK ("redemptions"."status" in ('issued', 'fulfilled', 'cancelled')),
	CONSTRAINT "redemptions_cost_positive" CHECK ("redemptions"."cost" > 0),
	CONSTRAINT "redemptions_times_match_status" CHECK (("redemptions"."status" = 'fulfilled') = ("redemptions"."fulfilled_at" is not null) and ("redemptions"."status" = 'cancelled') = ("redemptions"."cancelled_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "rewards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"image_url" text,
	"cost" integer NOT NULL,
	"stock" integer NOT NULL,
	"supplied" integer NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"reject_reason" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "rewards_status" CHECK ("rewards"."status" in ('pending', 'live', 'paused', 'rejected')),
	CONSTRAINT "rewards_cost_positive" CHECK ("rewards"."cost" > 0),
	CONSTRAINT "rewards_stock_not_negative" CHECK ("rewards"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "activity_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"removed_at" timestamp(3) with time zone,
	"stamp" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"position" text DEFAULT (((extract(epoch from pg_postmaster_start_time()) * 1000)::bigint::text || '-' || to_regclass('users')::oid::text) || '_' || pg_current_snapshot()::text) NOT NULL,
	CONSTRAINT "activity_events_type" CHECK ("activity_events"."type" in ('checked_in', 'interested', 'redeemed'))
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"handle" text NOT NULL,
	"display_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "feed_changes" (
	"kind" text NOT NULL,
	"about_id" uuid NOT NULL,
	"stamp" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "feed_changes_about_id_kind_pk" PRIMARY KEY("about_id","kind"),
	CONSTRAINT "feed_changes_kind" CHECK ("feed_changes"."kind" in ('subject', 'member', 'friends'))
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"answered_at" timestamp(3) with time zone,
	"withdrawn" boolean DEFAULT false NOT NULL,
	CONSTRAINT "friendships_status" CHECK ("friendships"."status" in ('pending', 'accepted', 'declined')),
	CONSTRAINT "friendships_two_people" CHECK ("friendships"."requester_id" <> "friendships"."addressee_id")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	CONSTRAINT "installation_only_row" CHECK ("installation"."only_row")
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_receipts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"answer" jsonb NOT NULL,
	CONSTRAINT "sync_receipts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD CONSTRAINT "one_time_codes_for_user_id_users_id_fk" FOREIGN KEY ("for_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_opportunity_id_opportunities_id_fk" FOREIGN KEY ("opportunity_id") REFERENCES "public"."opportunities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chip_ledger" ADD CONSTRAINT "chip_ledger_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_opportunity_id_opportunities_id_fk" FOREIGN KEY ("opportunity_id") REFERENCES "public"."opportunities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_user_id_users_id_fk" FOREIGN KEY ("reported_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announced_opportunities" ADD CONSTRAINT "announced_opportunities_opportunity_id_opportunities_id_fk" FOREIGN KEY ("opportunity_id") REFERENCES "public"."opportunities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_about_user_id_users_id_fk" FOREIGN KEY ("about_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opportunities" ADD CONSTRAINT "opportunities_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opportunity_cards" ADD CONSTRAINT "opportunity_cards_id_opportunities_id_fk" FOREIGN KEY ("id") REFERENCES "public"."opportunities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swipes" ADD CONSTRAINT "swipes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swipes" ADD CONSTRAINT "swipes_opportunity_id_opportunities_id_fk" FOREIGN KEY ("opportunity_id") REFERENCES "public"."opportunities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestone_completions" ADD CONSTRAINT "milestone_completions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestone_completions" ADD CONSTRAINT "milestone_completions_milestone_id_milestones_id_fk" FOREIGN KEY ("milestone_id") REFERENCES "public"."milestones"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_pathway_id_pathways_id_fk" FOREIGN KEY ("pathway_id") REFERENCES "public"."pathways"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pathways" ADD CONSTRAINT "pathways_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_completions" ADD CONSTRAINT "task_completions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_completions" ADD CONSTRAINT "task_completions_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_milestone_id_milestones_id_fk" FOREIGN KEY ("milestone_id") REFERENCES "public"."milestones"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "abandoned_redemptions" ADD CONSTRAINT "abandoned_redemptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_reward_id_rewards_id_fk" FOREIGN KEY ("reward_id") REFERENCES "public"."rewards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_closed_by_users_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewards" ADD CONSTRAINT "rewards_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_users_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_receipts" ADD CONSTRAINT "sync_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "one_time_codes_by_contact" ON "one_time_codes" USING btree ("contact","serial");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_by_partner" ON "users" USING btree ("partner_id") WHERE "users"."partner_id" is not null;--> statement-breakpoint
CREATE INDEX "users_to_erase" ON "users" USING btree ("deleted_at") WHERE "users"."deleted_at" is not null and "users"."erased_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "check_ins_one_accepted" ON "check_ins" USING btree ("user_id","opportunity_id") WHERE "check_ins"."status" = 'accepted';--> statement-breakpoint
CREATE UNIQUE INDEX "check_ins_one_claim" ON "check_ins" USING btree ("user_id","opportunity_id") WHERE "check_ins"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "check_ins_history" ON "check_ins" USING btree ("user_id","week","captured_at","partner_id","hours","service_hours") WHERE "check_ins"."status" = 'accepted';--> statement-breakpoint
CREATE INDEX "check_ins_with_position" ON "check_ins" USING btree ("captured_at") WHERE "check_ins"."lat" is not null;--> statement-breakpoint
CREATE INDEX "check_ins_by_user" ON "check_ins" USING btree ("user_id","captured_at");--> statement-breakpoint
CREATE INDEX "check_ins_by_opportunity" ON "check_ins" USING btree ("opportunity_id","captured_at","id");--> statement-breakpoint
CREATE INDEX "check_ins_open_flags" ON "check_ins" USING btree ("flagged_at") WHERE "check_ins"."flagged_at" is not null and "check_ins"."flag_closed_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "chip_ledger_once_per_source" ON "chip_ledger" USING btree ("user_id","reason","ref_id");--> statement-breakpoint
CREATE UNIQUE INDEX "chip_ledger_in_order" ON "chip_ledger" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "chip_ledger_spending" ON "chip_ledger" USING btree ("user_id","position") WHERE "chip_ledger"."reason" in ('redemption', 'refund');--> statement-breakpoint
CREATE INDEX "decisions_by_member" ON "decisions" USING btree ("member_id") WHERE "decisions"."member_id" is not null;--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("created_at","id") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "submissions_waiting" ON "submissions" USING btree ("submitted_at","subject_id") WHERE "submissions"."state" = 'waiting';--> statement-breakpoint
CREATE INDEX "notifications_by_user" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_by_age" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_about" ON "notifications" USING btree ("about_user_id") WHERE "notifications"."about_user_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_once" ON "notifications" USING btree ("user_id","once_key") WHERE "notifications"."once_key" is not null;--> statement-breakpoint
CREATE INDEX "opportunities_by_partner" ON "opportunities" USING btree ("partner_id","status","start_at");--> statement-breakpoint
CREATE INDEX "opportunities_by_place" ON "opportunities" USING btree ("map_cell","end_at") WHERE "opportunities"."status" = 'published';--> statement-breakpoint
CREATE INDEX "swipes_by_member" ON "swipes" USING btree ("user_id","end_at");--> statement-breakpoint
CREATE INDEX "swipes_live_interests" ON "swipes" USING btree ("opportunity_id","user_id") WHERE "swipes"."removed_at" is null and "swipes"."direction" = 'interest';--> statement-breakpoint
CREATE INDEX "milestones_by_pathway" ON "milestones" USING btree ("pathway_id");--> statement-breakpoint
CREATE INDEX "pathways_by_partner" ON "pathways" USING btree ("partner_id");--> statement-breakpoint
CREATE INDEX "tasks_by_milestone" ON "tasks" USING btree ("milestone_id");--> statement-breakpoint
CREATE INDEX "redemptions_unused" ON "redemptions" USING btree ("user_id") WHERE "redemptions"."status" = 'issued';--> statement-breakpoint
CREATE INDEX "redemptions_by_user" ON "redemptions" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "redemptions_by_reward" ON "redemptions" USING btree ("reward_id","created_at","id");--> statement-breakpoint
CREATE INDEX "rewards_live" ON "rewards" USING btree ("cost","id") WHERE "rewards"."status" = 'live';--> statement-breakpoint
CREATE INDEX "rewards_by_partner" ON "rewards" USING btree ("partner_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "activity_events_by_source" ON "activity_events" USING btree ("source_id","type");--> statement-breakpoint
CREATE INDEX "activity_events_standing" ON "activity_events" USING btree ("user_id","created_at","id","type","ref_id") WHERE "activity_events"."removed_at" is null;--> statement-breakpoint
CREATE INDEX "activity_events_by_stamp" ON "activity_events" USING btree ("user_id","stamp");--> statement-breakpoint
CREATE INDEX "activity_events_by_subject" ON "activity_events" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "activity_events_removed" ON "activity_events" USING btree ("removed_at") WHERE "activity_events"."removed_at" is not null;--> statement-breakpoint
CREATE INDEX "feed_changes_by_stamp" ON "feed_changes" USING btree ("kind","stamp");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_one_per_pair" ON "friendships" USING btree (least("requester_id", "addressee_id"),greatest("requester_id", "addressee_id"));--> statement-breakpoint
CREATE INDEX "friendships_by_requester" ON "friendships" USING btree ("requester_id","status","addressee_id","answered_at");--> statement-breakpoint
CREATE INDEX "friendships_by_addressee" ON "friendships" USING btree ("addressee_id","status","requester_id","answered_at");