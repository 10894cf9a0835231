CREATE TABLE "discarded_files" (
	"file_id" uuid PRIMARY KEY NOT NULL,
	"remove_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photo_uses" (
	"holder" text NOT NULL,
	"key" uuid NOT NULL,
	"audience" text NOT NULL,
	CONSTRAINT "photo_uses_holder_key_pk" PRIMARY KEY("holder","key")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"key" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"file_id" uuid,
	"bytes" integer DEFAULT 0 NOT NULL,
	"check_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "photo_uses" ADD CONSTRAINT "photo_uses_key_photos_key_fk" FOREIGN KEY ("key") REFERENCES "public"."photos"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "photo_uses_key_index" ON "photo_uses" USING btree ("key");--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "photos_check_at_index" ON "photos" USING btree ("check_at") WHERE check_at is not null;