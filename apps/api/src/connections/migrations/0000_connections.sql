CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"sealed_grant" text,
	"status" text NOT NULL,
	"problem" text,
	"failures" integer DEFAULT 0 NOT NULL,
	"last_sync_ms" bigint,
	"next_sync_ms" bigint DEFAULT 0 NOT NULL,
	"quiet_until_ms" bigint DEFAULT 0 NOT NULL,
	"leased_until_ms" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "connections_user_id_provider_unique" UNIQUE("user_id","provider")
);
--> statement-breakpoint
CREATE TABLE "oauth_states" (
	"state" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"return_to" text NOT NULL,
	"expires_ms" bigint NOT NULL,
	CONSTRAINT "oauth_states_user_id_provider_unique" UNIQUE("user_id","provider")
);
--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "oauth_states" ADD CONSTRAINT "oauth_states_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "connections_next_sync_ms_index" ON "connections" USING btree ("next_sync_ms");