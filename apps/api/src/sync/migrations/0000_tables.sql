CREATE TABLE "records" (
	"owner_id" uuid NOT NULL,
	"collection" text NOT NULL,
	"id" text NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"stamps" json NOT NULL,
	"format" smallint NOT NULL,
	"date" date,
	"sport" text,
	"plan_id" text,
	"bytes" integer NOT NULL,
	"data" json,
	CONSTRAINT "records_owner_id_collection_id_pk" PRIMARY KEY("owner_id","collection","id")
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"is_only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_owners" (
	"id" uuid PRIMARY KEY NOT NULL,
	"last_seq" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_owner_id_sync_owners_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."sync_owners"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_owners" ADD CONSTRAINT "sync_owners_id_accounts_id_fk" FOREIGN KEY ("id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "records_by_seq" ON "records" USING btree ("owner_id","seq") WHERE seq > 0;--> statement-breakpoint
CREATE INDEX "records_by_date" ON "records" USING btree ("owner_id","collection","date") WHERE date is not null;--> statement-breakpoint
CREATE INDEX "records_by_plan" ON "records" USING btree ("owner_id","plan_id") WHERE plan_id is not null;--> statement-breakpoint
CREATE INDEX "records_open_plans" ON "records" USING btree ("date") WHERE collection = 'plannedWorkout' and data ->> 'status' in ('planned', 'adapted');