ALTER TABLE "pitches" ADD COLUMN "other_names" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "pitches" ADD COLUMN "town" text;--> statement-breakpoint
ALTER TABLE "pitches" ADD COLUMN "country" text;--> statement-breakpoint
ALTER TABLE "pitches" ADD COLUMN "open" jsonb;--> statement-breakpoint
ALTER TABLE "pitches" ADD COLUMN "listed_price" jsonb;--> statement-breakpoint
ALTER TABLE "pitches" ADD COLUMN "merged_into" uuid;--> statement-breakpoint
ALTER TABLE "pitches" ADD COLUMN "paid_price" jsonb;--> statement-breakpoint
ALTER TABLE "pitches" ADD COLUMN "confirmed_length_m" double precision;--> statement-breakpoint
ALTER TABLE "pitches" ADD CONSTRAINT "pitches_merged_into_pitches_id_fk" FOREIGN KEY ("merged_into") REFERENCES "public"."pitches"("id") ON DELETE set null ON UPDATE no action;