CREATE EXTENSION IF NOT EXISTS cube;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TABLE "pitch_cells" (
	"level" smallint NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"type" text NOT NULL,
	"room_m" double precision NOT NULL,
	"count" integer NOT NULL,
	"lat_sum" bigint NOT NULL,
	"lon_sum" bigint NOT NULL,
	"serial_sum" bigint NOT NULL,
	CONSTRAINT "pitch_cells_level_x_y_type_room_m_pk" PRIMARY KEY("level","x","y","type","room_m")
);
--> statement-breakpoint
CREATE TABLE "pitch_edits" (
	"pitch_id" uuid NOT NULL,
	"field" text NOT NULL,
	"change" jsonb NOT NULL,
	"author_id" uuid,
	"edited_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "pitch_edits_pitch_id_field_pk" PRIMARY KEY("pitch_id","field")
);
--> statement-breakpoint
CREATE TABLE "pitch_photos" (
	"pitch_id" uuid NOT NULL,
	"photo_key" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"added_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "pitch_photos_pitch_id_photo_key_pk" PRIMARY KEY("pitch_id","photo_key")
);
--> statement-breakpoint
CREATE TABLE "pitches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" integer GENERATED ALWAYS AS IDENTITY (sequence name "pitches_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"source" text NOT NULL,
	"osm_id" text,
	"creator_id" uuid,
	"name" text NOT NULL,
	"folded_name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"type" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"facts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"delisted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"photo_keys" uuid[] DEFAULT '{}' NOT NULL,
	"histogram" integer[] DEFAULT '{0,0,0,0,0}' NOT NULL,
	"tip_count" integer DEFAULT 0 NOT NULL,
	"top_tip" text,
	"top_tip_author_id" uuid,
	"review_count" integer GENERATED ALWAYS AS ((histogram[1] + histogram[2] + histogram[3] + histogram[4] + histogram[5])) STORED NOT NULL,
	"avg_rating" double precision GENERATED ALWAYS AS ((1 * histogram[1] + 2 * histogram[2] + 3 * histogram[3] + 4 * histogram[4] + 5 * histogram[5])::float8 / greatest(1, (histogram[1] + histogram[2] + histogram[3] + histogram[4] + histogram[5]))) STORED NOT NULL,
	"rank" double precision GENERATED ALWAYS AS (least(1, (histogram[1] + histogram[2] + histogram[3] + histogram[4] + histogram[5])) * ((1 * histogram[1] + 2 * histogram[2] + 3 * histogram[3] + 4 * histogram[4] + 5 * histogram[5]) + 17.5)::float8 / ((histogram[1] + histogram[2] + histogram[3] + histogram[4] + histogram[5]) + 5)) STORED,
	"room_m" double precision GENERATED ALWAYS AS (case when facts->>'caravansAllowed' = 'false' then 0 else coalesce((facts->>'maxLengthM')::float8, 99) end) STORED,
	"earth" "cube" GENERATED ALWAYS AS (cube(array[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)])) STORED,
	"cell_x" integer GENERATED ALWAYS AS (least(1048575, floor((lon + 180) / 360 * 1048576))::int) STORED,
	"cell_y" integer GENERATED ALWAYS AS (least(1048575, floor((lat + 90) / 180 * 1048576))::int) STORED,
	CONSTRAINT "pitches_serial_unique" UNIQUE("serial"),
	CONSTRAINT "pitches_osmId_unique" UNIQUE("osm_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"blocked_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "helpful_votes" (
	"review_id" uuid NOT NULL,
	"part" text NOT NULL,
	"voter_id" uuid NOT NULL,
	CONSTRAINT "helpful_votes_review_id_part_voter_id_pk" PRIMARY KEY("review_id","part","voter_id")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pitch_id" uuid NOT NULL,
	"author_id" uuid,
	"stars" smallint NOT NULL,
	"text" text NOT NULL,
	"tip" text,
	"review_votes" integer DEFAULT 0 NOT NULL,
	"tip_votes" integer DEFAULT 0 NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid,
	"status" text DEFAULT 'closed' NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"categories" text[] DEFAULT '{}' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"seen" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "moderation_cases_targetType_targetId_unique" UNIQUE("target_type","target_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"category" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reports_caseId_reporterId_unique" UNIQUE("case_id","reporter_id")
);
--> statement-breakpoint
ALTER TABLE "pitch_edits" ADD CONSTRAINT "pitch_edits_pitch_id_pitches_id_fk" FOREIGN KEY ("pitch_id") REFERENCES "public"."pitches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pitch_edits" ADD CONSTRAINT "pitch_edits_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pitch_photos" ADD CONSTRAINT "pitch_photos_pitch_id_pitches_id_fk" FOREIGN KEY ("pitch_id") REFERENCES "public"."pitches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pitch_photos" ADD CONSTRAINT "pitch_photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pitches" ADD CONSTRAINT "pitches_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "helpful_votes" ADD CONSTRAINT "helpful_votes_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "helpful_votes" ADD CONSTRAINT "helpful_votes_voter_id_users_id_fk" FOREIGN KEY ("voter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_pitch_id_pitches_id_fk" FOREIGN KEY ("pitch_id") REFERENCES "public"."pitches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD CONSTRAINT "moderation_cases_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_case_id_moderation_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."moderation_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pitch_edits_author_id_index" ON "pitch_edits" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "pitch_photos_uploader_id_index" ON "pitch_photos" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "pitches_earth" ON "pitches" USING gist ("earth") WHERE not hidden;--> statement-breakpoint
CREATE INDEX "pitches_earth_campsite" ON "pitches" USING gist ("earth") WHERE not hidden and type = 'campsite';--> statement-breakpoint
CREATE INDEX "pitches_earth_aire" ON "pitches" USING gist ("earth") WHERE not hidden and type = 'aire';--> statement-breakpoint
CREATE INDEX "pitches_earth_free" ON "pitches" USING gist ("earth") WHERE not hidden and type = 'free';--> statement-breakpoint
CREATE INDEX "pitches_name" ON "pitches" USING gin ("folded_name" gin_trgm_ops) WITH (fastupdate=off) WHERE not hidden;--> statement-breakpoint
CREATE INDEX "pitches_rank" ON "pitches" USING btree ((-rank),"id") WHERE not hidden;--> statement-breakpoint
CREATE INDEX "pitches_creator_id_index" ON "pitches" USING btree ("creator_id") WHERE creator_id is not null;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "helpful_votes_voter_id_index" ON "helpful_votes" USING btree ("voter_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_one_each" ON "reviews" USING btree ("author_id","pitch_id");--> statement-breakpoint
CREATE INDEX "reviews_newest" ON "reviews" USING btree ("pitch_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "reviews_helpful" ON "reviews" USING btree ("pitch_id","review_votes","updated_at","id");--> statement-breakpoint
CREATE INDEX "tips_helpful" ON "reviews" USING btree ("pitch_id","tip_votes","updated_at","id") WHERE tip is not null;--> statement-breakpoint
CREATE INDEX "moderation_cases_status_updated_at_id_index" ON "moderation_cases" USING btree ("status","updated_at","id");--> statement-breakpoint
CREATE INDEX "moderation_cases_author_id_index" ON "moderation_cases" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");