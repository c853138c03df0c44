CREATE TABLE "activity_arrivals" (
	"owner_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"external_id" text NOT NULL,
	"session_id" text NOT NULL,
	"sport" text NOT NULL,
	"start_ms" bigint NOT NULL,
	"elapsed_sec" integer NOT NULL,
	CONSTRAINT "activity_arrivals_owner_id_provider_external_id_pk" PRIMARY KEY("owner_id","provider","external_id")
);
--> statement-breakpoint
ALTER TABLE "activity_arrivals" ADD CONSTRAINT "activity_arrivals_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_arrivals_by_start" ON "activity_arrivals" USING btree ("owner_id","start_ms");