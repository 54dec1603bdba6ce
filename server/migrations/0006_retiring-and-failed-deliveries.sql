ALTER TABLE "channels" ADD COLUMN "retired" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "phone_numbers" ADD COLUMN "retired" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "messages_failed" ON "messages" USING btree ("workspace_id","created_at","id") WHERE error_code is not null;