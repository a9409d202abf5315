CREATE TABLE `report_counters` (
	`year` text PRIMARY KEY NOT NULL,
	`last` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `clients` ADD `hides_prices` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `records` ADD `report_number` text;--> statement-breakpoint
ALTER TABLE `records` ADD `billable` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX `one_record_per_number` ON `records` (`report_number`) WHERE report_number IS NOT NULL;--> statement-breakpoint
ALTER TABLE `expenses` ADD `own_cost` integer;--> statement-breakpoint
ALTER TABLE `signatures` ADD `party` text;--> statement-breakpoint
ALTER TABLE `signatures` ADD `hid_prices` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `company_address` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `company_contact` text DEFAULT '' NOT NULL;