CREATE TABLE "ai_message_days" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"ends_at_ms" bigint NOT NULL,
	"time_zone" text NOT NULL,
	"digests" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "ai_message_days" ADD CONSTRAINT "ai_message_days_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;