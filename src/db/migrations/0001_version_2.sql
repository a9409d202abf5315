CREATE TABLE `noted_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	`read_on` text NOT NULL,
	`reading` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `readings_by_vehicle` ON `noted_readings` (`vehicle_id`,`date`,`reading`);--> statement-breakpoint
CREATE TABLE `billed_marks` (
	`batch_id` text NOT NULL,
	`record_id` text NOT NULL,
	`billed_on` text NOT NULL,
	`changes_seen` integer NOT NULL,
	FOREIGN KEY (`record_id`) REFERENCES `records`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `marks_by_record` ON `billed_marks` (`record_id`,`changes_seen`);--> statement-breakpoint
CREATE TABLE `report_counters` (
	`year` text PRIMARY KEY NOT NULL,
	`last` integer NOT NULL
);
--> statement-breakpoint
PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_settings` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`currency` text NOT NULL,
	`unit` text NOT NULL,
	`default_vat` integer,
	`company_name` text DEFAULT '' NOT NULL,
	`company_address` text DEFAULT '' NOT NULL,
	`company_contact` text DEFAULT '' NOT NULL,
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
--> statement-breakpoint
INSERT INTO `__new_settings`("id", "currency", "unit", "default_vat", "company_name", "company_address", "company_contact", "logo_attachment_id", "app_lock", "locale", "pro_active", "home_base", "default_vehicle_id", "last_backup_at") SELECT "id", "currency", "unit", "default_vat", "company_name", "company_address", "company_contact", "logo_attachment_id", "app_lock", "locale", "pro_active", "home_base", "default_vehicle_id", "last_backup_at" FROM `settings`;--> statement-breakpoint
DROP TABLE `settings`;--> statement-breakpoint
ALTER TABLE `__new_settings` RENAME TO `settings`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
ALTER TABLE `clients` ADD `hides_prices` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `clients` ADD `counts_travel` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `period_locks` ADD `as_locked` text;--> statement-breakpoint
ALTER TABLE `projects` ADD `site` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `records` ADD `stop_rank` integer;--> statement-breakpoint
ALTER TABLE `records` ADD `is_retold` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `records` ADD `report_number` text;--> statement-breakpoint
ALTER TABLE `records` ADD `billable` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `records` ADD `suggested` text DEFAULT '{"marks":{}}' NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX `one_record_per_number` ON `records` (`report_number`) WHERE report_number IS NOT NULL;--> statement-breakpoint
CREATE INDEX `records_by_change` ON `records` (`updated_at`,`created_at`);--> statement-breakpoint
CREATE INDEX `records_by_stop` ON `records` (`stop_rank`) WHERE stop_rank IS NOT NULL;--> statement-breakpoint
ALTER TABLE `expenses` ADD `own_cost` integer;--> statement-breakpoint
ALTER TABLE `signatures` ADD `party` text;--> statement-breakpoint
ALTER TABLE `signatures` ADD `hid_prices` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `time_entries` ADD `kind` text DEFAULT 'work' NOT NULL;--> statement-breakpoint
ALTER TABLE `time_entries` ADD `length_min` integer;--> statement-breakpoint
ALTER TABLE `time_entries` ADD `pauses` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `time_entries` DROP COLUMN `paused_ms`;--> statement-breakpoint
ALTER TABLE `trip_segments` ADD `departure_at` integer;--> statement-breakpoint
ALTER TABLE `trip_segments` ADD `departure_offset` integer;--> statement-breakpoint
ALTER TABLE `trip_segments` ADD `arrival_at` integer;--> statement-breakpoint
ALTER TABLE `trip_segments` ADD `arrival_offset` integer;--> statement-breakpoint
CREATE INDEX `segments_not_business` ON `trip_segments` (`record_id`) WHERE trip_class <> 'business';