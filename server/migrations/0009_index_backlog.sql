DROP INDEX "contacts_by_text";--> statement-breakpoint
DROP INDEX "contacts_by_tag";--> statement-breakpoint
CREATE INDEX "contacts_by_text" ON "contacts" USING gin (search_text gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "contacts_by_tag" ON "contacts" USING gin ("tag_keys");