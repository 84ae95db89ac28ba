DROP INDEX "workouts_public_by_rank";--> statement-breakpoint
DROP INDEX "workouts_featured_by_rank";--> statement-breakpoint
DROP INDEX "workouts_public_by_trigram";--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "muscle_group_mask" integer GENERATED ALWAYS AS ((('chest' = any(muscle_groups))::int << 0) | (('back' = any(muscle_groups))::int << 1) | (('shoulders' = any(muscle_groups))::int << 2) | (('biceps' = any(muscle_groups))::int << 3) | (('triceps' = any(muscle_groups))::int << 4) | (('core' = any(muscle_groups))::int << 5) | (('quads' = any(muscle_groups))::int << 6) | (('hamstrings' = any(muscle_groups))::int << 7) | (('glutes' = any(muscle_groups))::int << 8) | (('calves' = any(muscle_groups))::int << 9) | (('fullBody' = any(muscle_groups))::int << 10)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "equipment_mask" integer GENERATED ALWAYS AS ((('dumbbells' = any(equipment))::int << 0) | (('barbell' = any(equipment))::int << 1) | (('machines' = any(equipment))::int << 2) | (('cables' = any(equipment))::int << 3) | (('kettlebell' = any(equipment))::int << 4) | (('bands' = any(equipment))::int << 5) | (('bench' = any(equipment))::int << 6)) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "workouts_public_by_tags" ON "workouts" USING btree ("goal","difficulty","duration_min","equipment_mask","muscle_group_mask","save_count","created_at","id","owner_uid","search_key") WHERE is_public;--> statement-breakpoint
CREATE INDEX "workouts_by_short_gram" ON "workouts" USING gin (list_short_grams(search_key)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "workouts_public_by_rank" ON "workouts" USING btree ("save_count","created_at","id","goal","difficulty","duration_min","equipment_mask","muscle_group_mask","owner_uid","search_key") WHERE is_public;--> statement-breakpoint
CREATE INDEX "workouts_featured_by_rank" ON "workouts" USING btree ("save_count","created_at","id","goal","difficulty","duration_min","equipment_mask","muscle_group_mask","owner_uid","search_key") WHERE is_public and featured;--> statement-breakpoint
CREATE INDEX "workouts_public_by_trigram" ON "workouts" USING gin ("search_key" gin_trgm_ops) WITH (gin_pending_list_limit=256) WHERE is_public;--> statement-breakpoint
-- Tags are correlated, so the planner needs their joint frequencies to tell a rare combination.
CREATE STATISTICS "workouts_tags" (mcv) ON "goal", "difficulty", "duration_min", "equipment_mask" FROM "workouts";--> statement-breakpoint
-- Index-only scans skip a row's page only once it has been vacuumed.
ALTER TABLE "workouts" SET (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
