CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`premium` integer NOT NULL,
	`expiresAt` text,
	`lastCheckedAt` text,
	`productId` text,
	`receipt` text,
	`unverifiedReceipt` text,
	CONSTRAINT "id_range" CHECK("entitlement"."id" between 1 and 1)
);
--> statement-breakpoint
CREATE TABLE `travel_cache` (
	`key` text PRIMARY KEY NOT NULL,
	`payload` text NOT NULL,
	`fetchedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ended_focus_windows` (
	`date` text NOT NULL,
	`prayer` text NOT NULL,
	PRIMARY KEY(`date`, `prayer`),
	CONSTRAINT "date_format" CHECK("ended_focus_windows"."date" is date("ended_focus_windows"."date")),
	CONSTRAINT "prayer_enum" CHECK("ended_focus_windows"."prayer" in ('fajr', 'dhuhr', 'asr', 'maghrib', 'isha'))
);
--> statement-breakpoint
CREATE TABLE `focus_config` (
	`id` integer PRIMARY KEY NOT NULL,
	`enabled` integer NOT NULL,
	`appSelectionToken` text NOT NULL,
	`appCount` integer DEFAULT 0 NOT NULL,
	`prayers` text NOT NULL,
	`days` text NOT NULL,
	`beforeMin` integer NOT NULL,
	`afterMin` integer NOT NULL,
	CONSTRAINT "id_range" CHECK("focus_config"."id" between 1 and 1),
	CONSTRAINT "beforeMin_range" CHECK("focus_config"."beforeMin" between 0 and 30),
	CONSTRAINT "afterMin_range" CHECK("focus_config"."afterMin" between 0 and 30)
);
--> statement-breakpoint
CREATE TABLE `check_in_snoozes` (
	`date` text NOT NULL,
	`prayer` text NOT NULL,
	`remindAt` text NOT NULL,
	PRIMARY KEY(`date`, `prayer`),
	CONSTRAINT "date_format" CHECK("check_in_snoozes"."date" is date("check_in_snoozes"."date")),
	CONSTRAINT "prayer_enum" CHECK("check_in_snoozes"."prayer" in ('fajr', 'dhuhr', 'asr', 'maghrib', 'isha'))
);
--> statement-breakpoint
CREATE TABLE `prayer_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`prayer` text NOT NULL,
	`status` text NOT NULL,
	`timing` text NOT NULL,
	`note` text,
	`loggedAt` text NOT NULL,
	CONSTRAINT "date_format" CHECK("prayer_logs"."date" is date("prayer_logs"."date")),
	CONSTRAINT "prayer_enum" CHECK("prayer_logs"."prayer" in ('fajr', 'dhuhr', 'asr', 'maghrib', 'isha')),
	CONSTRAINT "status_enum" CHECK("prayer_logs"."status" in ('prayed')),
	CONSTRAINT "timing_enum" CHECK("prayer_logs"."timing" in ('onTime', 'late')),
	CONSTRAINT "note_length" CHECK(length("prayer_logs"."note") <= 200)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `prayer_logs_date_prayer` ON `prayer_logs` (`date`,`prayer`);--> statement-breakpoint
CREATE TABLE `tracking_pauses` (
	`id` text PRIMARY KEY NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text,
	CONSTRAINT "startDate_format" CHECK("tracking_pauses"."startDate" is date("tracking_pauses"."startDate")),
	CONSTRAINT "endDate_format" CHECK("tracking_pauses"."endDate" is date("tracking_pauses"."endDate")),
	CONSTRAINT "date_order" CHECK("tracking_pauses"."endDate" >= "tracking_pauses"."startDate")
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tracking_pauses_startDate_unique` ON `tracking_pauses` (`startDate`);--> statement-breakpoint
CREATE TABLE `missed_fasts` (
	`id` text PRIMARY KEY NOT NULL,
	`hijriYear` integer NOT NULL,
	`date` text NOT NULL,
	`reason` text,
	`madeUpOn` text,
	CONSTRAINT "date_format" CHECK("missed_fasts"."date" is date("missed_fasts"."date")),
	CONSTRAINT "madeUpOn_format" CHECK("missed_fasts"."madeUpOn" is date("missed_fasts"."madeUpOn")),
	CONSTRAINT "reason_enum" CHECK("missed_fasts"."reason" in ('travel', 'illness', 'menstruation', 'other')),
	CONSTRAINT "date_order" CHECK("missed_fasts"."madeUpOn" > "missed_fasts"."date")
);
--> statement-breakpoint
CREATE UNIQUE INDEX `missed_fasts_date_unique` ON `missed_fasts` (`date`);--> statement-breakpoint
CREATE UNIQUE INDEX `missed_fasts_madeUpOn_unique` ON `missed_fasts` (`madeUpOn`);--> statement-breakpoint
CREATE TABLE `ramadan_periods` (
	`hijriYear` integer PRIMARY KEY NOT NULL,
	`estimatedStart` text NOT NULL,
	`adjustedStart` text,
	`length` integer NOT NULL,
	CONSTRAINT "estimatedStart_format" CHECK("ramadan_periods"."estimatedStart" is date("ramadan_periods"."estimatedStart")),
	CONSTRAINT "adjustedStart_format" CHECK("ramadan_periods"."adjustedStart" is date("ramadan_periods"."adjustedStart")),
	CONSTRAINT "length_range" CHECK("ramadan_periods"."length" between 29 and 30)
);
--> statement-breakpoint
CREATE TABLE `reading_blocks` (
	`id` text PRIMARY KEY NOT NULL,
	`time` text NOT NULL,
	`durationMin` integer NOT NULL,
	`days` text NOT NULL,
	`hijriYear` integer NOT NULL,
	CONSTRAINT "time_format" CHECK("reading_blocks"."time" is strftime('%H:%M', "reading_blocks"."time")),
	CONSTRAINT "durationMin_range" CHECK("reading_blocks"."durationMin" between 5 and 180)
);
--> statement-breakpoint
CREATE TABLE `reminder_settings` (
	`kind` text PRIMARY KEY NOT NULL,
	`enabled` integer NOT NULL,
	`offsetMin` integer NOT NULL,
	CONSTRAINT "kind_enum" CHECK("reminder_settings"."kind" in ('suhoor', 'iftar')),
	CONSTRAINT "offsetMin_range" CHECK("reminder_settings"."offsetMin" between 0 and 120)
);
--> statement-breakpoint
CREATE TABLE `iqama_offsets` (
	`prayer` text PRIMARY KEY NOT NULL,
	`minutesAfter` integer NOT NULL,
	`fixedTime` text,
	CONSTRAINT "prayer_enum" CHECK("iqama_offsets"."prayer" in ('fajr', 'dhuhr', 'asr', 'maghrib', 'isha', 'jumuah')),
	CONSTRAINT "minutesAfter_range" CHECK("iqama_offsets"."minutesAfter" between 0 and 60),
	CONSTRAINT "fixedTime_format" CHECK("iqama_offsets"."fixedTime" is strftime('%H:%M', "iqama_offsets"."fixedTime"))
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`latitude` real,
	`longitude` real,
	`placeName` text,
	`placeNameAr` text,
	`countryCode` text,
	`timezone` text,
	`method` text NOT NULL,
	`madhab` text NOT NULL,
	`fajrAngle` real,
	`ishaAngle` real,
	`highLatitudeRule` text,
	`adjustments` text NOT NULL,
	`appearance` text NOT NULL,
	`language` text,
	`adhanEnabled` integer NOT NULL,
	`iqamaEnabled` integer NOT NULL,
	`checkInEnabled` integer NOT NULL,
	`adhanPrayers` text NOT NULL,
	`iqamaPrayers` text NOT NULL,
	`checkInPrayers` text NOT NULL,
	`onboarded` integer NOT NULL,
	CONSTRAINT "id_range" CHECK("settings"."id" between 1 and 1),
	CONSTRAINT "latitude_range" CHECK("settings"."latitude" between -90 and 90),
	CONSTRAINT "longitude_range" CHECK("settings"."longitude" between -180 and 180),
	CONSTRAINT "madhab_enum" CHECK("settings"."madhab" in ('Shafi', 'Hanafi')),
	CONSTRAINT "highLatitudeRule_enum" CHECK("settings"."highLatitudeRule" in ('seventhOfNight', 'twilightAngle', 'middleOfNight')),
	CONSTRAINT "appearance_enum" CHECK("settings"."appearance" in ('system', 'light', 'dark')),
	CONSTRAINT "language_enum" CHECK("settings"."language" in ('en', 'ar'))
);
