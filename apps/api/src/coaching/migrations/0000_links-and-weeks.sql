CREATE TABLE "coach_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"coach_id" uuid NOT NULL,
	"athlete_id" uuid,
	"invite_code" text NOT NULL,
	"invite_email" text,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"athlete_synced_at" timestamp with time zone,
	CONSTRAINT "coach_links_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "coach_weeks" (
	"link_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"draft" json,
	"publication_id" text,
	"published_draft" json,
	CONSTRAINT "coach_weeks_link_id_week_start_pk" PRIMARY KEY("link_id","week_start")
);
--> statement-breakpoint
ALTER TABLE "coach_links" ADD CONSTRAINT "coach_links_coach_id_accounts_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_links" ADD CONSTRAINT "coach_links_athlete_id_accounts_id_fk" FOREIGN KEY ("athlete_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_weeks" ADD CONSTRAINT "coach_weeks_link_id_coach_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."coach_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "coach_links_coach_id_status_index" ON "coach_links" USING btree ("coach_id","status");--> statement-breakpoint
CREATE UNIQUE INDEX "one_coach_each" ON "coach_links" USING btree ("athlete_id") WHERE status = 'active';