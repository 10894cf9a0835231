CREATE TABLE "journal_entries" (
	"name" text PRIMARY KEY NOT NULL,
	"subject" text,
	"unwritten" jsonb,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "awaited_accounts" (
	"email_digest" text PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "mailbox" text GENERATED ALWAYS AS (case when split_part(email, '@', 2) in ('gmail.com', 'googlemail.com')
    then replace(split_part(split_part(email, '@', 1), '+', 1), '.', '') || '@gmail.com' else split_part(split_part(email, '@', 1), '+', 1) || '@' || split_part(email, '@', 2) end) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD COLUMN "restored_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "is_repeat" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "hid_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "reviews" ADD COLUMN "is_rated" boolean DEFAULT true NOT NULL;--> statement-breakpoint
CREATE INDEX "journal_entries_subject_index" ON "journal_entries" USING btree ("subject");--> statement-breakpoint
CREATE INDEX "journal_entries_expires_at_index" ON "journal_entries" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "journal_unwritten" ON "journal_entries" USING btree ("name") WHERE unwritten is not null;--> statement-breakpoint
CREATE INDEX "users_mailbox_index" ON "users" USING btree ("mailbox");