CREATE TABLE "adaptation_mornings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"date" date NOT NULL
);
--> statement-breakpoint
ALTER TABLE "adaptation_mornings" ADD CONSTRAINT "adaptation_mornings_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;