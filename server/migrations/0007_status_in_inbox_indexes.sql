DROP INDEX "conversations_by_time";--> statement-breakpoint
DROP INDEX "conversations_by_assignee";--> statement-breakpoint
DROP INDEX "conversations_by_team";--> statement-breakpoint
CREATE INDEX "conversations_by_time" ON "conversations" USING btree ("workspace_id","last_message_at","id","status");--> statement-breakpoint
CREATE INDEX "conversations_by_assignee" ON "conversations" USING btree ("workspace_id","assignee_id","last_message_at","id","status");--> statement-breakpoint
CREATE INDEX "conversations_by_team" ON "conversations" USING btree ("team_id","last_message_at","id","status") WHERE team_id is not null;