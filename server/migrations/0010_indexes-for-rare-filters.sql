DROP INDEX "conversations_by_time";--> statement-breakpoint
CREATE INDEX "audit_entries_by_workspace" ON "audit_entries" USING btree ("workspace_id","id");--> statement-breakpoint
CREATE INDEX "audit_entries_by_action" ON "audit_entries" USING btree ("action","id");--> statement-breakpoint
CREATE INDEX "calls_by_user" ON "calls" USING btree ("workspace_id","user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "conversations_by_label" ON "conversations" USING gin ("label_ids") WITH (fastupdate=false) WHERE label_ids <> '{}';--> statement-breakpoint
CREATE INDEX "conversations_by_time" ON "conversations" USING btree ("workspace_id","last_message_at","id","status","channel_id");