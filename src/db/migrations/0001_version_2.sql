CREATE TABLE `report_counters` (
	`year` text PRIMARY KEY NOT NULL,
	`last` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `clients` ADD `hides_prices` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `clients` ADD `counts_travel` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `projects` ADD `site` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `records` ADD `stop_rank` integer;--> statement-breakpoint
ALTER TABLE `records` ADD `report_number` text;--> statement-breakpoint
ALTER TABLE `records` ADD `billable` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `records` ADD `suggested` text DEFAULT '{"marks":{}}' NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX `one_record_per_number` ON `records` (`report_number`) WHERE report_number IS NOT NULL;--> statement-breakpoint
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
ALTER TABLE `settings` ADD `company_address` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `company_contact` text DEFAULT '' NOT NULL;