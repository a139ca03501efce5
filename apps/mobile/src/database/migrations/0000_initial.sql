CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`clientId` text NOT NULL,
	`number` text NOT NULL,
	`sequenceNumber` integer NOT NULL,
	`issueDate` text NOT NULL,
	`dueDate` text NOT NULL,
	`totalPence` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`sentAt` integer,
	`sentVia` text,
	`voidedAt` integer,
	`payLinkUrl` text,
	`lastReminderAt` integer,
	`emailStatus` text,
	`issuer` text NOT NULL,
	`recipient` text NOT NULL,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `invoices_by_client_id` ON `invoices` (`clientId`);--> statement-breakpoint
CREATE INDEX `invoices_by_sequence_number` ON `invoices` (`sequenceNumber`);--> statement-breakpoint
CREATE INDEX `invoices_by_voided_at` ON `invoices` (`voidedAt`,`clientId`,`totalPence`,`id`);--> statement-breakpoint
CREATE INDEX `invoices_with_line_count` ON `invoices` (`voidedAt`,`id`,`totalPence`,json_array_length("lines"));--> statement-breakpoint
CREATE INDEX `invoices_by_sent_at` ON `invoices` (`sentAt`,`voidedAt`);--> statement-breakpoint
CREATE TABLE `ledger_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`clientId` text NOT NULL,
	`visitId` text,
	`bookingId` text,
	`dogId` text,
	`kind` text NOT NULL,
	`description` text NOT NULL,
	`serviceDate` text NOT NULL,
	`quantity` integer NOT NULL,
	`amountPence` integer NOT NULL,
	`invoiceId` text
);
--> statement-breakpoint
CREATE INDEX `ledger_entries_by_client_id` ON `ledger_entries` (`clientId`,`deletedAt`,`amountPence`);--> statement-breakpoint
CREATE INDEX `ledger_entries_by_invoice_id` ON `ledger_entries` (`invoiceId`,`deletedAt`,`amountPence`);--> statement-breakpoint
CREATE INDEX `ledger_entries_by_visit_id` ON `ledger_entries` (`visitId`);--> statement-breakpoint
CREATE INDEX `ledger_entries_by_booking_id` ON `ledger_entries` (`bookingId`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`clientId` text NOT NULL,
	`invoiceId` text,
	`amountPence` integer NOT NULL,
	`paymentDate` text NOT NULL,
	`method` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `payments_by_client_id` ON `payments` (`clientId`,`deletedAt`,`amountPence`);--> statement-breakpoint
CREATE INDEX `payments_by_payment_date` ON `payments` (`paymentDate`);--> statement-breakpoint
CREATE INDEX `payments_by_invoice_id` ON `payments` (`invoiceId`,`deletedAt`,`amountPence`,`method`);--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`name` text NOT NULL,
	`email` text,
	`phone` text,
	`addressText` text NOT NULL,
	`entryInstructions` text,
	`vetName` text,
	`vetPhone` text,
	`walkRatePence` integer,
	`sitRatePence` integer,
	`areRemindersEnabled` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`erasedAt` integer
);
--> statement-breakpoint
CREATE TABLE `dogs` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`clientId` text NOT NULL,
	`name` text NOT NULL,
	`birthDate` text,
	`ageYears` real,
	`ageRecordedDate` text,
	`breed` text NOT NULL,
	`temperament` text NOT NULL,
	`diet` text NOT NULL,
	`medicalNotes` text NOT NULL,
	`photoUri` text,
	`archivedAt` integer
);
--> statement-breakpoint
CREATE INDEX `dogs_by_client_id` ON `dogs` (`clientId`);--> statement-breakpoint
CREATE TABLE `emergency_contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`clientId` text NOT NULL,
	`name` text NOT NULL,
	`phone` text,
	`relation` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `emergency_contacts_by_client_id` ON `emergency_contacts` (`clientId`);--> statement-breakpoint
