CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_never_overlap"
  EXCLUDE USING gist ("facility_id" WITH =, tstzrange("start", "end") WITH &&) WHERE ("status" = 'active');
