CREATE TABLE "take_downs" (
	"subject_id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"content" json NOT NULL,
	"swept" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "take_downs_kind" CHECK ("take_downs"."kind" in ('opportunity', 'reward', 'pathway'))
);
--> statement-breakpoint
CREATE TABLE "restocks" (
	"reward_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"quantity" integer NOT NULL,
	CONSTRAINT "restocks_reward_id_id_pk" PRIMARY KEY("reward_id","id")
);
--> statement-breakpoint
ALTER TABLE "decisions" DROP CONSTRAINT "decisions_action";--> statement-breakpoint
ALTER TABLE "pathways" DROP CONSTRAINT "pathways_status";--> statement-breakpoint
ALTER TABLE "rewards" DROP CONSTRAINT "rewards_status";--> statement-breakpoint
ALTER TABLE "restocks" ADD CONSTRAINT "restocks_reward_id_rewards_id_fk" FOREIGN KEY ("reward_id") REFERENCES "public"."rewards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "check_ins_unpaid" ON "check_ins" USING btree ("user_id","captured_at") WHERE "check_ins"."status" <> 'accepted';--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_action" CHECK ("decisions"."action" in ('approved', 'rejected', 'lapsed', 'opportunity_cancelled', 'opportunity_taken_down', 'reward_taken_down', 'pathway_taken_down', 'reward_restocked', 'reward_paused', 'reward_resumed', 'code_fulfilled', 'code_cancelled', 'attendance_confirmed', 'attendance_declined', 'report_closed', 'flag_closed', 'member_suspended', 'member_restored', 'birth_year_corrected', 'partner_created', 'partner_verified', 'partner_unverified', 'staff_invited', 'staff_removed', 'moderator_granted'));--> statement-breakpoint
ALTER TABLE "pathways" ADD CONSTRAINT "pathways_status" CHECK ("pathways"."status" in ('pending', 'live', 'rejected', 'cancelled'));--> statement-breakpoint
ALTER TABLE "rewards" ADD CONSTRAINT "rewards_status" CHECK ("rewards"."status" in ('pending', 'live', 'paused', 'rejected', 'cancelled'));--> statement-breakpoint
-- A take-down blanks the title that a row copied from its source. Nothing else in the ledger ever changes.
CREATE OR REPLACE TRIGGER chip_ledger_append_only
BEFORE UPDATE OF id, user_id, position, delta, balance_after, reason, ref_id, target, created_at OR DELETE OR TRUNCATE
ON chip_ledger FOR EACH STATEMENT EXECUTE FUNCTION chip_ledger_refuse_change();
--> statement-breakpoint
CREATE TRIGGER chip_ledger_keeps_titles BEFORE UPDATE OF title ON chip_ledger FOR EACH ROW
WHEN (NEW.title NOT IN ('Removed opportunity', 'Removed reward', 'Removed milestone'))
EXECUTE FUNCTION chip_ledger_refuse_change();
--> statement-breakpoint
-- Earlier take-downs kept their title, address and pin. The server's sweep then clears the copies.
INSERT INTO take_downs (subject_id, kind, content, created_at)
SELECT id, 'opportunity', json_build_object('title', title, 'description', description, 'address', address, 'lat', lat, 'lng', lng), created_at
FROM opportunities WHERE status = 'cancelled' AND reject_reason IS NOT NULL;
--> statement-breakpoint
UPDATE opportunities SET title = 'Removed opportunity', description = '', address = '', lat = 0, lng = 0
WHERE id IN (SELECT subject_id FROM take_downs);
--> statement-breakpoint
-- The key keeps the notice that the event is off from the sweep. Its body holds only the time.
UPDATE notifications SET title = 'An opportunity was removed', once_key = 'removed:' || notifications.id
FROM take_downs
WHERE target = '/opportunity/' || subject_id AND type = 'notice' AND title LIKE 'Cancelled: %';
