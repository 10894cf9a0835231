CREATE TABLE "hidden_circles" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shared_trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"teaser" jsonb,
	"content" jsonb,
	"hidden" boolean DEFAULT false NOT NULL,
	"shared_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "hidden_circles" ADD CONSTRAINT "hidden_circles_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_trips" ADD CONSTRAINT "shared_trips_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "hidden_circles_owner_id_index" ON "hidden_circles" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "shared_trips_owner_id_index" ON "shared_trips" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "shared_trips_newest" ON "shared_trips" USING btree ("shared_at","id") WHERE teaser is not null and not hidden;