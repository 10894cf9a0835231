CREATE TABLE "records" (
	"owner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"id" uuid NOT NULL,
	"data" jsonb,
	"parent_id" uuid,
	"updated_at" text NOT NULL,
	"device_id" text NOT NULL,
	"last_sent" jsonb NOT NULL,
	"version" bigint NOT NULL,
	"bytes" integer NOT NULL,
	CONSTRAINT "records_owner_id_id_type_pk" PRIMARY KEY("owner_id","id","type")
);
--> statement-breakpoint
CREATE TABLE "sync_commits" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"nonce" text NOT NULL,
	"account_bytes" bigint NOT NULL,
	CONSTRAINT "sync_commits_owner_id_version_pk" PRIMARY KEY("owner_id","version")
);
--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_commits" ADD CONSTRAINT "sync_commits_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "records_owner_id_version_index" ON "records" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "records_parent_id_owner_id_index" ON "records" USING btree ("parent_id","owner_id") WHERE "records"."parent_id" is not null;