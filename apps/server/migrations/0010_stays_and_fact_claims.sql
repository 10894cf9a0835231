CREATE TABLE "fact_claims" (
	"pitch_id" uuid NOT NULL,
	"fact" text NOT NULL,
	"author_id" uuid NOT NULL,
	"claim" jsonb NOT NULL,
	"is_suggestion" boolean NOT NULL,
	"claimed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "fact_claims_pitch_id_fact_author_id_pk" PRIMARY KEY("pitch_id","fact","author_id")
);
--> statement-breakpoint
ALTER TABLE "reviews" ADD COLUMN "stay" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "fact_claims" ADD CONSTRAINT "fact_claims_pitch_id_pitches_id_fk" FOREIGN KEY ("pitch_id") REFERENCES "public"."pitches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fact_claims" ADD CONSTRAINT "fact_claims_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "fact_claims_author_id_index" ON "fact_claims" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "open_suggestions" ON "fact_claims" USING btree ("pitch_id") WHERE is_suggestion;