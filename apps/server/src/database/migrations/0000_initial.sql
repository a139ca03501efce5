CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"syncEpoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"latestSyncVersion" bigint DEFAULT 0 NOT NULL,
	"remindersPausedUntil" bigint,
	"createdAt" bigint NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"invoiceNumberSuffix" text NOT NULL,
	"refreshTokenHash" text,
	"sessionTokenHash" text,
	"sessionIssuedAt" bigint NOT NULL,
	"pushToken" text,
	"recentPushes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"createdAt" bigint NOT NULL,
	CONSTRAINT "devices_walkerId_id_pk" PRIMARY KEY("walkerId","id"),
	CONSTRAINT "devices_refreshTokenHash_unique" UNIQUE("refreshTokenHash"),
	CONSTRAINT "devices_sessionTokenHash_unique" UNIQUE("sessionTokenHash"),
	CONSTRAINT "devices_walkerId_invoiceNumberSuffix_unique" UNIQUE("walkerId","invoiceNumberSuffix")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"emailDigest" text PRIMARY KEY NOT NULL,
	"codeDigest" text NOT NULL,
	"attemptCount" integer NOT NULL,
	"expiresAt" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"walkerId" uuid NOT NULL,
	"tokenHash" text NOT NULL,
	CONSTRAINT "calendar_feeds_walkerId_pk" PRIMARY KEY("walkerId"),
	CONSTRAINT "calendar_feeds_tokenHash_unique" UNIQUE("tokenHash")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"walkerId" uuid NOT NULL,
	"store" text NOT NULL,
	"reference" text NOT NULL,
	"isActive" boolean NOT NULL,
	"willRenew" boolean NOT NULL,
	"expiresAt" bigint,
	"nextCheckAt" bigint,
	CONSTRAINT "purchases_store_reference_pk" PRIMARY KEY("store","reference")
);
--> statement-breakpoint
CREATE TABLE "request_emails" (
	"walkerId" uuid NOT NULL,
	"bookingId" uuid NOT NULL,
	"emailedState" text DEFAULT 'pending' NOT NULL,
	"attemptCount" integer DEFAULT 0 NOT NULL,
	"nextAttemptAt" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "request_emails_walkerId_bookingId_pk" PRIMARY KEY("walkerId","bookingId")
);
--> statement-breakpoint
CREATE TABLE "invoice_emails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"walkerId" uuid NOT NULL,
	"invoiceId" uuid NOT NULL,
	"queuedAt" bigint NOT NULL,
	"attemptCount" integer DEFAULT 0 NOT NULL,
	"nextAttemptAt" bigint
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"clientId" uuid NOT NULL,
	"number" text NOT NULL,
	"sequenceNumber" integer NOT NULL,
	"issueDate" date NOT NULL,
	"dueDate" date NOT NULL,
	"totalPence" integer NOT NULL,
	"createdAt" bigint NOT NULL,
	"sentAt" bigint,
	"sentVia" text,
	"voidedAt" bigint,
	"payLinkUrl" text,
	"lastReminderAt" bigint,
	"emailStatus" text,
	"issuer" jsonb NOT NULL,
	"recipient" jsonb NOT NULL,
	"lines" jsonb NOT NULL,
	CONSTRAINT "invoices_walkerId_id_pk" PRIMARY KEY("walkerId","id")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"clientId" uuid NOT NULL,
	"visitId" uuid,
	"bookingId" uuid,
	"dogId" uuid,
	"kind" text NOT NULL,
	"description" text NOT NULL,
	"serviceDate" date NOT NULL,
	"quantity" integer NOT NULL,
	"amountPence" integer NOT NULL,
	"invoiceId" uuid,
	CONSTRAINT "ledger_entries_walkerId_id_pk" PRIMARY KEY("walkerId","id")
);
--> statement-breakpoint
CREATE TABLE "payment_accounts" (
	"walkerId" uuid PRIMARY KEY NOT NULL,
	"providerAccountId" text NOT NULL,
	"isEnabled" boolean DEFAULT true NOT NULL,
	CONSTRAINT "payment_accounts_providerAccountId_unique" UNIQUE("providerAccountId")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"clientId" uuid NOT NULL,
	"invoiceId" uuid,
	"amountPence" integer NOT NULL,
	"paymentDate" date NOT NULL,
	"method" text NOT NULL,
	"createdAt" bigint NOT NULL,
	CONSTRAINT "payments_walkerId_id_pk" PRIMARY KEY("walkerId","id")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"addressText" text NOT NULL,
	"entryInstructions" text,
	"vetName" text,
	"vetPhone" text,
	"walkRatePence" integer,
	"sitRatePence" integer,
	"areRemindersEnabled" boolean NOT NULL,
	"createdAt" bigint NOT NULL,
	"erasedAt" bigint,
	CONSTRAINT "clients_walkerId_id_pk" PRIMARY KEY("walkerId","id")
);
--> statement-breakpoint
CREATE TABLE "dogs" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"clientId" uuid NOT NULL,
	"name" text NOT NULL,
	"birthDate" date,
	"ageYears" double precision,
	"ageRecordedDate" date,
	"breed" text NOT NULL,
	"temperament" text NOT NULL,
	"diet" text NOT NULL,
	"medicalNotes" text NOT NULL,
	"photoUri" text,
	"archivedAt" bigint,
	CONSTRAINT "dogs_walkerId_id_pk" PRIMARY KEY("walkerId","id")
);
--> statement-breakpoint
CREATE TABLE "emergency_contacts" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"clientId" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"relation" text NOT NULL,
	CONSTRAINT "emergency_contacts_walkerId_id_pk" PRIMARY KEY("walkerId","id")
);
--> statement-breakpoint
CREATE TABLE "device_tombstones" (
	"digest" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"clientId" uuid,
	"seriesId" uuid,
	"occurrenceDate" date,
	"type" text NOT NULL,
	"dogIds" jsonb NOT NULL,
	"start" bigint NOT NULL,
	"end" bigint NOT NULL,
	"ratePence" integer,
	"priceListItemId" uuid,
	"notes" text NOT NULL,
	"status" text NOT NULL,
	"source" text NOT NULL,
	"requestState" text NOT NULL,
	"requester" jsonb,
	CONSTRAINT "bookings_walkerId_id_pk" PRIMARY KEY("walkerId","id")
);
--> statement-breakpoint
CREATE TABLE "series" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"rootSeriesId" uuid NOT NULL,
	"clientId" uuid NOT NULL,
	"type" text NOT NULL,
	"dogIds" jsonb NOT NULL,
	"weekdays" jsonb NOT NULL,
	"intervalWeeks" integer NOT NULL,
	"anchorDate" date NOT NULL,
	"endDate" date,
	"time" text NOT NULL,
	"durationMin" integer NOT NULL,
	"nightCount" integer,
	"endTime" text,
	"ratePence" integer,
	"priceListItemId" uuid,
	"notes" text NOT NULL,
	"createdAt" bigint NOT NULL,
	CONSTRAINT "series_walkerId_id_pk" PRIMARY KEY("walkerId","id")
);
--> statement-breakpoint
CREATE TABLE "time_off" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"clientId" uuid,
	"startDate" date NOT NULL,
	"endDate" date NOT NULL,
	CONSTRAINT "time_off_walkerId_id_pk" PRIMARY KEY("walkerId","id")
);
--> statement-breakpoint
CREATE TABLE "dog_notes" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"visitId" uuid NOT NULL,
	"dogId" uuid NOT NULL,
	"text" text NOT NULL,
	"hasUrinated" boolean NOT NULL,
	"hasDefecated" boolean NOT NULL,
	"wasGivenWater" boolean NOT NULL,
	"wasFed" boolean NOT NULL,
	CONSTRAINT "dog_notes_walkerId_id_pk" PRIMARY KEY("walkerId","id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"widthPx" integer NOT NULL,
	"heightPx" integer NOT NULL,
	CONSTRAINT "photos_walkerId_id_pk" PRIMARY KEY("walkerId","id")
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"pointCount" integer NOT NULL,
	"encodedPoints" text NOT NULL,
	CONSTRAINT "routes_walkerId_id_pk" PRIMARY KEY("walkerId","id")
);
--> statement-breakpoint
CREATE TABLE "visit_photos" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"visitId" uuid NOT NULL,
	"photoId" uuid NOT NULL,
	"sortIndex" integer NOT NULL,
	CONSTRAINT "visit_photos_walkerId_id_pk" PRIMARY KEY("walkerId","id")
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"bookingId" uuid,
	"clientId" uuid NOT NULL,
	"type" text NOT NULL,
	"priceListItemId" uuid,
	"dogIds" jsonb NOT NULL,
	"start" bigint NOT NULL,
	"end" bigint NOT NULL,
	"routeId" uuid,
	"distanceM" integer NOT NULL,
	"groupId" uuid,
	"reportToken" text,
	CONSTRAINT "visits_walkerId_id_pk" PRIMARY KEY("walkerId","id")
);
--> statement-breakpoint
CREATE TABLE "price_list_items" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"name" text NOT NULL,
	"durationMin" integer NOT NULL,
	"ratePence" integer NOT NULL,
	"extraDogRatePence" integer,
	"isTracked" boolean NOT NULL,
	CONSTRAINT "price_list_items_walkerId_id_pk" PRIMARY KEY("walkerId","id")
);
--> statement-breakpoint
CREATE TABLE "walkers" (
	"walkerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"syncVersion" bigint NOT NULL,
	"fieldTimes" json NOT NULL,
	"updatedAt" bigint NOT NULL,
	"deletedAt" bigint,
	"authSubject" uuid NOT NULL,
	"email" text NOT NULL,
	"setupCompletedAt" bigint,
	"name" text NOT NULL,
	"phone" text,
	"businessName" text NOT NULL,
	"addressText" text NOT NULL,
	"defaultWalkRatePence" integer NOT NULL,
	"defaultSitRatePerNightPence" integer NOT NULL,
	"extraDogWalkRatePence" integer,
	"extraDogSitRatePence" integer,
	"maxDogsPerWalk" integer NOT NULL,
	"termsDays" integer NOT NULL,
	"bankText" text NOT NULL,
	"invoicePrefix" text NOT NULL,
	"nextInvoiceNo" integer NOT NULL,
	"appearance" text NOT NULL,
	"isSubscribed" boolean NOT NULL,
	"subscriptionExpiresAt" bigint,
	"acceptsCardPayments" boolean NOT NULL,
	"pushToken" text,
	"calendarFeedUrl" text,
	"bookingSlug" text,
	"isBookingPageEnabled" boolean NOT NULL,
	"bookingPageIntroduction" text NOT NULL,
	"boardingLicenceNumber" text NOT NULL,
	"workingHours" jsonb NOT NULL,
	"minimumNoticeHours" integer NOT NULL,
	"offersSits" boolean NOT NULL,
	"offersWalksDuringSits" boolean NOT NULL,
	"offersGroupSpaces" boolean NOT NULL,
	CONSTRAINT "walkers_walkerId_id_pk" PRIMARY KEY("walkerId","id"),
	CONSTRAINT "walkers_bookingSlug_unique" UNIQUE("bookingSlug")
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_emails" ADD CONSTRAINT "request_emails_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_emails" ADD CONSTRAINT "invoice_emails_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_accounts" ADD CONSTRAINT "payment_accounts_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dogs" ADD CONSTRAINT "dogs_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emergency_contacts" ADD CONSTRAINT "emergency_contacts_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dog_notes" ADD CONSTRAINT "dog_notes_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_photos" ADD CONSTRAINT "visit_photos_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_list_items" ADD CONSTRAINT "price_list_items_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "walkers" ADD CONSTRAINT "walkers_walkerId_accounts_id_fk" FOREIGN KEY ("walkerId") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_in_codes_expiresAt_index" ON "sign_in_codes" USING btree ("expiresAt");--> statement-breakpoint
CREATE INDEX "purchases_walkerId_index" ON "purchases" USING btree ("walkerId");--> statement-breakpoint
CREATE INDEX "purchases_nextCheckAt_index" ON "purchases" USING btree ("nextCheckAt");--> statement-breakpoint
CREATE INDEX "invoice_emails_walkerId_queuedAt_index" ON "invoice_emails" USING btree ("walkerId","queuedAt");--> statement-breakpoint
CREATE INDEX "invoice_emails_nextAttemptAt_index" ON "invoice_emails" USING btree ("nextAttemptAt");--> statement-breakpoint
CREATE INDEX "invoices_walkerId_syncVersion_index" ON "invoices" USING btree ("walkerId","syncVersion");--> statement-breakpoint
CREATE INDEX "invoices_walkerId_clientId_index" ON "invoices" USING btree ("walkerId","clientId");--> statement-breakpoint
CREATE INDEX "invoices_pay_token_index" ON "invoices" USING btree (right("payLinkUrl", 32));--> statement-breakpoint
CREATE INDEX "ledger_entries_walkerId_syncVersion_index" ON "ledger_entries" USING btree ("walkerId","syncVersion");--> statement-breakpoint
CREATE INDEX "ledger_entries_walkerId_invoiceId_index" ON "ledger_entries" USING btree ("walkerId","invoiceId") WHERE "ledger_entries"."invoiceId" is not null;--> statement-breakpoint
CREATE INDEX "ledger_entries_walkerId_visitId_index" ON "ledger_entries" USING btree ("walkerId","visitId");--> statement-breakpoint
CREATE INDEX "ledger_entries_walkerId_bookingId_index" ON "ledger_entries" USING btree ("walkerId","bookingId") WHERE "ledger_entries"."visitId" is null;--> statement-breakpoint
CREATE INDEX "payments_walkerId_syncVersion_index" ON "payments" USING btree ("walkerId","syncVersion");--> statement-breakpoint
CREATE INDEX "payments_walkerId_clientId_invoiceId_index" ON "payments" USING btree ("walkerId","clientId","invoiceId");--> statement-breakpoint
CREATE INDEX "clients_walkerId_syncVersion_index" ON "clients" USING btree ("walkerId","syncVersion");--> statement-breakpoint
CREATE INDEX "dogs_walkerId_syncVersion_index" ON "dogs" USING btree ("walkerId","syncVersion");--> statement-breakpoint
CREATE INDEX "emergency_contacts_walkerId_syncVersion_index" ON "emergency_contacts" USING btree ("walkerId","syncVersion");--> statement-breakpoint
CREATE INDEX "bookings_walkerId_syncVersion_index" ON "bookings" USING btree ("walkerId","syncVersion");--> statement-breakpoint
CREATE INDEX "bookings_walkerId_end_index" ON "bookings" USING btree ("walkerId","end");--> statement-breakpoint
CREATE INDEX "bookings_walkerId_occurrenceDate_index" ON "bookings" USING btree ("walkerId","occurrenceDate");--> statement-breakpoint
CREATE INDEX "series_walkerId_syncVersion_index" ON "series" USING btree ("walkerId","syncVersion");--> statement-breakpoint
CREATE INDEX "time_off_walkerId_syncVersion_index" ON "time_off" USING btree ("walkerId","syncVersion");--> statement-breakpoint
CREATE INDEX "dog_notes_walkerId_syncVersion_index" ON "dog_notes" USING btree ("walkerId","syncVersion");--> statement-breakpoint
CREATE INDEX "photos_walkerId_syncVersion_index" ON "photos" USING btree ("walkerId","syncVersion");--> statement-breakpoint
CREATE INDEX "routes_walkerId_syncVersion_index" ON "routes" USING btree ("walkerId","syncVersion");--> statement-breakpoint
CREATE INDEX "visit_photos_walkerId_syncVersion_index" ON "visit_photos" USING btree ("walkerId","syncVersion");--> statement-breakpoint
CREATE INDEX "visit_photos_walkerId_visitId_index" ON "visit_photos" USING btree ("walkerId","visitId");--> statement-breakpoint
CREATE INDEX "visits_walkerId_syncVersion_index" ON "visits" USING btree ("walkerId","syncVersion");--> statement-breakpoint
CREATE INDEX "visits_reportToken_index" ON "visits" USING btree ("reportToken") WHERE "visits"."reportToken" is not null;--> statement-breakpoint
CREATE INDEX "price_list_items_walkerId_syncVersion_index" ON "price_list_items" USING btree ("walkerId","syncVersion");--> statement-breakpoint
CREATE INDEX "walkers_walkerId_syncVersion_index" ON "walkers" USING btree ("walkerId","syncVersion");