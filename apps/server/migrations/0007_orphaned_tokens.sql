CREATE TABLE "orphaned_tokens" (
	"token_digest" text PRIMARY KEY NOT NULL,
	"deletion_receipt" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "orphaned_tokens_expires_at_index" ON "orphaned_tokens" USING btree ("expires_at");