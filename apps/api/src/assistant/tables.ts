import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../auth/tables';

/** The present day of each free account's cap. */
export const messageDays = pgTable('ai_message_days', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  endsAtMs: bigint('ends_at_ms', { mode: 'number' }).notNull(),
  /** The zone whose midnight ends it. */
  timeZone: text('time_zone').notNull(),
  /** A digest of each message that counts, so that a retry is known. */
  digests: text().array().notNull(),
});
