DROP INDEX "opportunities_by_place";--> statement-breakpoint
CREATE INDEX "partners_by_age" ON "partners" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_suspended" ON "users" USING btree ("handle") WHERE "users"."suspended_at" is not null;--> statement-breakpoint
CREATE INDEX "notifications_by_target" ON "notifications" USING btree ("target");--> statement-breakpoint
CREATE INDEX "opportunities_by_publication" ON "opportunities" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "opportunities_by_start" ON "opportunities" USING btree ("start_at");--> statement-breakpoint
CREATE INDEX "task_completions_by_task" ON "task_completions" USING btree ("task_id");--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "opportunities_by_place" ON "opportunities" USING btree ("map_cell","end_at","start_at") WHERE "opportunities"."status" = 'published';