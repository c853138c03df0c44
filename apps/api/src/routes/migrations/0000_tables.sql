CREATE TABLE "routes" (
	"owner_id" uuid NOT NULL,
	"id" text NOT NULL,
	"session_id" text NOT NULL,
	"format" smallint NOT NULL,
	"gzipped" "bytea" NOT NULL,
	CONSTRAINT "routes_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;