CREATE TABLE "audit_entries" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"action" text NOT NULL,
	"actor" text NOT NULL,
	"user_id" uuid,
	"workspace_id" uuid,
	"network_address" text,
	"details" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"attempt_id" uuid NOT NULL,
	"limit_key" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_attempts_attempt_id_limit_key_pk" PRIMARY KEY("attempt_id","limit_key")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_key" text PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid,
	"code_hash" text,
	"guesses" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sign_in_codes_id_unique" UNIQUE("id")
);
--> statement-breakpoint
ALTER TABLE "sign_ins" ADD COLUMN "secret_hash" text NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_by_user" ON "audit_entries" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "audit_entries_by_time" ON "audit_entries" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_by_limit" ON "sign_in_attempts" USING btree ("limit_key","expires_at");