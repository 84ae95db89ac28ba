CREATE TABLE "blocks" (
	"uid" uuid NOT NULL,
	"blocked_uid" uuid NOT NULL,
	"blocked_at" bigint NOT NULL,
	CONSTRAINT "blocks_pkey" PRIMARY KEY("uid","blocked_uid"),
	CONSTRAINT "blocks_not_self" CHECK ("blocks"."uid" <> "blocks"."blocked_uid")
);
--> statement-breakpoint
CREATE TABLE "deleted_sessions" (
	"uid" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "deleted_sessions_pkey" PRIMARY KEY("uid","id")
);
--> statement-breakpoint
CREATE TABLE "deleted_workouts" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exercises" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"former_names" text[] DEFAULT '{}' NOT NULL,
	"muscle_groups" text[] NOT NULL,
	"equipment" text[] NOT NULL,
	"difficulty" smallint NOT NULL,
	"instructions" text NOT NULL,
	"traits" jsonb NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "exercises_muscle_groups" CHECK ("exercises"."muscle_groups" <@ '{chest,back,shoulders,biceps,triceps,core,quads,hamstrings,glutes,calves,fullBody}' and cardinality("exercises"."muscle_groups") >= 1),
	CONSTRAINT "exercises_equipment" CHECK ("exercises"."equipment" <@ '{none,dumbbells,barbell,machines,cables,kettlebell,bands,bench}' and cardinality("exercises"."equipment") >= 1),
	CONSTRAINT "exercises_difficulty" CHECK ("exercises"."difficulty" between 1 and 3)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workout_id" uuid NOT NULL,
	"upload_hash" text NOT NULL,
	"image" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	CONSTRAINT "photos_workout_unique" UNIQUE("workout_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"workout_id" uuid NOT NULL,
	"reporter_uid" uuid NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "reports_pkey" PRIMARY KEY("workout_id","reporter_uid"),
	CONSTRAINT "reports_reason" CHECK ("reports"."reason" in ('unsafe', 'offensive', 'spam', 'stolen', 'other'))
);
--> statement-breakpoint
CREATE TABLE "saves" (
	"uid" uuid NOT NULL,
	"workout_id" uuid NOT NULL,
	"name" text NOT NULL,
	"saved_at" bigint NOT NULL,
	CONSTRAINT "saves_pkey" PRIMARY KEY("workout_id","uid")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uid" uuid NOT NULL,
	"workout_id" uuid NOT NULL,
	"workout_name" text NOT NULL,
	"date" date NOT NULL,
	"month" text NOT NULL,
	"started_at" bigint NOT NULL,
	"finished_at" bigint NOT NULL,
	"sets" jsonb NOT NULL,
	"muscle_groups" text[] NOT NULL,
	CONSTRAINT "sessions_time_order" CHECK ("sessions"."finished_at" >= "sessions"."started_at"),
	CONSTRAINT "sessions_set_count" CHECK (jsonb_array_length("sessions"."sets") between 1 and 100),
	CONSTRAINT "sessions_muscle_groups" CHECK ("sessions"."muscle_groups" <@ '{chest,back,shoulders,biceps,triceps,core,quads,hamstrings,glutes,calves,fullBody}' and cardinality("sessions"."muscle_groups") >= 0)
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"recipient_uid" uuid NOT NULL,
	"workout_id" uuid NOT NULL,
	"sender_uid" uuid NOT NULL,
	"sent_at" bigint NOT NULL,
	CONSTRAINT "shares_pkey" PRIMARY KEY("workout_id","recipient_uid")
);
--> statement-breakpoint
CREATE TABLE "stars" (
	"uid" uuid NOT NULL,
	"exercise_id" text NOT NULL,
	"saved_at" bigint NOT NULL,
	CONSTRAINT "stars_pkey" PRIMARY KEY("uid","exercise_id")
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"uid" uuid NOT NULL,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"uid" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"username" text NOT NULL,
	"username_lower" text GENERATED ALWAYS AS (lower(username collate "C")) STORED NOT NULL,
	"is_public" boolean DEFAULT false NOT NULL,
	"is_trainer" boolean DEFAULT false NOT NULL,
	"created_at" bigint NOT NULL,
	"password_hash" text NOT NULL,
	"password_failure_count" integer DEFAULT 0 NOT NULL,
	"password_locked_until" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_username_unique" UNIQUE("username_lower"),
	CONSTRAINT "users_owner_key" UNIQUE("uid","username","is_public","is_trainer"),
	CONSTRAINT "users_username_format" CHECK ("users"."username" ~ '^[A-Za-z0-9_]{3,20}$')
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_uid" uuid NOT NULL,
	"owner_username" text NOT NULL,
	"owner_is_public" boolean NOT NULL,
	"owner_is_trainer" boolean NOT NULL,
	"name" text NOT NULL,
	"name_lower" text NOT NULL,
	"search_key" text NOT NULL,
	"description" text NOT NULL,
	"photo_path" text,
	"items" jsonb NOT NULL,
	"difficulty" text NOT NULL,
	"goal" text NOT NULL,
	"muscle_groups" text[] NOT NULL,
	"duration_min" smallint NOT NULL,
	"equipment" text[] NOT NULL,
	"visibility" text NOT NULL,
	"hidden_reason" text,
	"is_public" boolean GENERATED ALWAYS AS (visibility = 'public' and owner_is_public and hidden_reason is null) STORED NOT NULL,
	"featured" boolean DEFAULT false NOT NULL,
	"save_count" integer DEFAULT 0 NOT NULL,
	"complete_count" integer DEFAULT 0 NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	CONSTRAINT "workouts_name_unique" UNIQUE("owner_uid","name_lower"),
	CONSTRAINT "workouts_name_length" CHECK (char_length("workouts"."name") between 3 and 40),
	CONSTRAINT "workouts_description_length" CHECK (char_length("workouts"."description") between 0 and 280),
	CONSTRAINT "workouts_item_count" CHECK (jsonb_array_length("workouts"."items") between 1 and 10),
	CONSTRAINT "workouts_sets" CHECK (not jsonb_path_exists("workouts"."items", '$[*].sets ? (@ < 1 || @ > 10)')),
	CONSTRAINT "workouts_reps" CHECK (not jsonb_path_exists("workouts"."items", '$[*].reps ? (@ < 1 || @ > 100)')),
	CONSTRAINT "workouts_difficulty" CHECK ("workouts"."difficulty" in ('beginner', 'intermediate', 'advanced')),
	CONSTRAINT "workouts_goal" CHECK ("workouts"."goal" in ('strength', 'muscle', 'fatLoss')),
	CONSTRAINT "workouts_duration" CHECK ("workouts"."duration_min" in (15, 30, 45, 60, 90)),
	CONSTRAINT "workouts_muscle_groups" CHECK ("workouts"."muscle_groups" <@ '{chest,back,shoulders,biceps,triceps,core,quads,hamstrings,glutes,calves,fullBody}' and cardinality("workouts"."muscle_groups") >= 1),
	CONSTRAINT "workouts_equipment" CHECK ("workouts"."equipment" <@ '{none,dumbbells,barbell,machines,cables,kettlebell,bands,bench}' and cardinality("workouts"."equipment") >= 1),
	CONSTRAINT "workouts_visibility" CHECK ("workouts"."visibility" in ('private', 'public')),
	CONSTRAINT "workouts_hidden_reason" CHECK ("workouts"."hidden_reason" in ('unsafe', 'offensive', 'spam', 'stolen', 'other')),
	CONSTRAINT "workouts_counts" CHECK ("workouts"."save_count" >= 0 and "workouts"."complete_count" >= 0)
);
--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_uid_users_uid_fk" FOREIGN KEY ("blocked_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_sessions" ADD CONSTRAINT "deleted_sessions_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_uid_users_uid_fk" FOREIGN KEY ("reporter_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saves" ADD CONSTRAINT "saves_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saves" ADD CONSTRAINT "saves_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_recipient_uid_users_uid_fk" FOREIGN KEY ("recipient_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_sender_uid_users_uid_fk" FOREIGN KEY ("sender_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stars" ADD CONSTRAINT "stars_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stars" ADD CONSTRAINT "stars_exercise_id_exercises_id_fk" FOREIGN KEY ("exercise_id") REFERENCES "public"."exercises"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_owner" FOREIGN KEY ("owner_uid","owner_username","owner_is_public","owner_is_trainer") REFERENCES "public"."users"("uid","username","is_public","is_trainer") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
CREATE INDEX "blocks_by_blocked_user" ON "blocks" USING btree ("blocked_uid");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_uid");--> statement-breakpoint
CREATE INDEX "saves_by_user" ON "saves" USING btree ("uid","saved_at","workout_id");--> statement-breakpoint
CREATE INDEX "sessions_by_start" ON "sessions" USING btree ("uid","started_at","id");--> statement-breakpoint
CREATE INDEX "sessions_by_month" ON "sessions" USING btree ("uid","month","workout_id","id");--> statement-breakpoint
CREATE INDEX "shares_by_recipient" ON "shares" USING btree ("recipient_uid","sent_at","workout_id");--> statement-breakpoint
CREATE INDEX "shares_by_sender" ON "shares" USING btree ("sender_uid");--> statement-breakpoint
CREATE INDEX "tokens_by_user" ON "tokens" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "workouts_public_by_rank" ON "workouts" USING btree ("save_count","created_at","id") WHERE is_public;--> statement-breakpoint
CREATE INDEX "workouts_featured_by_rank" ON "workouts" USING btree ("save_count","created_at","id") WHERE is_public and featured;--> statement-breakpoint
CREATE INDEX "workouts_public_by_trigram" ON "workouts" USING gin ("search_key" gin_trgm_ops) WHERE is_public;--> statement-breakpoint
CREATE INDEX "workouts_hidden" ON "workouts" USING btree ("id") WHERE hidden_reason is not null;