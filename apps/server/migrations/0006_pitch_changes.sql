CREATE TABLE "pitch_changes" (
	"serial" integer PRIMARY KEY NOT NULL,
	"changed_in" "xid8" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "pitch_cells" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "pitch_cells" CASCADE;--> statement-breakpoint
DROP INDEX "pitches_earth";--> statement-breakpoint
DROP INDEX "pitches_earth_campsite";--> statement-breakpoint
DROP INDEX "pitches_earth_aire";--> statement-breakpoint
DROP INDEX "pitches_earth_free";--> statement-breakpoint
DROP INDEX "pitches_name_tags";--> statement-breakpoint
DROP INDEX "pitches_rank";--> statement-breakpoint
CREATE INDEX "pitch_changes_changed_in_index" ON "pitch_changes" USING btree ("changed_in");--> statement-breakpoint
ALTER TABLE "pitches" DROP COLUMN "earth";--> statement-breakpoint
ALTER TABLE "pitches" DROP COLUMN "cell_x";--> statement-breakpoint
ALTER TABLE "pitches" DROP COLUMN "cell_y";--> statement-breakpoint
ALTER TABLE "pitches" DROP COLUMN "tags";--> statement-breakpoint
CREATE FUNCTION note_pitch_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO pitch_changes (serial, changed_in) VALUES (coalesce(NEW.serial, OLD.serial), pg_current_xact_id())
	ON CONFLICT (serial) DO UPDATE SET changed_in = excluded.changed_in;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER note_pitch_change
AFTER INSERT OR DELETE OR UPDATE ON pitches
FOR EACH ROW EXECUTE FUNCTION note_pitch_change();
