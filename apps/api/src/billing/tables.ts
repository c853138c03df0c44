import type { Subscription } from '@multisport/shared/records';
import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../auth/tables';

export const subscriptions = pgTable(
  'subscriptions',
  {
    userId: uuid('user_id')
      .primaryKey()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    product: text().$type<Subscription['product']>().notNull(),
    state: text().$type<Subscription['state']>().notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
    /** Set for good once the account has had its trial. */
    trialEndsAt: timestamp('trial_ends_at', { withTimezone: true }),
    /** Whether the synced Subscription and User say the same as this row. */
    isPublished: boolean('is_published').notNull(),
  },
  (table) => [index().on(table.state, table.expiresAt)],
);
