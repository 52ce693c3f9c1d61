CREATE TYPE "public"."mode" AS ENUM('auto', 'taxi', 'ac_cab');--> statement-breakpoint
CREATE TYPE "public"."verification" AS ENUM('pending', 'verified', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."place_kind" AS ENUM('city', 'locality', 'post_office', 'pin_code', 'airport', 'railway_station', 'metro_station', 'bus_station', 'bus_stop', 'road', 'hospital', 'mall', 'other');--> statement-breakpoint
CREATE TYPE "public"."hail_response" AS ENUM('pending', 'accepted', 'ignored', 'expired');--> statement-breakpoint
CREATE TYPE "public"."outbox_event_kind" AS ENUM('verification_changed', 'trip_cancelled_by_system');--> statement-breakpoint
CREATE TYPE "public"."sms_category" AS ENUM('sign_in', 'trip');--> statement-breakpoint
CREATE TYPE "public"."distance_source" AS ENUM('track', 'route');--> statement-breakpoint
CREATE TYPE "public"."trip_actor" AS ENUM('rider', 'driver', 'system');--> statement-breakpoint
CREATE TYPE "public"."trip_status" AS ENUM('searching', 'accepted', 'arrived', 'in_progress', 'completed', 'cancelled', 'no_driver');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('rider', 'driver');--> statement-breakpoint
CREATE TABLE "driver_locations" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"cell" integer GENERATED ALWAYS AS (floor(lat * 50)::integer * 18000 + floor(lng * 50)::integer) STORED NOT NULL,
	CONSTRAINT "driver_locations_coordinates_range" CHECK ("driver_locations"."lat" BETWEEN -90 AND 90 AND "driver_locations"."lng" BETWEEN -180 AND 180)
);
--> statement-breakpoint
CREATE TABLE "driver_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "driver_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"photo_id" uuid,
	"mode" "mode" NOT NULL,
	"vehicle_no" text NOT NULL,
	"licence_no" text NOT NULL,
	"badge_no" text NOT NULL,
	"verification" "verification" DEFAULT 'pending' NOT NULL,
	"rejection_reason" text,
	"online" boolean DEFAULT false NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"rating_avg" numeric(3, 2) GENERATED ALWAYS AS (rating_sum::numeric / greatest(rating_count, 1)) STORED NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "driver_profiles_online_only_if_verified" CHECK (NOT "driver_profiles"."online" OR "driver_profiles"."verification" = 'verified'),
	CONSTRAINT "driver_profiles_vehicle_no_format" CHECK ("driver_profiles"."vehicle_no" ~ '^[A-Z0-9]{4,11}$'),
	CONSTRAINT "driver_profiles_licence_no_format" CHECK ("driver_profiles"."licence_no" ~ '^[A-Z0-9/]{5,25}$'),
	CONSTRAINT "driver_profiles_badge_no_format" CHECK ("driver_profiles"."badge_no" ~ '^[A-Z0-9/]{1,25}$'),
	CONSTRAINT "driver_profiles_rating_range" CHECK ("driver_profiles"."rating_sum" BETWEEN "driver_profiles"."rating_count" AND 5 * "driver_profiles"."rating_count")
);
--> statement-breakpoint
CREATE TABLE "favourite_addresses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rider_id" uuid NOT NULL,
	"label" text NOT NULL,
	"label_key" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"text" text NOT NULL,
	"note" text,
	CONSTRAINT "favourite_addresses_label_length" CHECK (char_length("favourite_addresses"."label") BETWEEN 1 AND 40),
	CONSTRAINT "favourite_addresses_coordinates_range" CHECK ("favourite_addresses"."lat" BETWEEN -90 AND 90 AND "favourite_addresses"."lng" BETWEEN -180 AND 180)
);
--> statement-breakpoint
CREATE TABLE "favourite_routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rider_id" uuid NOT NULL,
	"label" text NOT NULL,
	"label_key" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"pickup_lat" double precision NOT NULL,
	"pickup_lng" double precision NOT NULL,
	"pickup_text" text NOT NULL,
	"pickup_note" text,
	"drop_lat" double precision NOT NULL,
	"drop_lng" double precision NOT NULL,
	"drop_text" text NOT NULL,
	"drop_note" text,
	CONSTRAINT "favourite_routes_label_length" CHECK (char_length("favourite_routes"."label") BETWEEN 1 AND 40),
	CONSTRAINT "favourite_routes_pickup_range" CHECK ("favourite_routes"."pickup_lat" BETWEEN -90 AND 90 AND "favourite_routes"."pickup_lng" BETWEEN -180 AND 180),
	CONSTRAINT "favourite_routes_drop_range" CHECK ("favourite_routes"."drop_lat" BETWEEN -90 AND 90 AND "favourite_routes"."drop_lng" BETWEEN -180 AND 180)
);
--> statement-breakpoint
CREATE TABLE "gazetteer_places" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "gazetteer_places_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"source" text NOT NULL,
	"name" text NOT NULL,
	"kind" "place_kind" NOT NULL,
	"importance" real NOT NULL,
	"district" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"cell" integer GENERATED ALWAYS AS (floor(lat * 50)::integer * 18000 + floor(lng * 50)::integer) STORED NOT NULL,
	"search_names" text[] NOT NULL,
	"word_count" smallint NOT NULL,
	"search_words" "tsvector" NOT NULL,
	CONSTRAINT "gazetteer_places_coordinates_range" CHECK ("gazetteer_places"."lat" BETWEEN -90 AND 90 AND "gazetteer_places"."lng" BETWEEN -180 AND 180)
);
--> statement-breakpoint
CREATE TABLE "gazetteer_words" (
	"word" text NOT NULL,
	"phonetic_key" text NOT NULL,
	"lat_degree" smallint NOT NULL,
	"lng_degree" smallint NOT NULL,
	CONSTRAINT "gazetteer_words_word_lat_degree_lng_degree_pk" PRIMARY KEY("word","lat_degree","lng_degree")
);
--> statement-breakpoint
CREATE TABLE "hails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"pickup_distance_km" double precision NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"response" "hail_response" DEFAULT 'pending' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "outbox_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" "outbox_event_kind" NOT NULL,
	"subject_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "meter_tariffs" (
	"mode" "mode" PRIMARY KEY NOT NULL,
	"minimum_fare" numeric(7, 2) NOT NULL,
	"minimum_fare_distance_km" numeric(5, 2) NOT NULL,
	"rate_per_km" numeric(5, 2) NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "meter_tariffs_minimum_fare_range" CHECK ("meter_tariffs"."minimum_fare" BETWEEN 10 AND 10000),
	CONSTRAINT "meter_tariffs_distance_range" CHECK ("meter_tariffs"."minimum_fare_distance_km" BETWEEN 0 AND 50),
	CONSTRAINT "meter_tariffs_rate_range" CHECK ("meter_tariffs"."rate_per_km" BETWEEN 1 AND 500)
);
--> statement-breakpoint
CREATE TABLE "tip_rates" (
	"mode" "mode" PRIMARY KEY NOT NULL,
	"rate_per_km" numeric(5, 2) NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "tip_rates_rate_range" CHECK ("tip_rates"."rate_per_km" BETWEEN 0 AND 100)
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"rider_id" uuid NOT NULL,
	"driver_stars" smallint NOT NULL,
	"app_stars" smallint NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_stars_range" CHECK ("ratings"."driver_stars" BETWEEN 1 AND 5 AND "ratings"."app_stars" BETWEEN 1 AND 5),
	CONSTRAINT "ratings_comment_length" CHECK (char_length("ratings"."comment") <= 300)
);
--> statement-breakpoint
CREATE TABLE "driver_balances" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"tip_total" numeric(14, 2) DEFAULT '0' NOT NULL,
	"settlement_total" numeric(14, 2) DEFAULT '0' NOT NULL,
	"balance" numeric(14, 2) GENERATED ALWAYS AS (tip_total - settlement_total) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"amount" numeric(9, 2) NOT NULL,
	"reference" text NOT NULL,
	"settled_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "settlements_reference_unique" UNIQUE("reference"),
	CONSTRAINT "settlements_amount_range" CHECK (abs("settlements"."amount") BETWEEN 0.01 AND 1000000),
	CONSTRAINT "settlements_reference_length" CHECK (char_length("settlements"."reference") BETWEEN 1 AND 60)
);
--> statement-breakpoint
CREATE TABLE "sign_in_code_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"ip_address_hash" text NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sms_daily_counts" (
	"day" date NOT NULL,
	"category" "sms_category" NOT NULL,
	"message_count" integer NOT NULL,
	CONSTRAINT "sms_daily_counts_day_category_pk" PRIMARY KEY("day","category")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"rider_id" uuid NOT NULL,
	"driver_id" uuid,
	"vehicle_no" text,
	"badge_no" text,
	"mode" "mode" NOT NULL,
	"pickup_lat" double precision NOT NULL,
	"pickup_lng" double precision NOT NULL,
	"pickup_text" text NOT NULL,
	"pickup_note" text,
	"drop_lat" double precision NOT NULL,
	"drop_lng" double precision NOT NULL,
	"drop_text" text NOT NULL,
	"drop_note" text,
	"route_distance_km" numeric(7, 2) NOT NULL,
	"actual_distance_km" numeric(7, 2),
	"distance_source" "distance_source",
	"tip_rate" numeric(5, 2) NOT NULL,
	"fare" numeric(7, 2),
	"tip" numeric(8, 0),
	"status" "trip_status" DEFAULT 'searching' NOT NULL,
	"cancelled_by" "trip_actor",
	"timed_out" boolean DEFAULT false NOT NULL,
	"hailed_driver_count" integer DEFAULT 0 NOT NULL,
	"search_radius_widened" boolean DEFAULT false NOT NULL,
	"next_search_round_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"nearby_notified" boolean DEFAULT false NOT NULL,
	"messages" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"search_expires_at" timestamp (3) with time zone NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"arrived_at" timestamp (3) with time zone,
	"started_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "trips_pickup_range" CHECK ("trips"."pickup_lat" BETWEEN -90 AND 90 AND "trips"."pickup_lng" BETWEEN -180 AND 180),
	CONSTRAINT "trips_drop_range" CHECK ("trips"."drop_lat" BETWEEN -90 AND 90 AND "trips"."drop_lng" BETWEEN -180 AND 180),
	CONSTRAINT "trips_route_distance_range" CHECK ("trips"."route_distance_km" BETWEEN 0.05 AND 200),
	CONSTRAINT "trips_actual_distance_range" CHECK ("trips"."actual_distance_km" BETWEEN 0 AND 99999),
	CONSTRAINT "trips_tip_rate_range" CHECK ("trips"."tip_rate" BETWEEN 0 AND 100),
	CONSTRAINT "trips_fare_range" CHECK ("trips"."fare" BETWEEN 10 AND 10000),
	CONSTRAINT "trips_tip_formula" CHECK ("trips"."tip" = round("trips"."actual_distance_km" * "trips"."tip_rate")),
	CONSTRAINT "trips_driver_matches_status" CHECK ("trips"."status" = 'cancelled' OR ("trips"."driver_id" IS NULL) = ("trips"."status" IN ('searching', 'no_driver'))),
	CONSTRAINT "trips_cancelled_by_matches_status" CHECK (("trips"."status" = 'cancelled') = ("trips"."cancelled_by" IS NOT NULL)),
	CONSTRAINT "trips_amounts_match_status" CHECK (num_nonnulls("trips"."fare", "trips"."tip", "trips"."actual_distance_km", "trips"."distance_source", "trips"."completed_at")
        = CASE WHEN "trips"."status" = 'completed' THEN 5 ELSE 0 END)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" "role",
	"phone" text,
	"name" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_phone_format" CHECK ("users"."phone" ~ '^[+]91[0-9]{10}$'),
	CONSTRAINT "users_phone_unless_deleted" CHECK (("users"."phone" IS NULL) = ("users"."deleted_at" IS NOT NULL)),
	CONSTRAINT "users_name_length" CHECK (char_length("users"."name") <= 60)
);
--> statement-breakpoint
ALTER TABLE "driver_locations" ADD CONSTRAINT "driver_locations_driver_id_driver_profiles_user_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."driver_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_profiles" ADD CONSTRAINT "driver_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_profiles" ADD CONSTRAINT "driver_profiles_photo_id_driver_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."driver_photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourite_addresses" ADD CONSTRAINT "favourite_addresses_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourite_routes" ADD CONSTRAINT "favourite_routes_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hails" ADD CONSTRAINT "hails_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_balances" ADD CONSTRAINT "driver_balances_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "driver_locations_cell_index" ON "driver_locations" USING btree ("cell");--> statement-breakpoint
CREATE UNIQUE INDEX "driver_profiles_one_verified_driver_per_licence" ON "driver_profiles" USING btree (replace("licence_no", '/', '')) WHERE "driver_profiles"."verification" = 'verified';--> statement-breakpoint
CREATE INDEX "driver_profiles_vehicle_no_index" ON "driver_profiles" USING btree ("vehicle_no");--> statement-breakpoint
CREATE INDEX "driver_profiles_photo_id_index" ON "driver_profiles" USING btree ("photo_id");--> statement-breakpoint
CREATE UNIQUE INDEX "favourite_addresses_unique_label" ON "favourite_addresses" USING btree ("rider_id","label_key");--> statement-breakpoint
CREATE UNIQUE INDEX "favourite_routes_unique_label" ON "favourite_routes" USING btree ("rider_id","label_key");--> statement-breakpoint
CREATE INDEX "gazetteer_places_search_words_index" ON "gazetteer_places" USING gin ("search_words");--> statement-breakpoint
CREATE INDEX "gazetteer_places_cell_index" ON "gazetteer_places" USING btree ("cell");--> statement-breakpoint
CREATE INDEX "gazetteer_words_phonetic_key_lat_degree_lng_degree_index" ON "gazetteer_words" USING btree ("phonetic_key" text_pattern_ops,"lat_degree","lng_degree");--> statement-breakpoint
CREATE INDEX "hails_trip_id_index" ON "hails" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "hails_driver_id_expires_at_index" ON "hails" USING btree ("driver_id","expires_at");--> statement-breakpoint
CREATE INDEX "hails_sent_at_index" ON "hails" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "ratings_rider_id_index" ON "ratings" USING btree ("rider_id");--> statement-breakpoint
CREATE INDEX "ratings_created_at_index" ON "ratings" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "settlements_driver_id_settled_at_index" ON "settlements" USING btree ("driver_id","settled_at");--> statement-breakpoint
CREATE INDEX "sign_in_code_requests_phone_requested_at_index" ON "sign_in_code_requests" USING btree ("phone","requested_at");--> statement-breakpoint
CREATE INDEX "sign_in_code_requests_ip_address_hash_requested_at_index" ON "sign_in_code_requests" USING btree ("ip_address_hash","requested_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_expires_at_index" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "trips_one_active_per_rider" ON "trips" USING btree ((CASE WHEN "trips"."status" IN ('searching', 'accepted', 'arrived', 'in_progress') THEN "trips"."rider_id" END)) WHERE (CASE WHEN "trips"."status" IN ('searching', 'accepted', 'arrived', 'in_progress') THEN "trips"."rider_id" END) is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "trips_one_active_per_driver" ON "trips" USING btree ((CASE WHEN "trips"."status" IN ('searching', 'accepted', 'arrived', 'in_progress') THEN "trips"."driver_id" END)) WHERE (CASE WHEN "trips"."status" IN ('searching', 'accepted', 'arrived', 'in_progress') THEN "trips"."driver_id" END) is not null;--> statement-breakpoint
CREATE INDEX "trips_active_index" ON "trips" USING btree ("status","next_search_round_at") WHERE "trips"."status" IN ('searching', 'accepted', 'arrived', 'in_progress');--> statement-breakpoint
CREATE INDEX "trips_rider_history_index" ON "trips" USING btree ("rider_id","completed_at","id");--> statement-breakpoint
CREATE INDEX "trips_driver_history_index" ON "trips" USING btree ("driver_id","completed_at","id");--> statement-breakpoint
CREATE INDEX "trips_created_at_index" ON "trips" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");