CREATE TABLE `check_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`local_revision` integer NOT NULL,
	`trashed_at` integer,
	`restored_at` integer,
	`mood` integer NOT NULL,
	`origin` text NOT NULL,
	`at` integer NOT NULL,
	`utc_offset` integer NOT NULL,
	`local_date` text NOT NULL,
	`feelings` text NOT NULL,
	`influences` text NOT NULL,
	`search_text` text NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `check_ins_by_revision` ON `check_ins` (`local_revision`);--> statement-breakpoint
CREATE INDEX `check_ins_in_trash` ON `check_ins` (`trashed_at`) WHERE trashed_at is not null;--> statement-breakpoint
CREATE INDEX `check_ins_by_time` ON `check_ins` (`local_date`,`at`,`id`,`mood`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `imported_projects` (
	`fingerprint` text NOT NULL,
	`project_id` text NOT NULL,
	PRIMARY KEY(`fingerprint`, `project_id`)
);
--> statement-breakpoint
CREATE TABLE `journal_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`local_revision` integer NOT NULL,
	`trashed_at` integer,
	`restored_at` integer,
	`title` text NOT NULL,
	`written_at` integer NOT NULL,
	`utc_offset` integer NOT NULL,
	`local_date` text NOT NULL,
	`created_at` integer NOT NULL,
	`linked_task_ids` text NOT NULL,
	`linked_check_in_ids` text NOT NULL,
	`excerpt` text NOT NULL,
	`search_text` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `journal_entries_by_revision` ON `journal_entries` (`local_revision`);--> statement-breakpoint
CREATE INDEX `journal_entries_in_trash` ON `journal_entries` (`trashed_at`) WHERE trashed_at is not null;--> statement-breakpoint
CREATE INDEX `journal_entries_by_time` ON `journal_entries` (`local_date`,`written_at`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `journal_links` (
	`target_id` text NOT NULL,
	`entry_id` text NOT NULL,
	PRIMARY KEY(`target_id`, `entry_id`)
);
--> statement-breakpoint
CREATE INDEX `journal_links_by_entry` ON `journal_links` (`entry_id`);--> statement-breakpoint
CREATE TABLE `journal_versions` (
	`id` integer PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`edited_at` integer NOT NULL,
	`replaced_at` integer NOT NULL,
	`cause` text NOT NULL,
	`is_notice_dismissed` integer DEFAULT false NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `journal_versions_by_entry` ON `journal_versions` (`entry_id`);--> statement-breakpoint
CREATE TABLE `plan_items` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`local_revision` integer NOT NULL,
	`trashed_at` integer,
	`restored_at` integer,
	`plan_id` text NOT NULL,
	`task_id` text NOT NULL,
	`position` integer NOT NULL,
	`reason` text
);
--> statement-breakpoint
CREATE INDEX `plan_items_by_revision` ON `plan_items` (`local_revision`);--> statement-breakpoint
CREATE INDEX `plan_items_in_trash` ON `plan_items` (`trashed_at`) WHERE trashed_at is not null;--> statement-breakpoint
CREATE INDEX `plan_items_by_plan` ON `plan_items` (`plan_id`,`position`);--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`local_revision` integer NOT NULL,
	`trashed_at` integer,
	`restored_at` integer,
	`date` text NOT NULL,
	`source` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `plans_by_revision` ON `plans` (`local_revision`);--> statement-breakpoint
CREATE INDEX `plans_in_trash` ON `plans` (`trashed_at`) WHERE trashed_at is not null;--> statement-breakpoint
CREATE INDEX `plans_by_date` ON `plans` (`date`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `reminder_links` (
	`task_id` text PRIMARY KEY NOT NULL,
	`link_id` text,
	`task_updated_at` integer,
	`is_completed` integer NOT NULL,
	`content_hash` text
);
--> statement-breakpoint
CREATE TABLE `reminder_snoozes` (
	`task_id` text PRIMARY KEY NOT NULL,
	`remind_at` integer NOT NULL,
	`fire_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `revision_counter` (
	`id` integer PRIMARY KEY NOT NULL,
	`revision` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `quarantined_records` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`app_version` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`payload` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `refused_records` (
	`revision` integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_cursors` (
	`type` text PRIMARY KEY NOT NULL,
	`cursor` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_session` (
	`session_id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`email` text NOT NULL,
	`server_url` text NOT NULL,
	`key_id` text NOT NULL,
	`last_resend_revision` integer NOT NULL,
	`is_account_deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`local_revision` integer NOT NULL,
	`trashed_at` integer,
	`restored_at` integer,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`sort_order` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `categories_by_revision` ON `categories` (`local_revision`);--> statement-breakpoint
CREATE INDEX `categories_in_trash` ON `categories` (`trashed_at`) WHERE trashed_at is not null;--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`local_revision` integer NOT NULL,
	`trashed_at` integer,
	`restored_at` integer,
	`title` text NOT NULL,
	`category_id` text,
	`priority` text NOT NULL,
	`effort` text NOT NULL,
	`due_date` text,
	`due_at` integer,
	`remind_at` integer,
	`due_utc_offset` integer,
	`remind_utc_offset` integer,
	`status` text NOT NULL,
	`completed_at` integer,
	`completed_utc_offset` integer,
	`completed_date` text,
	`recurrence` text,
	`series_id` text,
	`created_at` integer NOT NULL,
	`sort_key` text NOT NULL,
	`checklist` text NOT NULL,
	`search_text` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tasks_by_revision` ON `tasks` (`local_revision`);--> statement-breakpoint
CREATE INDEX `tasks_in_trash` ON `tasks` (`trashed_at`) WHERE trashed_at is not null;--> statement-breakpoint
CREATE INDEX `tasks_open_by_due` ON `tasks` (`due_date`,`due_at`,`sort_key`) WHERE deleted_at is null and status = 'open';--> statement-breakpoint
CREATE INDEX `tasks_open_by_reminder` ON `tasks` (`remind_at`) WHERE deleted_at is null and status = 'open' and remind_at is not null;--> statement-breakpoint
CREATE INDEX `tasks_open_repeating` ON `tasks` (`id`) WHERE deleted_at is null and status = 'open' and recurrence is not null;--> statement-breakpoint
CREATE INDEX `tasks_done_search` ON `tasks` (`completed_date`,`completed_at`,`id`,`search_text`,`deleted_at`) WHERE deleted_at is null and status = 'done';--> statement-breakpoint
CREATE INDEX `tasks_by_completion` ON `tasks` (`completed_date`,`completed_at`,`id`,`effort`) WHERE deleted_at is null and status = 'done';--> statement-breakpoint
CREATE INDEX `tasks_done_by_category` ON `tasks` (`category_id`,`completed_date`,`completed_at`,`id`) WHERE deleted_at is null and status = 'done';--> statement-breakpoint
CREATE INDEX `tasks_done_by_priority` ON `tasks` (`priority`,`completed_date`,`completed_at`,`id`,`category_id`) WHERE deleted_at is null and status = 'done';--> statement-breakpoint
CREATE INDEX `tasks_done_by_due` ON `tasks` (`due_date`,`due_at`,`completed_date`,`completed_at`,`id`) WHERE deleted_at is null and status = 'done';