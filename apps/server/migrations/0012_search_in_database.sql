DROP FUNCTION note_pitch_change CASCADE;--> statement-breakpoint
DROP TABLE "pitch_changes";--> statement-breakpoint
-- A coordinate such as 5e-324 would make "earth" underflow.
UPDATE "pitches" SET lat = round(lat::numeric, 7), lon = round(lon::numeric, 7) WHERE abs(lat) < 1e-7 OR abs(lon) < 1e-7;--> statement-breakpoint
-- One statement, so that the table is rewritten once.
ALTER TABLE "pitches"
	DROP COLUMN "room_m",
	ADD COLUMN "room_m" double precision GENERATED ALWAYS AS (case when facts->>'caravansAllowed' = 'false' then 0 else floor(greatest(coalesce((facts->>'maxLengthM')::float8, 99), confirmed_length_m) * 10 + 0.5) / 10 end) STORED,
	ADD COLUMN "open_days" "int4multirange",
	ADD COLUMN "outdated" boolean DEFAULT true NOT NULL,
	ADD COLUMN "facility_bits" integer GENERATED ALWAYS AS ((facts @> '{"power": true}')::int * 1 + (facts @> '{"water": true}')::int * 2 + (facts @> '{"toilets": true}')::int * 4 + (facts @> '{"showers": true}')::int * 8 + (facts @> '{"waste": true}')::int * 16 + (facts @> '{"wifi": true}')::int * 32 + (facts @> '{"dogs": true}')::int * 64 + (facts @> '{"pool": true}')::int * 128 + (facts @> '{"wheelchair": true}')::int * 256) STORED,
	ADD COLUMN "official_stars" integer GENERATED ALWAYS AS ((facts->>'stars')::int) STORED,
	ADD COLUMN "price_amount" double precision GENERATED ALWAYS AS (coalesce((coalesce(paid_price, listed_price)->>'amount')::float8, case when type = 'free' then 0 end)) STORED,
	ADD COLUMN "price_currency" text GENERATED ALWAYS AS (coalesce(paid_price, listed_price)->>'currency') STORED,
	ADD COLUMN "earth" "cube" GENERATED ALWAYS AS (cube(array[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)])) STORED,
	ADD COLUMN "cell_x" integer GENERATED ALWAYS AS (least(1048575, floor((lon + 180) / 360 * 1048576))::int) STORED,
	ADD COLUMN "cell_y" integer GENERATED ALWAYS AS (least(1048575, floor((lat + 90) / 180 * 1048576))::int) STORED;--> statement-breakpoint
ALTER TABLE "pitches" ALTER COLUMN "outdated" SET DEFAULT false;--> statement-breakpoint
-- The planner chooses between nearness and name by how common it takes a word to be.
ALTER TABLE "pitches" ALTER COLUMN "folded_name" SET STATISTICS 1000;--> statement-breakpoint
CREATE INDEX "pitches_merged_into_index" ON "pitches" USING btree ("merged_into") WHERE merged_into is not null;--> statement-breakpoint
CREATE INDEX "pitches_outdated" ON "pitches" USING btree ("id") WHERE outdated;--> statement-breakpoint
CREATE INDEX "pitches_nearest" ON "pitches" USING gist ("earth") WHERE not hidden and merged_into is null;--> statement-breakpoint
CREATE INDEX "pitches_best" ON "pitches" USING btree ((-rank),"id") WHERE not hidden and merged_into is null;--> statement-breakpoint
CREATE INDEX "pitches_named" ON "pitches" USING gin ("folded_name" gin_trgm_ops) WITH (fastupdate=off) WHERE not hidden and merged_into is null;--> statement-breakpoint
CREATE INDEX "pitches_in_view" ON "pitches" USING btree ("lon","lat","cell_x","cell_y","serial","room_m","avg_rating","facility_bits","type","official_stars","price_amount","price_currency","open_days") WHERE not hidden and merged_into is null;
