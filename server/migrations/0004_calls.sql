CREATE TABLE "early_hangups" (
	"number_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "early_hangups_number_id_external_id_pk" PRIMARY KEY("number_id","external_id")
);
--> statement-breakpoint
ALTER TABLE "calls" ADD COLUMN "problem" text;--> statement-breakpoint
ALTER TABLE "calls" ADD COLUMN "answered_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "calls" ADD COLUMN "match_key" text;--> statement-breakpoint
ALTER TABLE "calls" ADD COLUMN "external_id" text;--> statement-breakpoint
ALTER TABLE "calls" ADD COLUMN "rung" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "calls" ADD COLUMN "declined_by" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "calls" ADD COLUMN "holder_id" uuid;--> statement-breakpoint
ALTER TABLE "calls" ADD COLUMN "renewed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "calls" ADD COLUMN "far_sdp" text;--> statement-breakpoint
ALTER TABLE "calls" ADD COLUMN "near_sdp" text;--> statement-breakpoint
ALTER TABLE "early_hangups" ADD CONSTRAINT "early_hangups_number_id_phone_numbers_id_fk" FOREIGN KEY ("number_id") REFERENCES "public"."phone_numbers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "calls_of_strangers" ON "calls" USING btree ("workspace_id","match_key") WHERE contact_id is null;--> statement-breakpoint
CREATE INDEX "calls_live" ON "calls" USING btree ("workspace_id") WHERE state in ('ringing', 'active');--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_external_id_unique" UNIQUE("number_id","external_id");