CREATE TYPE "public"."place_kind" AS ENUM('city', 'locality', 'post_office', 'pin_code', 'airport', 'railway_station', 'metro_station', 'bus_station', 'bus_stop', 'road', 'hospital', 'mall', 'other');--> statement-breakpoint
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
CREATE INDEX "gazetteer_places_search_words_index" ON "gazetteer_places" USING gin ("search_words");--> statement-breakpoint
CREATE INDEX "gazetteer_places_cell_index" ON "gazetteer_places" USING btree ("cell");--> statement-breakpoint
CREATE INDEX "gazetteer_words_phonetic_key_lat_degree_lng_degree_index" ON "gazetteer_words" USING btree ("phonetic_key" text_pattern_ops,"lat_degree","lng_degree");