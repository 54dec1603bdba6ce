ALTER TABLE "server_keys" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "server_keys" CASCADE;--> statement-breakpoint
CREATE INDEX "attachments_by_uploader" ON "attachments" USING btree ("uploaded_by","created_at");