CREATE TABLE `live_walk` (
	`startedAt` integer PRIMARY KEY NOT NULL,
	`stoppedAt` integer,
	`bookedDurationMin` integer NOT NULL,
	`visitIds` text NOT NULL,
	`filterState` text,
	`pointCount` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `live_walk_points` (
	`t` integer PRIMARY KEY NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photo_files` (
	`photoId` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`rejectionCode` text,
	`widthPx` integer NOT NULL,
	`heightPx` integer NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photo_files_by_status` ON `photo_files` (`status`);--> statement-breakpoint
CREATE TABLE `bookings` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`clientId` text,
	`seriesId` text,
	`occurrenceDate` text,
	`type` text NOT NULL,
	`dogIds` text NOT NULL,
	`start` integer NOT NULL,
	`end` integer NOT NULL,
	`ratePence` integer,
	`priceListItemId` text,
	`notes` text NOT NULL,
	`status` text NOT NULL,
	`source` text NOT NULL,
	`requestState` text NOT NULL,
	`requester` text
);
--> statement-breakpoint
CREATE INDEX `bookings_by_end` ON `bookings` (`end`,`start`);--> statement-breakpoint
CREATE INDEX `bookings_by_occurrence_date` ON `bookings` (`occurrenceDate`,`seriesId`,`deletedAt`);--> statement-breakpoint
CREATE INDEX `bookings_by_client_id` ON `bookings` (`clientId`,`start`);--> statement-breakpoint
CREATE INDEX `bookings_by_request_state` ON `bookings` (`requestState`,`start`);--> statement-breakpoint
CREATE TABLE `series` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`rootSeriesId` text NOT NULL,
	`clientId` text NOT NULL,
	`type` text NOT NULL,
	`dogIds` text NOT NULL,
	`weekdays` text NOT NULL,
	`intervalWeeks` integer NOT NULL,
	`anchorDate` text NOT NULL,
	`endDate` text,
	`time` text NOT NULL,
	`durationMin` integer NOT NULL,
	`nightCount` integer,
	`endTime` text,
	`ratePence` integer,
	`priceListItemId` text,
	`notes` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `series_by_root_series_id` ON `series` (`rootSeriesId`);--> statement-breakpoint
CREATE TABLE `time_off` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`clientId` text,
	`startDate` text NOT NULL,
	`endDate` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_identity` (
	`deviceId` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_ops` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`recordId` text NOT NULL,
	`op` text NOT NULL,
	`createdAt` integer NOT NULL,
	`changeId` text NOT NULL,
	`changeDescription` text NOT NULL,
	`rejection` text,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`walkerId` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`invoiceNumberSuffix` text NOT NULL,
	`syncEpoch` text,
	`cursor` integer DEFAULT 0 NOT NULL,
	`clockOffsetMs` integer DEFAULT 0 NOT NULL,
	`latestSeenAt` integer DEFAULT 0 NOT NULL,
	`lastSyncAt` integer
);
--> statement-breakpoint
CREATE TABLE `dog_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`visitId` text NOT NULL,
	`dogId` text NOT NULL,
	`text` text NOT NULL,
	`hasUrinated` integer NOT NULL,
	`hasDefecated` integer NOT NULL,
	`wasGivenWater` integer NOT NULL,
	`wasFed` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `dog_notes_by_visit_id` ON `dog_notes` (`visitId`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`widthPx` integer NOT NULL,
	`heightPx` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `routes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`pointCount` integer NOT NULL,
	`encodedPoints` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `visit_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`visitId` text NOT NULL,
	`photoId` text NOT NULL,
	`sortIndex` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `visit_photos_by_visit_id` ON `visit_photos` (`visitId`);--> statement-breakpoint
CREATE INDEX `visit_photos_by_photo_id` ON `visit_photos` (`photoId`);--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`bookingId` text,
	`clientId` text NOT NULL,
	`type` text NOT NULL,
	`priceListItemId` text,
	`dogIds` text NOT NULL,
	`start` integer NOT NULL,
	`end` integer NOT NULL,
	`routeId` text,
	`distanceM` integer NOT NULL,
	`groupId` text,
	`reportToken` text
);
--> statement-breakpoint
CREATE INDEX `visits_by_booking_id` ON `visits` (`bookingId`,`deletedAt`);--> statement-breakpoint
CREATE INDEX `visits_by_end` ON `visits` (`end`);--> statement-breakpoint
CREATE INDEX `visits_by_group_id` ON `visits` (`groupId`);--> statement-breakpoint
CREATE INDEX `visits_by_client_id` ON `visits` (`clientId`,`start`);--> statement-breakpoint
CREATE TABLE `visit_drafts` (
	`visitId` text PRIMARY KEY NOT NULL,
	`draft` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `price_list_items` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`name` text NOT NULL,
	`durationMin` integer NOT NULL,
	`ratePence` integer NOT NULL,
	`extraDogRatePence` integer,
	`isTracked` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `walkers` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deletedAt` integer,
	`authSubject` text NOT NULL,
	`email` text NOT NULL,
	`setupCompletedAt` integer,
	`name` text NOT NULL,
	`phone` text,
	`businessName` text NOT NULL,
	`addressText` text NOT NULL,
	`defaultWalkRatePence` integer NOT NULL,
	`defaultSitRatePerNightPence` integer NOT NULL,
	`extraDogWalkRatePence` integer,
	`extraDogSitRatePence` integer,
	`maxDogsPerWalk` integer NOT NULL,
	`termsDays` integer NOT NULL,
	`bankText` text NOT NULL,
	`invoicePrefix` text NOT NULL,
	`nextInvoiceNo` integer NOT NULL,
	`appearance` text NOT NULL,
	`isSubscribed` integer NOT NULL,
	`subscriptionExpiresAt` integer,
	`acceptsCardPayments` integer NOT NULL,
	`pushToken` text,
	`calendarFeedUrl` text,
	`bookingSlug` text,
	`isBookingPageEnabled` integer NOT NULL,
	`bookingPageIntroduction` text NOT NULL,
	`boardingLicenceNumber` text NOT NULL,
	`workingHours` text NOT NULL,
	`minimumNoticeHours` integer NOT NULL,
	`offersSits` integer NOT NULL,
	`offersWalksDuringSits` integer NOT NULL,
	`offersGroupSpaces` integer NOT NULL
);
