CREATE TABLE "claimed_ids" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"invite_code" text NOT NULL,
	"time_zone" text DEFAULT 'Europe/Berlin' NOT NULL,
	"season_start_month" integer DEFAULT 4 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "groups_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"group_id" uuid NOT NULL,
	"email" text NOT NULL,
	"code" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_group_id_email_code_pk" PRIMARY KEY("group_id","email","code")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"media_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_media_hash_unique" UNIQUE("media_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"language" text NOT NULL,
	"network_hash" text NOT NULL,
	"token_hash" text,
	"code_hash" text,
	"code_tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"used_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sign_in_links_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"group_id" uuid,
	"role" text DEFAULT 'member' NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"push_opt_ins" text[] DEFAULT '{"news","documents"}' NOT NULL,
	"mail_alerts" boolean,
	"language" text DEFAULT 'de' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "wrong_invite_codes" (
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "advert_verdicts" (
	"advert_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"approved" boolean NOT NULL,
	CONSTRAINT "advert_verdicts_advert_id_group_id_pk" PRIMARY KEY("advert_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "adverts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"advertiser_id" uuid NOT NULL,
	"advertiser_name" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"image_key" uuid,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"submitted" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "board_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"anonymous" boolean DEFAULT false NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"media_keys" uuid[] DEFAULT '{}' NOT NULL,
	"video_id" uuid,
	"species" text,
	"sighted_at" timestamp (3) with time zone,
	"in_territory" boolean,
	"count" integer,
	"lat" double precision,
	"lng" double precision,
	"cut" text DEFAULT '' NOT NULL,
	"weight_kg" double precision,
	"whole_carcass" boolean,
	"price_per_kg" double precision,
	"price" double precision,
	"offer_or_request" text,
	"contact_phone" text DEFAULT '' NOT NULL,
	"contact_email" text DEFAULT '' NOT NULL,
	"done" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "register_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"approved" boolean DEFAULT false NOT NULL,
	"declined" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "register_entries_one_per_member" UNIQUE("user_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"role" text NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"email" text NOT NULL,
	"note" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"folder" text NOT NULL,
	"title" text NOT NULL,
	"file_key" uuid NOT NULL,
	"content_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"user_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "calendar_feeds_user_id_pk" PRIMARY KEY("user_id"),
	CONSTRAINT "calendar_feeds_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "event_replies" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"answer" text NOT NULL,
	"guests" integer NOT NULL,
	CONSTRAINT "event_replies_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"all_day" boolean NOT NULL,
	"place" text NOT NULL,
	"description" text NOT NULL,
	"replies" jsonb DEFAULT '{"yes":0,"maybe":0,"no":0,"guests":0}'::jsonb NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "harvest_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"season_year" integer NOT NULL,
	"species" text NOT NULL,
	"age_class" text NOT NULL,
	"user_id" uuid,
	"sex" text NOT NULL,
	"category" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"remark" text NOT NULL,
	"count" integer NOT NULL,
	"territory_id" uuid,
	"territory_name" text,
	"shooter_name" text NOT NULL,
	"weight_kg" double precision,
	"tag_number" text NOT NULL,
	"road_kill" boolean NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "harvest_revisions" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "harvest_revisions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"group_id" uuid NOT NULL,
	"report_id" uuid NOT NULL,
	"user_id" uuid,
	"action" text NOT NULL,
	"before" jsonb NOT NULL,
	"after" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "harvest_tallies" (
	"group_id" uuid NOT NULL,
	"season_year" integer NOT NULL,
	"species" text NOT NULL,
	"age_class" text NOT NULL,
	"target" integer,
	"shot" integer DEFAULT 0 NOT NULL,
	"fallen" integer DEFAULT 0 NOT NULL,
	"wolf_kill" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "harvest_tallies_group_id_season_year_species_age_class_pk" PRIMARY KEY("group_id","season_year","species","age_class")
);
--> statement-breakpoint
CREATE TABLE "defects" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"user_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"description" text NOT NULL,
	"photo_keys" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "facilities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"photo_keys" uuid[] DEFAULT '{}' NOT NULL,
	"reservable" boolean NOT NULL,
	"closed" boolean DEFAULT false NOT NULL,
	"closed_reason" text DEFAULT '' NOT NULL,
	"checked_on" date,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "safety_checks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"user_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"checked_on" date NOT NULL,
	"note" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "territories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"name" text NOT NULL,
	"polygon" json NOT NULL,
	"holes" json NOT NULL,
	"hectares" double precision NOT NULL,
	"centre_lat" double precision NOT NULL,
	"centre_lng" double precision NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"owner_id" uuid NOT NULL,
	"owner_kind" text NOT NULL,
	"key" uuid NOT NULL,
	CONSTRAINT "attachments_owner_id_key_pk" PRIMARY KEY("owner_id","key")
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"key" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid,
	"group_id" uuid,
	"kind" text NOT NULL,
	"content_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"thumbnail_bytes" integer NOT NULL,
	"width" integer,
	"height" integer,
	"seconds" double precision,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "complaints" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"post_id" uuid,
	"advert_id" uuid,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hidden_authors" (
	"user_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	CONSTRAINT "hidden_authors_user_id_target_id_pk" PRIMARY KEY("user_id","target_id")
);
--> statement-breakpoint
CREATE TABLE "hidden_posts" (
	"user_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	CONSTRAINT "hidden_posts_user_id_target_id_pk" PRIMARY KEY("user_id","target_id")
);
--> statement-breakpoint
CREATE TABLE "news_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"attachments" jsonb NOT NULL,
	"pinned" boolean NOT NULL,
	"pushed" boolean NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mail_stop_tokens" (
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "mail_stop_tokens_user_id_pk" PRIMARY KEY("user_id"),
	CONSTRAINT "mail_stop_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"topic" text,
	"target_id" uuid NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"detail" text DEFAULT '' NOT NULL,
	"at" timestamp (3) with time zone,
	"awaits_fan_out" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"alert" boolean DEFAULT false NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_counts" (
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "push_counts_user_id_day_pk" PRIMARY KEY("user_id","day")
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"facility_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"event_id" uuid,
	"guest_name" text,
	CONSTRAINT "reservations_take_time" CHECK ("reservations"."start" < "reservations"."end")
);
--> statement-breakpoint
ALTER TABLE "claimed_ids" ADD CONSTRAINT "claimed_ids_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wrong_invite_codes" ADD CONSTRAINT "wrong_invite_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "advert_verdicts" ADD CONSTRAINT "advert_verdicts_advert_id_adverts_id_fk" FOREIGN KEY ("advert_id") REFERENCES "public"."adverts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "advert_verdicts" ADD CONSTRAINT "advert_verdicts_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "adverts" ADD CONSTRAINT "adverts_advertiser_id_users_id_fk" FOREIGN KEY ("advertiser_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_posts" ADD CONSTRAINT "board_posts_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_posts" ADD CONSTRAINT "board_posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "register_entries" ADD CONSTRAINT "register_entries_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "register_entries" ADD CONSTRAINT "register_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_replies" ADD CONSTRAINT "event_replies_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_replies" ADD CONSTRAINT "event_replies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvest_reports" ADD CONSTRAINT "harvest_reports_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvest_reports" ADD CONSTRAINT "harvest_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvest_revisions" ADD CONSTRAINT "harvest_revisions_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvest_revisions" ADD CONSTRAINT "harvest_revisions_report_id_harvest_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."harvest_reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvest_revisions" ADD CONSTRAINT "harvest_revisions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvest_tallies" ADD CONSTRAINT "harvest_tallies_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "defects" ADD CONSTRAINT "defects_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "defects" ADD CONSTRAINT "defects_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "defects" ADD CONSTRAINT "defects_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facilities" ADD CONSTRAINT "facilities_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_checks" ADD CONSTRAINT "safety_checks_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_checks" ADD CONSTRAINT "safety_checks_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_checks" ADD CONSTRAINT "safety_checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "territories" ADD CONSTRAINT "territories_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_key_media_files_key_fk" FOREIGN KEY ("key") REFERENCES "public"."media_files"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_post_id_board_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."board_posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_advert_id_adverts_id_fk" FOREIGN KEY ("advert_id") REFERENCES "public"."adverts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_authors" ADD CONSTRAINT "hidden_authors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_authors" ADD CONSTRAINT "hidden_authors_target_id_users_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_posts" ADD CONSTRAINT "hidden_posts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_posts" ADD CONSTRAINT "hidden_posts_target_id_board_posts_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."board_posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_posts" ADD CONSTRAINT "news_posts_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_posts" ADD CONSTRAINT "news_posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_stop_tokens" ADD CONSTRAINT "mail_stop_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_counts" ADD CONSTRAINT "push_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "claimed_ids_user_id_index" ON "claimed_ids" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_links_email_index" ON "sign_in_links" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sign_in_links_network_hash_created_at_index" ON "sign_in_links" USING btree ("network_hash","created_at");--> statement-breakpoint
CREATE INDEX "users_group_id_index" ON "users" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "wrong_invite_codes_user_id_index" ON "wrong_invite_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "advert_verdicts_group_id_index" ON "advert_verdicts" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "adverts_advertiser_id_index" ON "adverts" USING btree ("advertiser_id");--> statement-breakpoint
CREATE INDEX "adverts_end_date_lat_index" ON "adverts" USING btree ("end_date","lat");--> statement-breakpoint
CREATE INDEX "board_posts_group_id_kind_created_at_id_index" ON "board_posts" USING btree ("group_id","kind","created_at","id");--> statement-breakpoint
CREATE INDEX "board_posts_group_id_created_at_id_index" ON "board_posts" USING btree ("group_id","created_at","id");--> statement-breakpoint
CREATE INDEX "board_posts_group_id_sighted_at_index" ON "board_posts" USING btree ("group_id","sighted_at") WHERE "board_posts"."sighted_at" is not null;--> statement-breakpoint
CREATE INDEX "board_posts_author_id_kind_index" ON "board_posts" USING btree ("author_id","kind");--> statement-breakpoint
CREATE INDEX "register_entries_group_id_index" ON "register_entries" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "contacts_group_id_index" ON "contacts" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "documents_group_id_uploaded_at_index" ON "documents" USING btree ("group_id","uploaded_at");--> statement-breakpoint
CREATE INDEX "event_replies_user_id_index" ON "event_replies" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "events_group_id_start_index" ON "events" USING btree ("group_id","start");--> statement-breakpoint
CREATE INDEX "harvest_reports_group_id_status_at_id_index" ON "harvest_reports" USING btree ("group_id","status","at","id");--> statement-breakpoint
CREATE INDEX "harvest_reports_group_id_season_year_at_id_index" ON "harvest_reports" USING btree ("group_id","season_year","at","id");--> statement-breakpoint
CREATE INDEX "harvest_reports_user_id_at_id_index" ON "harvest_reports" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "harvest_revisions_report_id_index" ON "harvest_revisions" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "harvest_revisions_group_id_index" ON "harvest_revisions" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "harvest_revisions_user_id_index" ON "harvest_revisions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "defects_group_id_index" ON "defects" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "defects_facility_id_index" ON "defects" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "defects_user_id_index" ON "defects" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "facilities_group_id_index" ON "facilities" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "safety_checks_group_id_index" ON "safety_checks" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "safety_checks_facility_id_index" ON "safety_checks" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "safety_checks_user_id_index" ON "safety_checks" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "territories_group_id_index" ON "territories" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "attachments_key_index" ON "attachments" USING btree ("key");--> statement-breakpoint
CREATE INDEX "media_files_group_id_index" ON "media_files" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "media_files_uploader_id_index" ON "media_files" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "complaints_group_id_index" ON "complaints" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "complaints_user_id_index" ON "complaints" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "complaints_post_id_index" ON "complaints" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "complaints_advert_id_index" ON "complaints" USING btree ("advert_id");--> statement-breakpoint
CREATE INDEX "hidden_authors_target_id_index" ON "hidden_authors" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "hidden_posts_target_id_index" ON "hidden_posts" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "news_posts_group_id_pinned_created_at_id_index" ON "news_posts" USING btree ("group_id","pinned","created_at","id");--> statement-breakpoint
CREATE INDEX "news_posts_author_id_index" ON "news_posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "messages_target_id_index" ON "messages" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "messages_group_id_index" ON "messages" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "notices_message_id_index" ON "notices" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_created_at_id_index" ON "notices" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notices_unread_index" ON "notices" USING btree ("user_id") WHERE not read;--> statement-breakpoint
CREATE INDEX "push_devices_user_id_index" ON "push_devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reservations_group_id_end_index" ON "reservations" USING btree ("group_id","end");--> statement-breakpoint
CREATE INDEX "reservations_user_id_end_index" ON "reservations" USING btree ("user_id","end");--> statement-breakpoint
CREATE INDEX "reservations_facility_id_end_index" ON "reservations" USING btree ("facility_id","end");--> statement-breakpoint
CREATE INDEX "reservations_event_id_index" ON "reservations" USING btree ("event_id") WHERE "reservations"."event_id" is not null;