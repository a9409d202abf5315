CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`contact_note` text DEFAULT '' NOT NULL,
	`built_in` integer DEFAULT false NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`search_text` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `period_locks` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`month` text NOT NULL,
	`locked_at` integer NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `one_lock_per_month` ON `period_locks` (`vehicle_id`,`month`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`client_id` text NOT NULL,
	`name` text NOT NULL,
	`code` text DEFAULT '' NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`search_text` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `projects_of_client` ON `projects` (`client_id`,`id`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`plate` text DEFAULT '' NOT NULL,
	`start_odo` integer,
	`unit` text NOT NULL,
	`mode` text DEFAULT 'simple' NOT NULL,
	`strict_from` text,
	`strict_from_odo` integer,
	`archived` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `corrections` (
	`id` text PRIMARY KEY NOT NULL,
	`record_id` text,
	`group_id` text NOT NULL,
	`seq` integer NOT NULL,
	`kind` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`subject` text DEFAULT '' NOT NULL,
	`field` text NOT NULL,
	`old_value` text NOT NULL,
	`new_value` text NOT NULL,
	`reason` text NOT NULL,
	`at` integer NOT NULL,
	`at_offset` integer NOT NULL,
	FOREIGN KEY (`record_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `corrections_by_record` ON `corrections` (`record_id`);--> statement-breakpoint
CREATE INDEX `corrections_by_entity` ON `corrections` (`entity_id`);--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`client_id` text,
	`project_id` text,
	`status` text NOT NULL,
	`currency` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`finalized_at` integer,
	`voided_at` integer,
	`net_minutes` integer NOT NULL,
	`km_milli` integer NOT NULL,
	`mi_milli` integer NOT NULL,
	`sign_state` text NOT NULL,
	`headline` text DEFAULT '' NOT NULL,
	`quote_ref` text DEFAULT '' NOT NULL,
	`order_ref` text DEFAULT '' NOT NULL,
	`claim_ref` text DEFAULT '' NOT NULL,
	`unread` text NOT NULL,
	`search_text` text DEFAULT '' NOT NULL,
	`work_text` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`client_id`,`project_id`) REFERENCES `projects`(`client_id`,`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `records_by_date` ON `records` (`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `records_by_client` ON `records` (`client_id`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `records_by_project` ON `records` (`project_id`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `records_by_type` ON `records` (`type`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `records_by_status` ON `records` (`status`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `records_signed_for_client` ON `records` (`client_id`,`date`,`created_at`) WHERE sign_state <> 'unsigned';--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`record_id` text,
	`seq` integer NOT NULL,
	`kind` text NOT NULL,
	`path` text NOT NULL,
	`mime` text NOT NULL,
	`caption` text DEFAULT '' NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`record_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachments_by_record` ON `attachments` (`record_id`,`seq`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`record_id` text NOT NULL,
	`seq` integer NOT NULL,
	`category` text DEFAULT '' NOT NULL,
	`amount_minor` integer,
	`vat_rate` integer,
	`receipt_attachment_id` text,
	FOREIGN KEY (`record_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`receipt_attachment_id`) REFERENCES `attachments`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `expenses_by_record` ON `expenses` (`record_id`,`seq`);--> statement-breakpoint
CREATE INDEX `expenses_by_receipt` ON `expenses` (`receipt_attachment_id`);--> statement-breakpoint
CREATE TABLE `materials` (
	`id` text PRIMARY KEY NOT NULL,
	`record_id` text NOT NULL,
	`seq` integer NOT NULL,
	`name` text DEFAULT '' NOT NULL,
	`name_key` text DEFAULT '' NOT NULL,
	`qty_milli` integer,
	`unit` text DEFAULT '' NOT NULL,
	`unit_price` integer,
	`date` text NOT NULL,
	FOREIGN KEY (`record_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `materials_by_record` ON `materials` (`record_id`,`seq`);--> statement-breakpoint
CREATE INDEX `materials_by_name` ON `materials` (`name_key`,`date`);--> statement-breakpoint
CREATE TABLE `signatures` (
	`id` text PRIMARY KEY NOT NULL,
	`record_id` text NOT NULL,
	`signer_name` text NOT NULL,
	`attachment_id` text NOT NULL,
	`signed_at` integer NOT NULL,
	`signed_offset` integer NOT NULL,
	`content` text NOT NULL,
	FOREIGN KEY (`record_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`attachment_id`) REFERENCES `attachments`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `one_signature_per_record` ON `signatures` (`record_id`);--> statement-breakpoint
CREATE INDEX `signatures_by_attachment` ON `signatures` (`attachment_id`);--> statement-breakpoint
CREATE TABLE `time_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`record_id` text NOT NULL,
	`seq` integer NOT NULL,
	`start_at` integer,
	`start_offset` integer,
	`end_at` integer,
	`end_offset` integer,
	`break_min` integer,
	`timed` integer,
	`paused_at` integer,
	`paused_ms` integer,
	FOREIGN KEY (`record_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `time_entries_by_record` ON `time_entries` (`record_id`,`seq`);--> statement-breakpoint
CREATE UNIQUE INDEX `one_timer` ON `time_entries` (`timed`) WHERE timed IS NOT NULL;--> statement-breakpoint
CREATE TABLE `trip_segments` (
	`id` text PRIMARY KEY NOT NULL,
	`record_id` text NOT NULL,
	`seq` integer NOT NULL,
	`vehicle_id` text,
	`date` text NOT NULL,
	`from` text DEFAULT '' NOT NULL,
	`to` text DEFAULT '' NOT NULL,
	`from_key` text DEFAULT '' NOT NULL,
	`to_key` text DEFAULT '' NOT NULL,
	`purpose` text DEFAULT '' NOT NULL,
	`trip_class` text NOT NULL,
	`odo_start` integer,
	`odo_end` integer,
	`distance_milli` integer,
	`unit` text NOT NULL,
	`confirmed_milli` integer,
	FOREIGN KEY (`record_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `segments_by_record` ON `trip_segments` (`record_id`,`seq`);--> statement-breakpoint
CREATE INDEX `segments_by_vehicle` ON `trip_segments` (`vehicle_id`,`date`,`odo_start`);--> statement-breakpoint
CREATE INDEX `segments_with_readings` ON `trip_segments` (`vehicle_id`,`date`) WHERE coalesce(odo_end, odo_start) IS NOT NULL;--> statement-breakpoint
CREATE INDEX `segments_by_places` ON `trip_segments` (`to_key`,`from_key`,`date`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`currency` text NOT NULL,
	`unit` text NOT NULL,
	`default_vat` integer DEFAULT 0 NOT NULL,
	`company_name` text DEFAULT '' NOT NULL,
	`logo_attachment_id` text,
	`app_lock` integer DEFAULT false NOT NULL,
	`locale` text,
	`pro_active` integer DEFAULT false NOT NULL,
	`home_base` text DEFAULT '' NOT NULL,
	`default_vehicle_id` text,
	`last_backup_at` integer,
	FOREIGN KEY (`logo_attachment_id`) REFERENCES `attachments`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`default_vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "one_settings_row" CHECK(id = 1)
);
