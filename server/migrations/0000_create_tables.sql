CREATE TABLE "displaced_devices" (
	"farm_id" text NOT NULL,
	"device_id" text NOT NULL,
	"displaced_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "displaced_devices_farm_id_device_id_pk" PRIMARY KEY("farm_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "export_keys" (
	"farm_id" text PRIMARY KEY NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "export_keys_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "farm_states" (
	"farm_id" text PRIMARY KEY NOT NULL,
	"sync_epoch" bigint NOT NULL,
	"last_server_updated_at" timestamp (3) with time zone NOT NULL,
	"backup_device_id" text,
	"backup_device_name" text
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"farm_id" text NOT NULL,
	"code_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_by_uid" text,
	CONSTRAINT "invites_farm_id_code_hash_pk" PRIMARY KEY("farm_id","code_hash"),
	CONSTRAINT "invites_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "license_grants" (
	"farm_id" text NOT NULL,
	"id" text NOT NULL,
	"subscription_id" text NOT NULL,
	"license_count" integer NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "license_grants_farm_id_id_pk" PRIMARY KEY("farm_id","id")
);
--> statement-breakpoint
CREATE TABLE "live_readings" (
	"farm_id" text NOT NULL,
	"cart_id" text NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL,
	"weight_lb" double precision,
	"is_unloading" boolean NOT NULL,
	"moisture_pct" double precision,
	"field_id" text,
	"truck_id" text,
	CONSTRAINT "live_readings_farm_id_cart_id_pk" PRIMARY KEY("farm_id","cart_id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"farm_id" text NOT NULL,
	"uid" text NOT NULL,
	"role" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "memberships_farm_id_uid_pk" PRIMARY KEY("farm_id","uid")
);
--> statement-breakpoint
CREATE TABLE "remote_settings" (
	"farm_id" text NOT NULL,
	"cart_id" text NOT NULL,
	"version" bigint NOT NULL,
	"calibration_factor" double precision,
	"unload_mode" text,
	"threshold_lb" double precision,
	CONSTRAINT "remote_settings_farm_id_cart_id_pk" PRIMARY KEY("farm_id","cart_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"uid" text NOT NULL,
	"farm_id" text NOT NULL,
	"device_id" text NOT NULL,
	"device_name" text NOT NULL,
	"client_type" text NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"uid" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"own_farm_id" text NOT NULL,
	"current_farm_id" text NOT NULL,
	"join_attempt_count" integer NOT NULL,
	"join_window_started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calibration_records" (
	"farm_id" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"server_updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"kind" text NOT NULL,
	"calibrated_at" timestamp (3) with time zone NOT NULL,
	"cart_id" text,
	"field_id" text,
	"crop_id" text,
	"cart_weight_lb" double precision NOT NULL,
	"reference_weight_lb" double precision NOT NULL,
	"calibration_factor" double precision NOT NULL,
	CONSTRAINT "calibration_records_farm_id_id_pk" PRIMARY KEY("farm_id","id")
);
--> statement-breakpoint
CREATE TABLE "carts" (
	"farm_id" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"server_updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"scale_device_id" text NOT NULL,
	"scale_name" text NOT NULL,
	"calibration_factor" double precision NOT NULL,
	"unload_mode" text NOT NULL,
	"threshold_lb" double precision NOT NULL,
	"tare_offset_lb" double precision NOT NULL,
	"recording_device_id" text,
	CONSTRAINT "carts_farm_id_id_pk" PRIMARY KEY("farm_id","id")
);
--> statement-breakpoint
CREATE TABLE "crops" (
	"farm_id" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"server_updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"archived" boolean NOT NULL,
	"test_weight_lb_per_bu" double precision NOT NULL,
	"standard_moisture_pct" double precision NOT NULL,
	CONSTRAINT "crops_farm_id_id_pk" PRIMARY KEY("farm_id","id")
);
--> statement-breakpoint
CREATE TABLE "destinations" (
	"farm_id" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"server_updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"archived" boolean NOT NULL,
	"type" text NOT NULL,
	"capacity_amount" double precision,
	"capacity_unit" text NOT NULL,
	"location_description" text NOT NULL,
	CONSTRAINT "destinations_farm_id_id_pk" PRIMARY KEY("farm_id","id")
);
--> statement-breakpoint
CREATE TABLE "farms" (
	"farm_id" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"server_updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"owner_uid" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"season_start_month" integer NOT NULL,
	CONSTRAINT "farms_farm_id_id_pk" PRIMARY KEY("farm_id","id")
);
--> statement-breakpoint
CREATE TABLE "field_seasons" (
	"farm_id" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"server_updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_id" text NOT NULL,
	"season_year" integer NOT NULL,
	"crop_id" text,
	"acres" double precision,
	"landlord_name" text NOT NULL,
	"landlord_share_pct" double precision,
	"insurance_unit" text NOT NULL,
	CONSTRAINT "field_seasons_farm_id_id_pk" PRIMARY KEY("farm_id","id")
);
--> statement-breakpoint
CREATE TABLE "fields" (
	"farm_id" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"server_updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"archived" boolean NOT NULL,
	"acres" double precision,
	"boundary_geo_json" text,
	CONSTRAINT "fields_farm_id_id_pk" PRIMARY KEY("farm_id","id")
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"farm_id" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"server_updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"cart_id" text,
	"kind" text NOT NULL,
	"weight_lb" double precision NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"field_id" text,
	"truck_id" text,
	"destination_id" text,
	"crop_id" text,
	"moisture_pct" double precision,
	"load_number" integer,
	"measured_weight_lb" double precision,
	"calibration_factor" double precision,
	"is_estimated" boolean NOT NULL,
	"parent_transaction_id" text,
	"notes" text NOT NULL,
	"weight_curve" json,
	CONSTRAINT "transactions_farm_id_id_pk" PRIMARY KEY("farm_id","id")
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"farm_id" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"server_updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"from_destination_id" text,
	"to_destination_id" text,
	"amount_lb" double precision NOT NULL,
	"crop_id" text,
	"at" timestamp (3) with time zone NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "transfers_farm_id_id_pk" PRIMARY KEY("farm_id","id")
);
--> statement-breakpoint
CREATE TABLE "truck_statuses" (
	"farm_id" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"server_updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"truck_id" text NOT NULL,
	"emptied_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "truck_statuses_farm_id_id_pk" PRIMARY KEY("farm_id","id")
);
--> statement-breakpoint
CREATE TABLE "trucks" (
	"farm_id" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"server_updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"archived" boolean NOT NULL,
	"capacity_lb" double precision,
	CONSTRAINT "trucks_farm_id_id_pk" PRIMARY KEY("farm_id","id")
);
--> statement-breakpoint
CREATE INDEX "memberships_uid_index" ON "memberships" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "sessions_uid_index" ON "sessions" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "sessions_farm_id_index" ON "sessions" USING btree ("farm_id");--> statement-breakpoint
CREATE INDEX "users_email_index" ON "users" USING btree ("email");--> statement-breakpoint
CREATE INDEX "users_current_farm_id_index" ON "users" USING btree ("current_farm_id");--> statement-breakpoint
CREATE INDEX "calibration_records_farm_id_server_updated_at_index" ON "calibration_records" USING btree ("farm_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "carts_farm_id_server_updated_at_index" ON "carts" USING btree ("farm_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "crops_farm_id_server_updated_at_index" ON "crops" USING btree ("farm_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "destinations_farm_id_server_updated_at_index" ON "destinations" USING btree ("farm_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "farms_farm_id_server_updated_at_index" ON "farms" USING btree ("farm_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "field_seasons_farm_id_server_updated_at_index" ON "field_seasons" USING btree ("farm_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "fields_farm_id_server_updated_at_index" ON "fields" USING btree ("farm_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "transactions_farm_id_server_updated_at_index" ON "transactions" USING btree ("farm_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "transfers_farm_id_server_updated_at_index" ON "transfers" USING btree ("farm_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "truck_statuses_farm_id_server_updated_at_index" ON "truck_statuses" USING btree ("farm_id","server_updated_at");--> statement-breakpoint
CREATE INDEX "trucks_farm_id_server_updated_at_index" ON "trucks" USING btree ("farm_id","server_updated_at");