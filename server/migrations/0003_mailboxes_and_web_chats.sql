CREATE TABLE "mail_threads" (
	"channel_id" uuid NOT NULL,
	"address_key" text NOT NULL,
	"subject" text NOT NULL,
	"message_ids" text[] NOT NULL,
	CONSTRAINT "mail_threads_channel_id_address_key_pk" PRIMARY KEY("channel_id","address_key")
);
--> statement-breakpoint
CREATE TABLE "mailboxes" (
	"channel_id" uuid PRIMARY KEY NOT NULL,
	"imap_url" text NOT NULL,
	"smtp_url" text NOT NULL,
	"username" text NOT NULL,
	"password" text NOT NULL,
	"uid_validity" bigint NOT NULL,
	"last_uid" bigint NOT NULL,
	"imports_from" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	"imap_fault" text,
	"smtp_fault" text
);
--> statement-breakpoint
CREATE TABLE "web_chat_usage" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "web_chats" (
	"channel_id" uuid PRIMARY KEY NOT NULL,
	"origins" text[] DEFAULT '{}' NOT NULL,
	"greeting" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "channels" ALTER COLUMN "bridge_url" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "channels" ALTER COLUMN "secret" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "channels" ADD COLUMN "via" text DEFAULT 'bridge' NOT NULL;--> statement-breakpoint
ALTER TABLE "mail_threads" ADD CONSTRAINT "mail_threads_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailboxes" ADD CONSTRAINT "mailboxes_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "web_chats" ADD CONSTRAINT "web_chats_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;