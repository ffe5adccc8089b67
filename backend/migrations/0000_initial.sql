CREATE TABLE "account_codes" (
	"parent_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"sent_to" "bytea" NOT NULL,
	"code_hash" "bytea" NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "account_codes_parent_id_purpose_pk" PRIMARY KEY("parent_id","purpose"),
	CONSTRAINT "account_codes_purpose" CHECK ("account_codes"."purpose" in ('reset', 'email'))
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "activity" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "activity_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"family_id" uuid NOT NULL,
	"child_id" uuid,
	"task_id" uuid,
	"actor_id" uuid,
	"kind" text NOT NULL,
	"subject" "bytea",
	"detail" jsonb,
	"amount_cents" bigint,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "allowances" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"family_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"frequency" text NOT NULL,
	"day_of_period" integer NOT NULL,
	"last_paid_day" date,
	"next_day" date,
	"next_run_at" timestamp (3) with time zone,
	CONSTRAINT "allowances_one_per_child" UNIQUE("family_id","child_id"),
	CONSTRAINT "allowances_frequency" CHECK ("allowances"."frequency" in ('weekly', 'monthly')),
	CONSTRAINT "allowances_amount" CHECK ("allowances"."amount_cents" > 0),
	CONSTRAINT "allowances_day" CHECK ("allowances"."day_of_period" between 1 and case "allowances"."frequency" when 'weekly' then 7 else 28 end),
	CONSTRAINT "allowances_next" CHECK (("allowances"."next_day" is null) = ("allowances"."next_run_at" is null))
);
--> statement-breakpoint
CREATE TABLE "children" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "children_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"family_id" uuid NOT NULL,
	"display_name" "bytea" NOT NULL,
	"avatar_color" text NOT NULL,
	"pin_hash" text,
	"balance_cents" bigint DEFAULT 0 NOT NULL,
	"save_cents" bigint DEFAULT 0 NOT NULL,
	"give_cents" bigint DEFAULT 0 NOT NULL,
	"jars_enabled" boolean DEFAULT false NOT NULL,
	"save_percent" integer DEFAULT 0 NOT NULL,
	"give_percent" integer DEFAULT 0 NOT NULL,
	"current_streak" integer DEFAULT 0 NOT NULL,
	"best_streak" integer DEFAULT 0 NOT NULL,
	"streak_open_day" date,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "children_in_family" UNIQUE("family_id","id"),
	CONSTRAINT "children_jar_floor" CHECK ("children"."save_cents" >= 0 and "children"."give_cents" >= 0),
	CONSTRAINT "children_jars_disabled" CHECK ("children"."jars_enabled" or "children"."save_cents" + "children"."give_cents" = 0),
	CONSTRAINT "children_jar_percentages" CHECK ("children"."save_percent" >= 0 and "children"."give_percent" between 0 and 100 - "children"."save_percent"),
	CONSTRAINT "children_streaks" CHECK ("children"."current_streak" between 0 and "children"."best_streak")
);
--> statement-breakpoint
CREATE TABLE "consent_codes" (
	"family_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" "bytea" NOT NULL,
	"failed_attempts" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "families" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	"name" "bytea" NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"owner_parent_id" uuid NOT NULL,
	"media_retention_days" integer DEFAULT 30 NOT NULL,
	"consented_at" timestamp (3) with time zone,
	"consented_by" uuid,
	"notice_version" integer,
	"next_day_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "families_currency" CHECK ("families"."currency" ~ '^[A-Z]{3}$'),
	CONSTRAINT "families_retention" CHECK ("families"."media_retention_days" in (7, 30, 90)),
	CONSTRAINT "families_consent" CHECK (("families"."consented_at" is null) = ("families"."notice_version" is null))
);
--> statement-breakpoint
CREATE TABLE "parents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"family_id" uuid,
	"email_hash" "bytea" NOT NULL,
	"email" "bytea" NOT NULL,
	"display_name" "bytea" NOT NULL,
	"password_hash" text NOT NULL,
	"language" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "parents_email" UNIQUE("email_hash")
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"family_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"name" "bytea" NOT NULL,
	"icon" text NOT NULL,
	"price_cents" bigint NOT NULL,
	"sort_order" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "goals_price" CHECK ("goals"."price_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "interest_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"family_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"rate_basis_points" integer NOT NULL,
	"cap_cents" bigint NOT NULL,
	"last_paid_day" date,
	"next_day" date,
	"next_run_at" timestamp (3) with time zone,
	CONSTRAINT "interest_rules_one_per_child" UNIQUE("family_id","child_id"),
	CONSTRAINT "interest_rules_terms" CHECK ("interest_rules"."rate_basis_points" > 0 and "interest_rules"."cap_cents" > 0),
	CONSTRAINT "interest_rules_next" CHECK (("interest_rules"."next_day" is null) = ("interest_rules"."next_run_at" is null))
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"family_id" uuid NOT NULL,
	"email" "bytea" NOT NULL,
	"code_hash" "bytea" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_code" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"family_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"type" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"save_cents" bigint DEFAULT 0 NOT NULL,
	"give_cents" bigint DEFAULT 0 NOT NULL,
	"ref_id" uuid,
	"method" text,
	"note" "bytea",
	"streak_days" integer,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_type" CHECK ("ledger_entries"."type" in ('task', 'allowance', 'bonus', 'payout', 'adjustment', 'interest', 'transfer')),
	CONSTRAINT "ledger_method" CHECK ("ledger_entries"."method" in ('cash', 'venmo', 'zelle', 'googlepay')),
	CONSTRAINT "ledger_payout_method" CHECK (("ledger_entries"."type" = 'payout') = ("ledger_entries"."method" is not null)),
	CONSTRAINT "ledger_payout_sign" CHECK ("ledger_entries"."type" <> 'payout' or "ledger_entries"."amount_cents" < 0),
	CONSTRAINT "ledger_transfer_amount" CHECK ("ledger_entries"."type" <> 'transfer' or "ledger_entries"."amount_cents" = 0),
	CONSTRAINT "ledger_task_ref" CHECK ("ledger_entries"."type" <> 'task' or "ledger_entries"."ref_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "notification_settings" (
	"parent_id" uuid PRIMARY KEY NOT NULL,
	"email_enabled" boolean DEFAULT true NOT NULL,
	"push_enabled" boolean DEFAULT true NOT NULL,
	"push_token" "bytea"
);
--> statement-breakpoint
CREATE TABLE "review_reminders" (
	"family_id" uuid PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"latest_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "occurrences" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "occurrences_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"family_id" uuid NOT NULL,
	"child_id" uuid,
	"task_id" uuid NOT NULL,
	"assignment" text DEFAULT 'each' NOT NULL,
	"claimed_at" timestamp (3) with time zone,
	"is_substitute" boolean DEFAULT false NOT NULL,
	"due_date" date NOT NULL,
	"early_days" integer DEFAULT 0 NOT NULL,
	"postponed_at" timestamp (3) with time zone,
	"due_time" text,
	"title" "bytea" NOT NULL,
	"reward_cents" bigint NOT NULL,
	"proof_type" text NOT NULL,
	"status" text DEFAULT 'todo' NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"excuse_cause" text,
	"proof_id" uuid,
	"submitted_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"arrived_late" boolean DEFAULT false NOT NULL,
	"same_photo" boolean DEFAULT false NOT NULL,
	"taken_back_at" timestamp (3) with time zone,
	"reject_reason" "bytea",
	"praise" "bytea",
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone,
	"before_decision" jsonb,
	CONSTRAINT "occurrences_status" CHECK ("occurrences"."status" in ('todo', 'submitted', 'approved', 'rejected', 'missed', 'excused')),
	CONSTRAINT "occurrences_proof_type" CHECK ("occurrences"."proof_type" in ('photo', 'video', 'none')),
	CONSTRAINT "occurrences_assignment" CHECK ("occurrences"."assignment" in ('each', 'rotate', 'claim')),
	CONSTRAINT "occurrences_claim" CHECK (("occurrences"."child_id" is null) = ("occurrences"."assignment" = 'claim' and "occurrences"."claimed_at" is null)),
	CONSTRAINT "occurrences_reward" CHECK ("occurrences"."reward_cents" >= 0),
	CONSTRAINT "occurrences_submitted" CHECK ("occurrences"."status" <> 'submitted' or "occurrences"."submitted_at" is not null),
	CONSTRAINT "occurrences_rejected" CHECK ("occurrences"."status" <> 'rejected' or "occurrences"."reject_reason" is not null),
	CONSTRAINT "occurrences_excused" CHECK (("occurrences"."status" = 'excused') = ("occurrences"."excuse_cause" is not null))
);
--> statement-breakpoint
CREATE TABLE "pauses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"family_id" uuid NOT NULL,
	"child_id" uuid,
	"from_date" date NOT NULL,
	"to_date" date NOT NULL,
	"repeat_weeks" integer,
	"repeat_until" date,
	"pauses_allowance" boolean NOT NULL,
	"last_day" date GENERATED ALWAYS AS (case when repeat_weeks is null then to_date else coalesce(repeat_until, 'infinity'::date) end) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pauses_range" CHECK ("pauses"."from_date" <= "pauses"."to_date"),
	CONSTRAINT "pauses_repeat_weeks" CHECK ("pauses"."repeat_weeks" >= 1)
);
--> statement-breakpoint
CREATE TABLE "payment_handles" (
	"child_id" uuid PRIMARY KEY NOT NULL,
	"family_id" uuid NOT NULL,
	"handles" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payout_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payout_requests_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"family_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"note" "bytea" NOT NULL,
	"jar" text NOT NULL,
	"goal_id" uuid,
	"status" text DEFAULT 'pending' NOT NULL,
	"decline_reason" "bytea",
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "payout_requests_jar" CHECK ("payout_requests"."jar" in ('spend', 'save', 'give')),
	CONSTRAINT "payout_requests_status" CHECK ("payout_requests"."status" in ('pending', 'paid', 'declined', 'canceled')),
	CONSTRAINT "payout_requests_amount" CHECK ("payout_requests"."amount_cents" > 0),
	CONSTRAINT "payout_requests_closed" CHECK (("payout_requests"."status" = 'pending') = ("payout_requests"."closed_at" is null))
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"storage_key" text PRIMARY KEY NOT NULL,
	"proof_id" uuid,
	"held_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "proof_hashes" (
	"family_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"content_hash" "bytea" NOT NULL,
	CONSTRAINT "proof_hashes_family_id_content_hash_child_id_pk" PRIMARY KEY("family_id","content_hash","child_id")
);
--> statement-breakpoint
CREATE TABLE "proofs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"family_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"occurrence_id" uuid NOT NULL,
	"media_type" text NOT NULL,
	"content_type" text NOT NULL,
	"storage_key" text NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	"content_hash" "bytea" NOT NULL,
	"size_bytes" integer NOT NULL,
	"preview_bytes" integer,
	"duration_sec" integer,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "proofs_media_type" CHECK ("proofs"."media_type" in ('photo', 'video'))
);
--> statement-breakpoint
CREATE TABLE "join_attempts" (
	"device_hash" "bytea" PRIMARY KEY NOT NULL,
	"failed_attempts" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"tried_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "join_codes" (
	"child_id" uuid PRIMARY KEY NOT NULL,
	"family_id" uuid NOT NULL,
	"code_hash" "bytea" NOT NULL,
	"device_id" text,
	"failed_attempts" integer NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "join_codes_code" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"parent_id" uuid,
	"child_id" uuid,
	"device_id" text,
	"device_kind" text,
	"handed_over_by" uuid,
	"failed_attempts" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"chain_hash" "bytea" NOT NULL,
	"refresh_hash" "bytea" NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_chain" UNIQUE("chain_hash"),
	CONSTRAINT "sessions_device" UNIQUE("child_id","device_id"),
	CONSTRAINT "sessions_one_member" CHECK (num_nonnulls("sessions"."parent_id", "sessions"."child_id") = 1),
	CONSTRAINT "sessions_child_device" CHECK (("sessions"."child_id" is null) = ("sessions"."device_id" is null))
);
--> statement-breakpoint
CREATE TABLE "paid_bonuses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "paid_bonuses_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"family_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"rule_id" uuid,
	"released_at" timestamp (3) with time zone,
	"day" date NOT NULL,
	"amount_cents" bigint NOT NULL,
	"save_cents" bigint DEFAULT 0 NOT NULL,
	"give_cents" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "paid_bonuses_released" CHECK (("paid_bonuses"."rule_id" is null) = ("paid_bonuses"."released_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "revoked_bonuses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"family_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"rule_id" uuid NOT NULL,
	"day" date NOT NULL,
	"amount_cents" bigint NOT NULL,
	"save_cents" bigint DEFAULT 0 NOT NULL,
	"give_cents" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "streak_days" (
	"family_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"day" date NOT NULL,
	"state" text NOT NULL,
	"run_start" date NOT NULL,
	"open_day" date,
	"length" integer NOT NULL,
	"best" integer NOT NULL,
	CONSTRAINT "streak_days_child_id_day_pk" PRIMARY KEY("child_id","day"),
	CONSTRAINT "streak_days_state" CHECK ("streak_days"."state" in ('done', 'open', 'missed'))
);
--> statement-breakpoint
CREATE TABLE "streak_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"family_id" uuid NOT NULL,
	"days" integer NOT NULL,
	"bonus_cents" bigint NOT NULL,
	"repeatable" boolean NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"counts_from" date NOT NULL,
	CONSTRAINT "streak_rules_positive" CHECK ("streak_rules"."days" > 0 and "streak_rules"."bonus_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "queued_mail" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "queued_mail_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"family_id" uuid,
	"parent_id" uuid,
	"child_id" uuid,
	"content" "bytea" NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"send_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_replies" (
	"member_id" uuid NOT NULL,
	"idempotency_key" uuid NOT NULL,
	"request_hash" "bytea" NOT NULL,
	"reply" "bytea",
	"child_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_replies_member_id_idempotency_key_pk" PRIMARY KEY("member_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "server_key" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	CONSTRAINT "server_key_one_row" CHECK ("server_key"."singleton")
);
--> statement-breakpoint
CREATE TABLE "task_children" (
	"task_id" uuid NOT NULL,
	"family_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "task_children_task_id_child_id_pk" PRIMARY KEY("task_id","child_id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "tasks_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"family_id" uuid NOT NULL,
	"title" "bytea" NOT NULL,
	"notes" "bytea",
	"icon" text NOT NULL,
	"reward_cents" bigint NOT NULL,
	"assignment" text DEFAULT 'each' NOT NULL,
	"proof_type" text NOT NULL,
	"auto_approve" boolean DEFAULT false NOT NULL,
	"checklist" "bytea",
	"recurrence" text NOT NULL,
	"recurrence_since" date NOT NULL,
	"weekdays" integer[] NOT NULL,
	"interval_weeks" integer DEFAULT 1 NOT NULL,
	"month_day" integer DEFAULT 1 NOT NULL,
	"due_time" text,
	"start_date" date NOT NULL,
	"end_date" date,
	"allow_early" boolean DEFAULT false NOT NULL,
	"quiet_day" date,
	"archived" boolean NOT NULL,
	"last_day" date GENERATED ALWAYS AS (case when archived then '-infinity'::date when recurrence = 'once' then start_date else coalesce(end_date, 'infinity'::date) end) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tasks_proof_type" CHECK ("tasks"."proof_type" in ('photo', 'video', 'none')),
	CONSTRAINT "tasks_recurrence" CHECK ("tasks"."recurrence" in ('once', 'daily', 'weekdays', 'monthly')),
	CONSTRAINT "tasks_assignment" CHECK ("tasks"."assignment" in ('each', 'rotate', 'claim')),
	CONSTRAINT "tasks_interval_weeks" CHECK ("tasks"."interval_weeks" >= 1),
	CONSTRAINT "tasks_month_day" CHECK ("tasks"."month_day" between 1 and 31),
	CONSTRAINT "tasks_auto_approve" CHECK (not "tasks"."auto_approve" or "tasks"."proof_type" = 'none'),
	CONSTRAINT "tasks_reward" CHECK ("tasks"."reward_cents" >= 0),
	CONSTRAINT "tasks_weekdays" CHECK ("tasks"."weekdays" <@ '{1,2,3,4,5,6,7}'),
	CONSTRAINT "tasks_due_time" CHECK ("tasks"."due_time" ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$')
);
--> statement-breakpoint
ALTER TABLE "account_codes" ADD CONSTRAINT "account_codes_parent_id_parents_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."parents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allowances" ADD CONSTRAINT "allowances_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "children" ADD CONSTRAINT "children_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consent_codes" ADD CONSTRAINT "consent_codes_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "families" ADD CONSTRAINT "families_owner_parent_id_parents_id_fk" FOREIGN KEY ("owner_parent_id") REFERENCES "public"."parents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "families" ADD CONSTRAINT "families_consented_by_parents_id_fk" FOREIGN KEY ("consented_by") REFERENCES "public"."parents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parents" ADD CONSTRAINT "parents_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interest_rules" ADD CONSTRAINT "interest_rules_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_settings" ADD CONSTRAINT "notification_settings_parent_id_parents_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."parents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_reminders" ADD CONSTRAINT "review_reminders_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "occurrences" ADD CONSTRAINT "occurrences_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "occurrences" ADD CONSTRAINT "occurrences_proof_id_proofs_id_fk" FOREIGN KEY ("proof_id") REFERENCES "public"."proofs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "occurrences" ADD CONSTRAINT "occurrences_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pauses" ADD CONSTRAINT "pauses_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pauses" ADD CONSTRAINT "pauses_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_handles" ADD CONSTRAINT "payment_handles_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_requests" ADD CONSTRAINT "payout_requests_goal_id_goals_id_fk" FOREIGN KEY ("goal_id") REFERENCES "public"."goals"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_requests" ADD CONSTRAINT "payout_requests_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_proof_id_proofs_id_fk" FOREIGN KEY ("proof_id") REFERENCES "public"."proofs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proof_hashes" ADD CONSTRAINT "proof_hashes_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proofs" ADD CONSTRAINT "proofs_occurrence_id_occurrences_id_fk" FOREIGN KEY ("occurrence_id") REFERENCES "public"."occurrences"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proofs" ADD CONSTRAINT "proofs_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_codes" ADD CONSTRAINT "join_codes_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_parent_id_parents_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."parents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_handed_over_by_parents_id_fk" FOREIGN KEY ("handed_over_by") REFERENCES "public"."parents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paid_bonuses" ADD CONSTRAINT "paid_bonuses_rule_id_streak_rules_id_fk" FOREIGN KEY ("rule_id") REFERENCES "public"."streak_rules"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paid_bonuses" ADD CONSTRAINT "paid_bonuses_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revoked_bonuses" ADD CONSTRAINT "revoked_bonuses_rule_id_streak_rules_id_fk" FOREIGN KEY ("rule_id") REFERENCES "public"."streak_rules"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revoked_bonuses" ADD CONSTRAINT "revoked_bonuses_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streak_days" ADD CONSTRAINT "streak_days_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streak_rules" ADD CONSTRAINT "streak_rules_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queued_mail" ADD CONSTRAINT "queued_mail_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queued_mail" ADD CONSTRAINT "queued_mail_parent_id_parents_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."parents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queued_mail" ADD CONSTRAINT "queued_mail_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_children" ADD CONSTRAINT "task_children_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_children" ADD CONSTRAINT "task_children_child" FOREIGN KEY ("family_id","child_id") REFERENCES "public"."children"("family_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "account_codes_expiry" ON "account_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "activity_by_family" ON "activity" USING btree ("family_id","position");--> statement-breakpoint
CREATE INDEX "activity_by_child" ON "activity" USING btree ("child_id","position");--> statement-breakpoint
CREATE INDEX "activity_by_task" ON "activity" USING btree ("task_id") WHERE "activity"."task_id" is not null;--> statement-breakpoint
CREATE INDEX "allowances_next_run" ON "allowances" USING btree ("next_run_at");--> statement-breakpoint
CREATE INDEX "families_next_day" ON "families" USING btree ("next_day_at");--> statement-breakpoint
CREATE INDEX "parents_family" ON "parents" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "goals_by_child" ON "goals" USING btree ("child_id","closed_at");--> statement-breakpoint
CREATE INDEX "interest_rules_next_run" ON "interest_rules" USING btree ("next_run_at");--> statement-breakpoint
CREATE INDEX "invites_family" ON "invites" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "invites_expiry" ON "invites" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "ledger_by_time" ON "ledger_entries" USING btree ("child_id","created_at","position");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_one_task_entry" ON "ledger_entries" USING btree ("ref_id") WHERE "ledger_entries"."type" = 'task';--> statement-breakpoint
CREATE INDEX "ledger_adjustments_by_occurrence" ON "ledger_entries" USING btree ("ref_id") WHERE "ledger_entries"."type" = 'adjustment';--> statement-breakpoint
CREATE INDEX "review_reminders_due" ON "review_reminders" USING btree ("due_at");--> statement-breakpoint
CREATE UNIQUE INDEX "occurrences_one_a_day" ON "occurrences" USING btree ("task_id","due_date",(case when assignment <> 'claim' then child_id end));--> statement-breakpoint
CREATE INDEX "occurrences_unclaimed" ON "occurrences" USING btree ("family_id","due_date") WHERE "occurrences"."child_id" is null and "occurrences"."status" = 'todo';--> statement-breakpoint
CREATE INDEX "occurrences_by_day" ON "occurrences" USING btree ("child_id","due_date","position");--> statement-breakpoint
CREATE INDEX "occurrences_by_submission" ON "occurrences" USING btree ("child_id","submitted_at");--> statement-breakpoint
CREATE INDEX "occurrences_to_review" ON "occurrences" USING btree ("family_id","submitted_at","position") WHERE "occurrences"."status" = 'submitted';--> statement-breakpoint
CREATE INDEX "occurrences_open" ON "occurrences" USING btree ("family_id","due_date") WHERE "occurrences"."status" in ('todo', 'rejected');--> statement-breakpoint
CREATE INDEX "occurrences_expiring" ON "occurrences" USING btree ("expires_at") WHERE "occurrences"."status" in ('todo', 'rejected');--> statement-breakpoint
CREATE INDEX "occurrences_praised" ON "occurrences" USING btree ("child_id","decided_at") WHERE "occurrences"."praise" is not null;--> statement-breakpoint
CREATE INDEX "occurrences_by_proof" ON "occurrences" USING btree ("proof_id") WHERE "occurrences"."proof_id" is not null;--> statement-breakpoint
CREATE INDEX "pauses_current" ON "pauses" USING btree ("family_id","last_day");--> statement-breakpoint
CREATE INDEX "pauses_by_child" ON "pauses" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "payout_requests_by_child" ON "payout_requests" USING btree ("child_id","position");--> statement-breakpoint
CREATE INDEX "payout_requests_by_goal" ON "payout_requests" USING btree ("goal_id") WHERE "payout_requests"."goal_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "payout_requests_one_pending" ON "payout_requests" USING btree ("child_id") WHERE "payout_requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "media_files_by_proof" ON "media_files" USING btree ("proof_id");--> statement-breakpoint
CREATE INDEX "proofs_by_family" ON "proofs" USING btree ("family_id","content_hash");--> statement-breakpoint
CREATE INDEX "proofs_by_child" ON "proofs" USING btree ("child_id","uploaded_at");--> statement-breakpoint
CREATE INDEX "proofs_by_occurrence" ON "proofs" USING btree ("occurrence_id");--> statement-breakpoint
CREATE INDEX "proofs_expiring" ON "proofs" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "join_attempts_tried" ON "join_attempts" USING btree ("tried_at");--> statement-breakpoint
CREATE INDEX "sessions_parent" ON "sessions" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "sessions_handed_over_by" ON "sessions" USING btree ("handed_over_by");--> statement-breakpoint
CREATE INDEX "sessions_last_used" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "paid_bonuses_by_rule" ON "paid_bonuses" USING btree ("rule_id","child_id","day");--> statement-breakpoint
CREATE INDEX "paid_bonuses_by_child" ON "paid_bonuses" USING btree ("child_id","day");--> statement-breakpoint
CREATE INDEX "revoked_bonuses_by_rule" ON "revoked_bonuses" USING btree ("rule_id");--> statement-breakpoint
CREATE INDEX "revoked_bonuses_by_child" ON "revoked_bonuses" USING btree ("child_id","day");--> statement-breakpoint
CREATE INDEX "streak_rules_family" ON "streak_rules" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "queued_mail_due" ON "queued_mail" USING btree ("send_at");--> statement-breakpoint
CREATE INDEX "saved_replies_created" ON "saved_replies" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "task_children_by_child" ON "task_children" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "tasks_family" ON "tasks" USING btree ("family_id","position");--> statement-breakpoint
CREATE INDEX "tasks_current" ON "tasks" USING btree ("family_id","last_day");